import type { ReactElement } from 'react';

import { Notice } from '@/src/components/common/Notice';
import { getFuelWording } from '@/src/constants/wording';
import type { FuelInterval } from '@/src/domain/economy';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { Trend } from '@/src/domain/stats/trends';
import { getEconomyUnit, type VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useRootNavigation } from '@/src/navigation/routes';
import { useSettingsStore } from '@/src/stores/settingsStore';

import { formatChartTitle } from '../periodLabels';
import { convertEconomyTrend, getEconomyTrendDisplay } from '../trendDisplay';
import { StatsCard } from './StatsCard';
import { TrendView } from './TrendView';

type Props = {
  trend: Trend | null;
  outliers: readonly FuelInterval[];
  period: StatsPeriod;
  units: VehicleUnits;
};

export function EconomyTrendCard({ trend, outliers, period, units }: Props): ReactElement {
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const economyDisplay = useSettingsStore((settings) => settings.economyDisplay);
  const economyUnit = getEconomyUnit(units, economyDisplay);
  const display = getEconomyTrendDisplay(units, economyUnit, formatter);
  const { entryNoun } = getFuelWording(units.fuelUnit);
  const latestOutlier = outliers.at(-1);

  return (
    <StatsCard title={display.title} rangeLabel={formatChartTitle(period)}>
      {trend ? (
        <TrendView
          trend={convertEconomyTrend(trend, units, economyUnit)}
          period={period}
          display={display}
        />
      ) : (
        <Notice
          icon="analytics-outline"
          message={`Log two full ${entryNoun}s in a row to see your economy here.`}
        />
      )}
      {latestOutlier && (
        <Notice
          icon="alert-circle-outline"
          tone="neutral"
          message={`${formatter.formatCount(outliers.length, `unusual ${entryNoun}`)} left out.`}
          action={{
            label: outliers.length === 1 ? 'Check it' : 'Check the latest',
            onPress: () =>
              navigation.navigate('RecordDetail', {
                kind: 'fuel',
                entryId: latestOutlier.closingEntryId,
              }),
          }}
        />
      )}
    </StatsCard>
  );
}
