import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/src/hooks/useIsLargeText';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export type FieldRowProps = {
  label: string;
  /** Shown beneath the value while there is no error. */
  hint?: string;
  error?: string;
  /** A unit, badge or icon at the end of the row. */
  trailing?: ReactNode;
};

type Props = FieldRowProps & { isFocused?: boolean; isMultiline?: boolean; children: ReactNode };

/** The label-left layout of every form row. With large text the label moves above the value. */
export function FieldRow({
  label,
  hint,
  error,
  trailing,
  isFocused = false,
  isMultiline = false,
  children,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const backgroundClass = isFocused ? 'bg-primary-subtle' : 'bg-surface';
  return (
    <View
      className={`min-h-14 flex-row flex-wrap content-center items-center gap-x-2 border-b border-border px-4 py-1.5 ${backgroundClass}`}
    >
      <AppText
        weight={isFocused ? 'semibold' : 'regular'}
        color={isFocused ? 'primary' : 'text-secondary'}
        className={`${isLargeText ? 'w-full' : 'w-[30%]'} ${isMultiline ? 'self-start pt-2.5' : ''}`}
      >
        {label}
      </AppText>
      <View className="flex-1">
        {children}
        {error !== undefined && <FieldError message={error} />}
        {error === undefined && hint !== undefined && (
          <AppText variant="caption" color="text-secondary">
            {hint}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
