import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = { title: string; detail?: string };

/** The band above a group of full-width rows. */
export function SectionHeading({ title, detail }: Props): ReactElement {
  return (
    <View className="min-h-[38px] flex-row flex-wrap content-center items-center justify-between gap-x-3 bg-background px-4 py-2">
      <AppText
        role="heading"
        variant="label"
        weight="semibold"
        color="text-secondary"
        className="shrink"
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" weight="semibold" color="text-secondary" isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}
