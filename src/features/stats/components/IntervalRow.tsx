import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Icon, type IconName } from '@/src/components/common/Icon';
import { IconTile } from '@/src/components/common/IconTile';
import type { Tone } from '@/src/components/common/tones';
import type { FuelInterval } from '@/src/domain/economy';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatDate } from '@/src/lib/dateFormatting';
import { useRootNavigation } from '@/src/navigation/routes';

type Props = {
  label: string;
  icon: IconName;
  tone: Tone;
  interval: FuelInterval;
  units: VehicleUnits;
};

/** Shows an interval's economy and opens the fill-up that closed it. */
export function IntervalRow({ label, icon, tone, interval, units }: Props): ReactElement {
  const navigation = useRootNavigation();
  const economyText = useFormatter().formatEconomy(interval.economy, units);
  const dateText = formatDate(interval.closingDate);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${dateText}, ${economyText}`}
      onPress={() =>
        navigation.navigate('RecordDetail', { kind: 'fuel', entryId: interval.closingEntryId })
      }
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="caption" color="text-secondary">
          {`${label} · ${dateText}`}
        </AppText>
        <AppText weight="semibold">{economyText}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="text-secondary" />
    </Pressable>
  );
}
