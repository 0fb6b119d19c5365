import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import type { CostGroup, Costs } from '@/src/domain/stats/costs';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { COST_GROUP_STYLES } from '../costGroupStyles';
import { getStatsWording } from '../statsWording';

type Props = { groups: readonly CostGroup[]; costs: Costs; units: VehicleUnits };

export function CostLegend({ groups, costs, units }: Props): ReactElement {
  const colors = useThemeColors();
  const formatter = useFormatter();
  const { costGroupLabels } = getStatsWording(units);
  const gapClass = useIsLargeText() ? 'gap-x-6' : 'gap-x-2';
  return (
    <View className={`flex-row flex-wrap gap-y-2 border-t border-border pt-3 ${gapClass}`}>
      {groups.map((group) => (
        <View key={group} accessible className="min-w-[30%]">
          <View className="flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: colors[COST_GROUP_STYLES[group].color] }}
            />
            <AppText variant="caption" color="text-secondary">
              {costGroupLabels[group]}
            </AppText>
          </View>
          <AppText variant="label" weight="semibold">
            {formatter.formatMoney(costs[group])}
          </AppText>
        </View>
      ))}
    </View>
  );
}
