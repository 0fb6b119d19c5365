import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The action to take next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, tone, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center px-8 py-6">
      <IconTile icon={icon} tone={tone} size="illustration" />
      <AppText role="heading" variant="title" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText color="text-secondary" className="mt-2 max-w-full text-center">
        {message}
      </AppText>
      {Boolean(children) && <View className="mt-6 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
