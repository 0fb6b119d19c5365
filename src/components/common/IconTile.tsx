import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONE_STYLES } from './tones';

const SIZES = {
  regular: { className: 'h-10 w-10 rounded-[10px]', iconSize: 22 },
  large: { className: 'h-14 w-14 rounded-[10px]', iconSize: 30 },
  illustration: { className: 'h-20 w-20 rounded-[20px] border border-border', iconSize: 40 },
};

type Props = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = 'primary', size = 'regular' }: Props): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`items-center justify-center ${SIZES[size].className} ${backgroundClass}`}>
      <Icon name={icon} size={SIZES[size].iconSize} color={color} />
    </View>
  );
}
