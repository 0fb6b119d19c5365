import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';

type Props = {
  title: string;
  /** Names the dates that the card covers. */
  rangeLabel: string;
  children: ReactNode;
};

export function StatsCard({ title, rangeLabel, children }: Props): ReactElement {
  return (
    <Card testID={title} className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        <AppText variant="caption" color="text-secondary">
          {rangeLabel}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
