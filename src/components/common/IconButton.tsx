import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/src/constants/theme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; label: string; onPress(): void; size?: number; color?: ColorName };

export function IconButton({ icon, label, onPress, size = 24, color }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
