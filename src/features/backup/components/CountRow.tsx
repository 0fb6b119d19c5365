import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Metric } from '@/src/components/common/Metric';
import { useFormatter } from '@/src/hooks/useFormatter';

type Props = { countsByLabel: Record<string, number> };

export function CountRow({ countsByLabel }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <View className="flex-row flex-wrap justify-around gap-3 rounded-xl bg-surface-muted p-3">
      {Object.entries(countsByLabel).map(([label, count]) => (
        <Metric
          key={label}
          label={label}
          value={formatter.formatNumber(count)}
          className="items-center"
        />
      ))}
    </View>
  );
}
