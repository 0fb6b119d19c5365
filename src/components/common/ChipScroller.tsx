import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

type Props = { children: ReactNode };

export function ChipScroller({ children }: Props): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row items-center gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
