import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { NewerSchemaError } from '@/src/database/migrations/migrateDatabase';

type Props = { error: unknown; onRetry(): void };

export function StartupErrorScreen({ error, onRetry }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const advice =
    error instanceof NewerSchemaError
      ? 'They were saved by a newer version of Brimlog. Update the app to open them.'
      : 'Check that this phone has free storage, then try again.';
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <ScrollBody layout="rows">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Could not open your records"
          message={`${advice} Nothing has been changed or deleted.`}
        >
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </View>
  );
}
