import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { IconTile } from '@/src/components/common/IconTile';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { getFuelIcon, SERVICE_TYPE_ICONS } from '@/src/constants/recordIcons';
import { getFuelWording } from '@/src/constants/wording';
import { buildServiceTitle } from '@/src/domain/serviceTypes';
import type { CostCategory } from '@/src/domain/stats/costs';
import type { FuelUnit } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';

import { COST_GROUP_STYLES } from '../costGroupStyles';

type Props = { category: CostCategory; totalCost: number; fuelUnit: FuelUnit };

function formatCategoryLabel({ key, types }: CostCategory, fuelUnit: FuelUnit): string {
  if (key === 'fuel') return getFuelWording(fuelUnit).category;
  // The type's own label, "Other", would read as the "Other costs" group.
  return key === 'other' ? 'Other service' : buildServiceTitle(types);
}

export function CategoryRow({ category, totalCost, fuelUnit }: Props): ReactElement {
  const formatter = useFormatter();
  const { color, tone } = COST_GROUP_STYLES[category.group];
  const [firstType] = category.types;
  const label = formatCategoryLabel(category, fuelUnit);
  const costText = formatter.formatMoney(category.cost);
  const fraction = category.cost / totalCost;
  const percentageText = fraction < 0.01 ? '<1%' : `${Math.round(fraction * 100)}%`;

  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile
        icon={firstType ? SERVICE_TYPE_ICONS[firstType] : getFuelIcon(fuelUnit)}
        tone={tone}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="label" weight="medium" className="shrink">
            {label}
          </AppText>
          <AppText variant="label" weight="semibold" isTabular>
            {costText}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1">
          <View aria-hidden className="flex-1">
            <ProgressBar label={label} progress={fraction} color={color} />
          </View>
          <AppText
            variant="caption"
            color="text-secondary"
            isTabular
            className="min-w-9 text-right"
          >
            {percentageText}
          </AppText>
        </View>
      </View>
    </View>
  );
}
