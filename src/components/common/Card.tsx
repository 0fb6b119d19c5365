import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const SHADOW_STYLE = { boxShadow: '0 1px 4px rgba(16, 24, 40, 0.07)' };

/** Has no padding of its own; most cards pass `p-4`. */
export function Card({ className = '', ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View className={`rounded-xl bg-surface ${className}`} style={SHADOW_STYLE} {...viewProps} />
  );
}
