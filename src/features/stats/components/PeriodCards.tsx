import { type ReactElement, useMemo, useState } from 'react';

import { Notice } from '@/src/components/common/Notice';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import type { LocalDate } from '@/src/domain/localDate';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import { calculatePeriodStats, calculateRangeStats } from '@/src/domain/stats/periodStats';
import type { VehicleLog } from '@/src/domain/vehicleLog';
import { useToday } from '@/src/providers/TodayProvider';

import { formatBarTitle, formatChartDuration, formatChartTitle } from '../periodLabels';
import { CategoryCard } from './CategoryCard';
import { CostCard } from './CostCard';
import { EconomyTrendCard } from './EconomyTrendCard';
import { PriceTrendCard } from './PriceTrendCard';
import { SummaryCards } from './SummaryCards';

type Props = { log: VehicleLog };

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

/** The period switch and every card that depends on it. */
export function PeriodCards({ log }: Props): ReactElement {
  const { vehicle } = log;
  const today = useToday();
  const [period, setPeriod] = useState<StatsPeriod>('month');
  const [selectedStartDate, setSelectedStartDate] = useState<LocalDate | null>(null);

  const stats = useMemo(() => calculatePeriodStats(log, period, today), [log, period, today]);
  const selectedBar = stats.bars.find((bar) => bar.range.startDate === selectedStartDate) ?? null;
  const { range } = selectedBar ?? stats;
  const rangeLabel = selectedBar ? formatBarTitle(range, period) : formatChartTitle(period);
  const { summary, categories } = useMemo(() => calculateRangeStats(log, range), [log, range]);

  function changePeriod(nextPeriod: StatsPeriod): void {
    setPeriod(nextPeriod);
    setSelectedStartDate(null);
  }

  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={changePeriod}
      />
      {stats.recordCount === 0 && (
        <Notice
          icon="calendar-outline"
          message={`No records in the last ${formatChartDuration(period)}. Totals for all time are below.`}
        />
      )}
      <CostCard
        rangeLabel={rangeLabel}
        costs={summary.costs}
        period={period}
        bars={stats.bars}
        selectedBar={selectedBar}
        onSelectBar={(bar) => setSelectedStartDate(bar?.range.startDate ?? null)}
        units={vehicle}
      />
      <SummaryCards summary={summary} units={vehicle} />
      {stats.recordCount > 0 && (
        <>
          <EconomyTrendCard
            trend={stats.economyTrend}
            outliers={stats.outliers}
            period={period}
            units={vehicle}
          />
          {categories.length > 0 && (
            <CategoryCard
              rangeLabel={rangeLabel}
              categories={categories}
              totalCost={summary.costs.total}
              fuelUnit={vehicle.fuelUnit}
            />
          )}
          <PriceTrendCard trend={stats.priceTrend} period={period} units={vehicle} />
        </>
      )}
    </>
  );
}
