import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from '@/src/constants/layout';

import { AppText } from './AppText';

type Props = {
  label: string;
  value: string;
  unit?: string;
  maxFontScale?: number;
  className?: string;
};

/** A caption above a bold value with its unit. Screen readers read it as one element. */
export function Metric({
  label,
  value,
  unit,
  maxFontScale = MAX_FONT_SCALE,
  className,
}: Props): ReactElement {
  return (
    <View accessible className={className}>
      <AppText variant="caption" color="text-secondary" maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
      <AppText variant="value" maxFontSizeMultiplier={maxFontScale} className="mt-0.5">
        {value}
        {Boolean(unit) && (
          <AppText
            variant="label"
            weight="medium"
            color="text-secondary"
            maxFontSizeMultiplier={maxFontScale}
            className="leading-6"
          >
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}
