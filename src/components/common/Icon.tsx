import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useThemeColors';

/** An Ionicons name for navigation and actions, or a MaterialCommunityIcons name for record types. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  const colorValue = useThemeColors()[color];
  if (typeof name === 'string') {
    return <Ionicons name={name} size={size} color={colorValue} aria-hidden />;
  }
  return <MaterialCommunityIcons name={name.material} size={size} color={colorValue} aria-hidden />;
}
