import type { ReactElement } from 'react';

import { Notice } from '@/src/components/common/Notice';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { Trend } from '@/src/domain/stats/trends';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';

import { formatChartTitle } from '../periodLabels';
import { getPriceTrendDisplay } from '../trendDisplay';
import { StatsCard } from './StatsCard';
import { TrendView } from './TrendView';

type Props = { trend: Trend | null; period: StatsPeriod; units: VehicleUnits };

export function PriceTrendCard({ trend, period, units }: Props): ReactElement {
  const display = getPriceTrendDisplay(units, useFormatter());
  return (
    <StatsCard title={display.title} rangeLabel={formatChartTitle(period)}>
      {trend ? (
        <TrendView trend={trend} period={period} display={display} />
      ) : (
        <Notice
          icon="pricetag-outline"
          message={`Log a ${display.sampleNoun} with its cost to follow the price here.`}
        />
      )}
    </StatsCard>
  );
}
