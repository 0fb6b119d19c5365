import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_STYLES } from './tones';

type Props = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: Props): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-lg px-2 py-1 ${backgroundClass}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}
