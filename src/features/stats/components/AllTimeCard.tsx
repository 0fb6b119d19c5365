import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Metric } from '@/src/components/common/Metric';
import { getFuelWording } from '@/src/constants/wording';
import type { AllTimeStats } from '@/src/domain/stats/allTimeStats';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatMonthRange } from '@/src/lib/dateFormatting';

import { buildSummaryFigures } from '../summaryFigures';
import { IntervalRow } from './IntervalRow';
import { StatsCard } from './StatsCard';

type Props = { stats: AllTimeStats; units: VehicleUnits };

/** Two columns. A value that is wider than its column takes the whole row. */
const METRIC_CLASS = 'min-w-[50%] pr-2';

export function AllTimeCard({ stats, units }: Props): ReactElement {
  const formatter = useFormatter();
  const { entryTitle, entryNoun, tank } = getFuelWording(units.fuelUnit);
  const { economyExtremes, outlierCount } = stats;
  const figures: { label: string; value: string; unit?: string }[] = [
    { label: 'Total spent', value: formatter.formatMoney(stats.costs.total) },
    { label: 'Cost per month', value: formatter.formatMoney(stats.costPerMonth) },
    { label: 'Distance', ...formatter.getDistanceMeasurement(stats.distance, units) },
    ...buildSummaryFigures(stats, units, formatter),
    { label: `${entryTitle}s`, value: formatter.formatNumber(stats.fillUpCount) },
  ];

  return (
    <StatsCard title="All time" rangeLabel={formatMonthRange(stats.range)}>
      <View className="flex-row flex-wrap gap-y-3">
        {figures.map(({ label, value, unit }) => (
          <Metric key={label} label={label} value={value} unit={unit} className={METRIC_CLASS} />
        ))}
      </View>
      {economyExtremes && (
        <View className="gap-2 border-t border-border pt-3">
          <IntervalRow
            label={`Best ${tank}`}
            icon="leaf"
            tone="success"
            interval={economyExtremes.best}
            units={units}
          />
          <IntervalRow
            label={`Worst ${tank}`}
            icon="flame"
            tone="danger"
            interval={economyExtremes.worst}
            units={units}
          />
        </View>
      )}
      {outlierCount > 0 && (
        <AppText variant="caption" weight="regular" color="text-secondary">
          {`Economy leaves out ${formatter.formatCount(outlierCount, `unusual ${entryNoun}`)}.`}
        </AppText>
      )}
    </StatsCard>
  );
}
