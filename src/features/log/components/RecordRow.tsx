import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, type TextColor } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { Icon } from '@/src/components/common/Icon';
import { IconTile } from '@/src/components/common/IconTile';
import { getFuelWording } from '@/src/constants/wording';
import type { FuelInterval } from '@/src/domain/economy';
import { getRecordCost, type LogRecord } from '@/src/domain/logRecords';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { formatDate, formatMonthDay } from '@/src/lib/dateFormatting';
import type { Formatter } from '@/src/lib/formatter';
import { joinLabels } from '@/src/lib/joinLabels';

import { getRecordAppearance } from '../recordAppearance';

type Props = {
  record: LogRecord;
  units: VehicleUnits;
  /** The interval that this fill-up closes. */
  interval?: FuelInterval;
  photoCount?: number;
  /** For a list without month headings. */
  showsYear?: boolean;
  onPress?(record: LogRecord): void;
};

function getRecordTitle({ record: { kind, entry }, units }: Props, formatter: Formatter): string {
  if (kind === 'service') return entry.title;
  if (kind === 'odometer') return 'Odometer reading';
  return `${getFuelWording(units.fuelUnit).entryTitle} · ${formatter.formatVolume(entry.volume, units)}`;
}

function getRowTexts(
  props: Props,
  formatter: Formatter,
): Record<'title' | 'subtitle' | 'cost' | 'economy' | 'warning' | 'photos', string | null> {
  const { record, units, interval, photoCount } = props;
  const { date, odometer } = record.entry;
  const odometerText = odometer === null ? '' : ` · ${formatter.formatDistance(odometer, units)}`;
  const isPartial = record.kind === 'fuel' && !record.entry.fullTank;
  const economy = isPartial ? 'Partial' : formatter.formatEconomy(interval?.economy ?? null, units);
  return {
    title: getRecordTitle(props, formatter),
    subtitle: `${props.showsYear ? formatDate(date) : formatMonthDay(date)}${odometerText}`,
    cost: record.kind === 'odometer' ? null : formatter.formatMoney(getRecordCost(record)),
    economy: record.kind === 'fuel' ? economy : null,
    warning: interval?.outlier ? `Check this ${getFuelWording(units.fuelUnit).entryNoun}` : null,
    photos: photoCount ? formatter.formatCount(photoCount, 'photo') : null,
  };
}

export function RecordRow(props: Props): ReactElement {
  const { record, units, interval, photoCount, onPress } = props;
  const texts = getRowTexts(props, useFormatter());
  const { icon, tone } = getRecordAppearance(record, units);
  const economyColor: TextColor = interval ? 'primary' : 'text-secondary';
  const isLargeText = useIsLargeText();
  const lineClass = isLargeText ? '' : 'flex-row items-start justify-between gap-2';

  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={joinLabels(
        texts.title,
        texts.cost,
        texts.subtitle,
        texts.economy,
        texts.photos,
        texts.warning,
      )}
      onPress={() => onPress?.(record)}
      className={`min-h-16 flex-row items-center gap-3 border-b border-border bg-surface px-4 py-2.5 ${onPress ? 'active:bg-surface-muted' : ''}`}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className={lineClass}>
          <AppText weight="semibold" numberOfLines={2} className="shrink">
            {texts.title}
          </AppText>
          {texts.cost !== null && (
            <AppText weight="semibold" isTabular>
              {texts.cost}
            </AppText>
          )}
        </View>
        <View className={lineClass}>
          <AppText variant="label" color="text-secondary" className="shrink">
            {texts.subtitle}
          </AppText>
          <View className="flex-row-reverse items-center gap-2 self-start">
            {texts.economy !== null && (
              <AppText variant="label" color={economyColor} isTabular>
                {texts.economy}
              </AppText>
            )}
            {texts.photos !== null && (
              <View className="flex-row items-center gap-1">
                <Icon name="image-outline" size={14} color="text-secondary" />
                <AppText variant="label" color="text-secondary">
                  {photoCount}
                </AppText>
              </View>
            )}
          </View>
        </View>
        {texts.warning !== null && (
          <View className="mt-1 items-start">
            <Badge label={texts.warning} tone="warning" icon="warning-outline" />
          </View>
        )}
      </View>
    </Pressable>
  );
}
