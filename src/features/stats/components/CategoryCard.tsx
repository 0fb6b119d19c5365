import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/common/Button';
import type { CostCategory } from '@/src/domain/stats/costs';
import type { FuelUnit } from '@/src/domain/units';

import { CategoryRow } from './CategoryRow';
import { StatsCard } from './StatsCard';

type Props = {
  rangeLabel: string;
  categories: readonly CostCategory[];
  totalCost: number;
  fuelUnit: FuelUnit;
};

const COLLAPSED_ROW_COUNT = 5;

export function CategoryCard({ rangeLabel, categories, totalCost, fuelUnit }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a row, so it never replaces a single one.
  const isCollapsible = categories.length > COLLAPSED_ROW_COUNT + 1;
  const visibleCategories =
    isCollapsible && !isExpanded ? categories.slice(0, COLLAPSED_ROW_COUNT) : categories;

  return (
    <StatsCard title="Cost by category" rangeLabel={rangeLabel}>
      {visibleCategories.map((category) => (
        <CategoryRow
          key={category.key}
          category={category}
          totalCost={totalCost}
          fuelUnit={fuelUnit}
        />
      ))}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${categories.length} categories`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2 -mt-1"
        />
      )}
    </StatsCard>
  );
}
