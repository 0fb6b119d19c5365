import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';
import { COST_GROUPS, type Costs } from '@/src/domain/stats/costs';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { CostBar } from '@/src/domain/stats/periodStats';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsNarrow } from '@/src/hooks/useIsNarrow';

import { BarChart } from '../charts/BarChart';
import { describeCostBar, describeCostChart } from '../spokenSummaries';
import { CostCardHeader } from './CostCardHeader';
import { CostLegend } from './CostLegend';

type Props = {
  /** `rangeLabel` and `costs` are those of `selectedBar` or, without one, of all bars. */
  rangeLabel: string;
  costs: Costs;
  period: StatsPeriod;
  bars: readonly CostBar[];
  selectedBar: CostBar | null;
  onSelectBar(bar: CostBar | null): void;
  units: VehicleUnits;
};

const MAX_NARROW_TOTAL_LENGTH = 10;

export function CostCard({
  rangeLabel,
  costs,
  period,
  bars,
  selectedBar,
  onSelectBar,
  units,
}: Props): ReactElement {
  const formatter = useFormatter();
  const hasOtherCosts = bars.some((bar) => bar.costs.other > 0);
  const legendGroups = COST_GROUPS.filter((group) => group !== 'other' || hasOtherCosts);
  const totalText = formatter.formatMoney(costs.total);
  // `adjustsFontSizeToFit` is avoided: with a line height, iOS can shrink any text to 4 points.
  const isTotalTooLong = useIsNarrow() && totalText.length > MAX_NARROW_TOTAL_LENGTH;

  return (
    <Card className="gap-2 p-4">
      <CostCardHeader
        title={rangeLabel}
        period={period}
        hasSelection={selectedBar !== null}
        onClearSelection={() => onSelectBar(null)}
      />
      <View accessible testID="Total cost">
        <AppText variant="caption" color="text-secondary">
          Total cost
        </AppText>
        <AppText
          variant={isTotalTooLong ? 'title' : 'display'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {totalText}
        </AppText>
      </View>
      <BarChart
        period={period}
        bars={bars}
        selectedBar={selectedBar}
        onSelectBar={onSelectBar}
        spokenSummary={describeCostChart(bars, period, formatter)}
        describeBar={(bar) => describeCostBar(bar, period, units, formatter)}
      />
      <CostLegend groups={legendGroups} costs={costs} units={units} />
    </Card>
  );
}
