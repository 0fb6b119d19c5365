import type { ReactElement } from 'react';

import { AppText } from '@/src/components/common/AppText';

type Props = { text: string; isHighlighted?: boolean; className?: string };

/** Twelve labels share the chart's width. A touch shows any value at the full text size. */
const AXIS_MAX_FONT_SCALE = 1.15;

export function AxisLabel({ text, isHighlighted = false, className }: Props): ReactElement {
  return (
    <AppText
      variant="caption"
      weight={isHighlighted ? 'bold' : 'medium'}
      color={isHighlighted ? 'primary' : 'text-secondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
      className={className}
    >
      {text}
    </AppText>
  );
}
