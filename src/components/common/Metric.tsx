import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = { label: string; value: string; unit?: string; className?: string };

/** A caption above a bold value with its unit. Screen readers read it as one element. */
export function Metric({ label, value, unit, className }: Props): ReactElement {
  return (
    <View accessible className={className}>
      <AppText variant="caption" color="text-secondary">
        {label}
      </AppText>
      <AppText variant="value" className="mt-0.5">
        {value}
        {Boolean(unit) && (
          <AppText variant="label" weight="medium" color="text-secondary" className="leading-6">
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}
