import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/src/components/common/Chip';
import { ChipScroller } from '@/src/components/common/ChipScroller';

import { findRecentValues } from '../findRecentValues';

type Props = {
  /** Earlier stations or shops, oldest first. */
  values: readonly (string | null)[];
  typedText: string;
  onSelect(value: string): void;
};

export function RecentValueChips({ values, typedText, onSelect }: Props): ReactElement | null {
  const recentValues = findRecentValues(values, typedText);
  if (recentValues.length === 0) return null;
  return (
    <View className="border-b border-border py-1.5">
      <ChipScroller>
        {recentValues.map((value) => (
          <Chip
            key={value}
            role="button"
            icon="time-outline"
            label={value}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
