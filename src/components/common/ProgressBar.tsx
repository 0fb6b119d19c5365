import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useThemeColors';

type Props = {
  label: string;
  /** Clamped to the range 0 to 1. */
  progress: number;
  color?: ColorName;
};

export function ProgressBar({ label, progress, color = 'primary' }: Props): ReactElement {
  const backgroundColor = useThemeColors()[color];
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-surface-muted"
    >
      <View
        className="h-2 min-w-2 rounded-full"
        style={{ width: `${percentage}%`, backgroundColor }}
      />
    </View>
  );
}
