import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../AppText';

type Props = { label: string; hint?: string; value: boolean; onChange(value: boolean): void };

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it has one touch target and one screen-reader element. */
export function ToggleRow({ label, hint, value, onChange }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 border-b border-border bg-surface px-4 py-2 active:bg-surface-muted"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="text-secondary">
            {hint}
          </AppText>
        )}
      </View>
      <View
        className={`w-[51px] items-start rounded-full p-0.5 ${value ? 'bg-chart-fuel' : 'bg-control-track'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[27px] w-[27px] rounded-full bg-on-dark" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
