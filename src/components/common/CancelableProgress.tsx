import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

type Props = { label: string; progress: number; onCancel(): void };

/** Replaces the button in a FormLayout's footer while its action runs. */
export function CancelableProgress({ label, progress, onCancel }: Props): ReactElement {
  return (
    <>
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="label" weight="semibold">
            {label}
          </AppText>
          <AppText variant="label" color="text-secondary" isTabular>
            {`${Math.round(progress * 100)}%`}
          </AppText>
        </View>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
