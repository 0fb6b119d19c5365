import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { IconTile } from '@/src/components/common/IconTile';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';
import { getRecordCost, type LogRecord } from '@/src/domain/logRecords';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatLongDate } from '@/src/lib/dateFormatting';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { getRecordAppearance } from '../recordAppearance';
import { getRecordFields } from '../recordFields';

type Props = { record: LogRecord };

/** A longer headline does not fit a 320-point screen in the display size. */
const MAX_DISPLAY_LENGTH = 9;

export function RecordSummaryCard({ record }: Props): ReactElement {
  const { vehicle } = useVehicleLog();
  const formatter = useFormatter();
  const { icon, tone } = getRecordAppearance(record, vehicle);
  const fields = getRecordFields(record, vehicle, formatter);
  const headline =
    record.kind === 'odometer'
      ? formatter.formatDistance(record.entry.odometer, vehicle)
      : formatter.formatMoney(getRecordCost(record));

  return (
    <Card className="px-4">
      <View className="flex-row items-center gap-3 py-4">
        <IconTile icon={icon} tone={tone} size="large" />
        <View className="flex-1">
          <AppText
            variant={headline.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {headline}
          </AppText>
          <AppText variant="label" color="text-secondary">
            {formatLongDate(record.entry.date)}
          </AppText>
        </View>
      </View>
      {fields.length > 0 && (
        <View className="gap-3.5 border-t border-border py-4">
          {fields.map(({ label, value }) => (
            <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4">
              <AppText color="text-secondary">{label}</AppText>
              <AppText weight="semibold" className="max-w-full">
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
