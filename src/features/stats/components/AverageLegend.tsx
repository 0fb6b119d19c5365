import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/src/components/common/AppText';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { AVERAGE_DASH_PATTERN } from '../charts/LineChart';

type Props = { value: string; className?: string };

/** Names the dashed line of a LineChart and gives its value. */
export function AverageLegend({ value, className }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View accessible className={className}>
      <View className="flex-row items-center gap-1.5">
        <Svg aria-hidden width={15} height={2}>
          <Path
            d="M0 1H15"
            stroke={colors['text-secondary']}
            strokeWidth={1.5}
            strokeDasharray={AVERAGE_DASH_PATTERN}
          />
        </Svg>
        <AppText variant="caption" color="text-secondary">
          Average
        </AppText>
      </View>
      <AppText variant="value" weight="semibold" color="text-secondary" className="mt-0.5">
        {value}
      </AppText>
    </View>
  );
}
