import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { NO_BREAK_SPACE } from '@/src/constants/wording';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { type Tone, TONE_STYLES } from './tones';

type Props = {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** Shown as a link after the message. The whole notice is its touch target. */
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};

/** An inline message that does not block the screen. */
export function Notice({
  icon,
  message,
  tone = 'primary',
  action,
  onDismiss,
}: Props): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  const contentClass = `min-h-11 flex-1 flex-row items-center gap-3 py-3 pl-3.5 ${onDismiss ? '' : 'pr-3.5'}`;
  const content = (
    <>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="label" className="flex-1">
        {message}
        {action && (
          <AppText variant="label" weight="semibold" color="primary">
            {` ${action.label.replaceAll(' ', NO_BREAK_SPACE)}`}
          </AppText>
        )}
      </AppText>
    </>
  );

  return (
    <View className={`flex-row items-center rounded-xl ${backgroundClass}`}>
      {action ? (
        <Pressable
          role="button"
          aria-label={`${message} ${action.label}`}
          onPress={() => action.onPress()}
          className={`active:opacity-70 ${contentClass}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={20}
          color="text-secondary"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
