import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Icon, type IconName } from '@/src/components/common/Icon';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';
import { PANEL_GRADIENT } from '@/src/constants/theme';
import { addDaysToDate } from '@/src/domain/localDate';
import { sumCostInRange } from '@/src/domain/logRecords';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsNarrow } from '@/src/hooks/useIsNarrow';
import { useRootNavigation } from '@/src/navigation/routes';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type PanelMetricProps = { label: string; value: string; unit?: string; icon?: IconName };

const RECENT_DAY_COUNT = 30;
const TEXT_PROPS = { color: 'on-dark', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const;

function PanelMetric({ label, value, unit, icon }: PanelMetricProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <>
      <View className="flex-row items-center gap-1">
        <AppText variant="caption" {...TEXT_PROPS}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color="on-dark" />}
      </View>
      <AppText
        variant={isNarrow ? 'label' : 'value'}
        weight="bold"
        className="mt-0.5 leading-6"
        {...TEXT_PROPS}
      >
        {value}
        {Boolean(unit) && (
          <AppText variant="caption" className="leading-6" {...TEXT_PROPS}>{` ${unit}`}</AppText>
        )}
      </AppText>
    </>
  );
}

export function VehicleSummaryPanel(): ReactElement {
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { vehicle, currentOdometer, intervals, records } = useVehicleLog();
  const lastEconomy = intervals.at(-1)?.economy ?? null;
  const recentRange = { startDate: addDaysToDate(today, 1 - RECENT_DAY_COUNT), endDate: today };

  return (
    <View className="bg-surface px-4 py-3">
      <LinearGradient
        colors={PANEL_GRADIENT}
        start={[0, 0]}
        end={[1, 0]}
        style={{ borderRadius: 12 }}
      >
        <View className="flex-row flex-wrap justify-between gap-2 px-4 pb-3 pt-3.5">
          <Pressable
            role="button"
            aria-label={`Odometer ${formatter.formatDistance(currentOdometer, vehicle)}, add a reading`}
            onPress={() => navigation.navigate('OdometerEntryForm', {})}
            className="min-h-11 active:opacity-60"
          >
            <PanelMetric
              label="Odometer"
              icon="add-circle"
              {...formatter.getDistanceMeasurement(currentOdometer, vehicle)}
            />
          </Pressable>
          <View accessible>
            <PanelMetric
              label="Last economy"
              {...formatter.getEconomyMeasurement(lastEconomy, vehicle)}
            />
          </View>
          <View accessible>
            <PanelMetric
              label={`Last ${RECENT_DAY_COUNT} days`}
              value={formatter.formatMoney(sumCostInRange(records, recentRange))}
            />
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}
