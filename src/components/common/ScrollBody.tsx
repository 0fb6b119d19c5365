import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  /** `cards` adds the screen padding and gaps. `rows` is for full-width rows. */
  layout?: 'cards' | 'rows';
  /** Replaces the bottom safe-area inset, for a screen above the tab bar. */
  bottomPadding?: number;
  children: ReactNode;
};

export function ScrollBody({ layout = 'cards', bottomPadding, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding ?? insets.bottom }}
    >
      <View className={layout === 'cards' ? 'grow gap-3 p-4' : 'grow'}>{children}</View>
    </ScrollView>
  );
}
