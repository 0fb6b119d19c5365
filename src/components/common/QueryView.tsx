import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useHasElapsed } from '@/src/hooks/useHasElapsed';
import type { QueryState } from '@/src/hooks/useRepositoryQuery';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Most reads finish sooner, and a spinner for a few frames would flicker. */
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactElement {
  const colors = useThemeColors();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY_MS);
  return (
    <View className="flex-1 items-center justify-center">
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      )}
    </View>
  );
}

type Props<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** Renders the loading and error states of `query`, and otherwise its data through `children`. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'ready') return children(query.data);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Could not load your records"
      message="Nothing has been changed or deleted."
    >
      <Button label="Retry" onPress={query.retryQuery} />
    </EmptyState>
  );
}
