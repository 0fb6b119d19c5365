import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';

type Props = { plate: string };

export function PlateBadge({ plate }: Props): ReactElement {
  return (
    <View className="max-w-full rounded border border-on-plate bg-plate px-1.5 py-px">
      <AppText
        variant="caption"
        weight="bold"
        color="on-plate"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {plate}
      </AppText>
    </View>
  );
}
