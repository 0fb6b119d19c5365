import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { type Step, StepList } from '@/src/components/common/StepList';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { yieldToEventLoop } from '@/src/lib/progress';
import { UserFacingError } from '@/src/lib/UserFacingError';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';

import { readPickedFile } from '../readPickedFile';
import type { PickedImport } from '../useImportSession';

type Props = { onPicked(pickedImport: PickedImport): void };

const SOURCE_NAMES = [
  'Fuelio',
  'Fuelly',
  'Drivvo',
  'Spritmonitor',
  'Road Trip',
  'LubeLogger',
  'Brimlog CSV',
  'Any spreadsheet',
];

const STEPS: Step[] = [
  {
    icon: 'share-outline',
    title: 'Export from the other app',
    description: 'Choose its CSV export or ZIP backup. Save a spreadsheet as “CSV UTF-8”.',
  },
  {
    icon: 'search-outline',
    title: 'Check the preview',
    description: 'Nothing is saved until you confirm, and records you already have are skipped.',
  },
];

export function FilePickerScreen({ onPicked }: Props): ReactElement {
  const { documentPicker, fileStore } = useAdapters();
  const repository = useRepository();
  const { isRunning, runAction } = useExclusiveAction();
  const [isReading, setIsReading] = useState(false);
  const [rejectionMessage, setRejectionMessage] = useState<string | null>(null);

  function showRejection(error: unknown): null {
    if (!(error instanceof UserFacingError)) throw error;
    setRejectionMessage(error.message);
    AccessibilityInfo.announceForAccessibility(error.message);
    return null;
  }

  async function readFile(uri: string): Promise<void> {
    // Parsing blocks the JavaScript thread, so the busy label must render first.
    await yieldToEventLoop();
    const document = await readPickedFile(fileStore, uri).catch(showRejection);
    if (document) onPicked({ document, garage: await repository.getGarageRecords() });
  }

  async function pickFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return;
    setIsReading(true);
    await readFile(pickedDocument.uri).finally(() => setIsReading(false));
  }

  const idleLabel = rejectionMessage === null ? 'Choose a file' : 'Choose another file';
  const footer = (
    <Button
      label={isReading ? 'Reading your file…' : idleLabel}
      isBusy={isRunning}
      onPress={() => runAction(pickFile, 'Could not open the file, try again')}
      className="flex-1"
    />
  );

  return (
    <FormLayout title="Import from another app" footer={footer}>
      {rejectionMessage === null ? (
        <EmptyState
          icon="download-outline"
          title="Bring your history"
          message="Your fill-ups, services and costs come with you. The file stays on this phone."
        >
          <View className="flex-row flex-wrap justify-center gap-2">
            {SOURCE_NAMES.map((name) => (
              <Badge key={name} label={name} tone="neutral" />
            ))}
          </View>
        </EmptyState>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This file can’t be imported"
          message={rejectionMessage}
        />
      )}
      <StepList steps={STEPS} />
    </FormLayout>
  );
}
