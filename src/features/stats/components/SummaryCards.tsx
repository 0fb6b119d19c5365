import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { Metric } from '@/src/components/common/Metric';
import type { Summary } from '@/src/domain/stats/summary';
import type { VehicleUnits } from '@/src/domain/units';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';

import { buildSummaryFigures } from '../summaryFigures';

type Props = { summary: Summary; units: VehicleUnits };

export function SummaryCards({ summary, units }: Props): ReactElement {
  const formatter = useFormatter();
  const widthClass = useIsLargeText() ? 'w-full' : 'w-2/5 grow';
  return (
    <View className="flex-row flex-wrap gap-3">
      {buildSummaryFigures(summary, units, formatter).map(({ label, value, unit, detail }) => (
        <Card key={label} testID={label} className={`gap-0.5 py-3 pl-4 pr-2 ${widthClass}`}>
          <Metric label={label} value={value} unit={unit} />
          <AppText variant="caption" weight="regular" color="text-secondary">
            {detail}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
