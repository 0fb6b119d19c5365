import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';

import { formatChartDuration } from '../periodLabels';

type Props = {
  title: string;
  period: StatsPeriod;
  hasSelection: boolean;
  onClearSelection(): void;
};

/** The window width, at the default text size, that fits the long texts beside any title. */
const MIN_WIDTH_FOR_LONG_TEXT = 340;

/** Has one height with and without a selection, so the chart does not move under the finger. */
export function CostCardHeader({
  title,
  period,
  hasSelection,
  onClearSelection,
}: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_TEXT;
  const isLargeText = useIsLargeText();
  const clearLabel = isNarrow ? 'Show all' : `Show ${formatChartDuration(period)}`;

  return (
    <View
      className={
        isLargeText ? 'items-start' : '-my-2.5 flex-row items-center justify-between gap-2'
      }
    >
      <AppText
        role="heading"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {title}
      </AppText>
      {hasSelection ? (
        <Pressable
          role="button"
          aria-label={clearLabel}
          onPress={() => onClearSelection()}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Badge label={clearLabel} tone="primary" icon="close" />
        </Pressable>
      ) : (
        <View className="min-h-11 justify-center">
          <AppText variant="caption" color="text-secondary">
            {isNarrow ? 'Tap a bar' : `Tap a bar for one ${period}`}
          </AppText>
        </View>
      )}
    </View>
  );
}
