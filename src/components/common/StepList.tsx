import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SectionHeading } from './SectionHeading';

export type Step = { icon: IconName; title: string; description: string };

type Props = { steps: readonly Step[] };

export function StepList({ steps }: Props): ReactElement {
  return (
    <>
      <SectionHeading title="How it works" />
      <View className="gap-4 p-4">
        {steps.map(({ icon, title, description }) => (
          <View key={title} accessible className="flex-row gap-3">
            <IconTile icon={icon} />
            <View className="flex-1">
              <AppText weight="semibold">{title}</AppText>
              <AppText variant="label" color="text-secondary">
                {description}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}
