import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { joinLabels } from '@/src/lib/joinLabels';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  value?: string;
  isDestructive?: boolean;
  hasDivider?: boolean;
};

export function MenuRow({
  icon,
  label,
  onPress,
  value,
  isDestructive = false,
  hasDivider = true,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(label, value)}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 border-border bg-surface px-4 py-2 active:bg-surface-muted ${hasDivider ? 'border-b' : ''}`}
    >
      <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="label" color="text-secondary">
            {value}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="text-secondary" />
    </Pressable>
  );
}
