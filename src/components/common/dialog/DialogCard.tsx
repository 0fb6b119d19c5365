import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, View } from 'react-native';

import { AppText, type TextColor } from '../AppText';

type DialogAction = { label: string; color: TextColor; onPress(): void; isDisabled?: boolean };

type Props = {
  title: string;
  message?: string;
  actions: readonly DialogAction[];
  children?: ReactNode;
};

export function DialogCard({ title, message, actions, children }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-label={title}
      className="w-full max-w-[320px] shrink overflow-hidden rounded-xl border border-border bg-surface"
    >
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" className="grow-0">
        <View className="gap-2 px-5 pb-5 pt-6">
          <AppText role="heading" variant="title" className="text-center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="text-secondary" className="text-center">
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      <View className="flex-row border-t border-border">
        {actions.map(({ label, color, onPress, isDisabled }, index) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-[52px] flex-1 justify-center border-border p-2 active:bg-surface-muted ${index > 0 ? 'border-l' : ''}`}
          >
            <AppText
              weight="semibold"
              color={color}
              className={`text-center ${isDisabled ? 'opacity-40' : ''}`}
            >
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
