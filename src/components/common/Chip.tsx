import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
};

/** Draws 36 points high inside a 44-point touch target, so rows of chips need no vertical gap. */
export function Chip({ label, role, onPress, isSelected, icon }: Props): ReactElement {
  const color = isSelected ? 'on-primary' : 'text';
  const backgroundClass = isSelected ? 'bg-primary' : 'bg-surface-muted';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full ${icon ? 'px-3' : 'px-3.5'} ${backgroundClass}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          weight="semibold"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
