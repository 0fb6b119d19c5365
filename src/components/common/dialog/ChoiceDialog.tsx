import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { joinLabels } from '@/src/lib/joinLabels';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { DialogCard } from './DialogCard';

export type ChoiceOptions<Value> = {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  /** Marks the current value of a setting. Without it the choices are actions. */
  selectedValue?: Value;
};

type Props<Value> = ChoiceOptions<Value> & { onClose(value: Value | null): void };

export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  selectedValue,
  onClose,
}: Props<Value>): ReactElement {
  const hasSelection = selectedValue !== undefined;
  return (
    <DialogCard
      title={title}
      message={message}
      actions={[{ label: 'Cancel', color: 'text-secondary', onPress: () => onClose(null) }]}
    >
      {choices.map(({ value, label, description, icon }, index) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={index}
            role={hasSelection ? 'radio' : 'button'}
            aria-label={joinLabels(label, description)}
            aria-checked={hasSelection ? isSelected : undefined}
            onPress={() => onClose(value)}
            className="min-h-14 flex-row items-center gap-3 border-t border-border px-5 py-2.5 active:bg-surface-muted"
          >
            {icon && <Icon name={icon} size={22} color="primary" />}
            <View className="flex-1">
              <AppText
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'primary' : 'text'}
              >
                {label}
              </AppText>
              {description !== undefined && (
                <AppText variant="caption" color="text-secondary">
                  {description}
                </AppText>
              )}
            </View>
            {isSelected && <Icon name="checkmark" color="primary" />}
          </Pressable>
        );
      })}
    </DialogCard>
  );
}
