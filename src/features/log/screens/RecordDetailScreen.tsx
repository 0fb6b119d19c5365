import type { ReactElement } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import type { LogRecord } from '@/src/domain/logRecords';
import { EconomyCard } from '@/src/features/fuel/components/EconomyCard';
import { PhotoCard } from '@/src/features/photos/components/PhotoCard';
import { ReminderOffers } from '@/src/features/reminders/components/ReminderOffers';
import { useRetainedValue } from '@/src/hooks/useRetainedValue';
import { type RootScreenProps, useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { RecordSummaryCard } from '../components/RecordSummaryCard';
import { getRecordAppearance } from '../recordAppearance';
import { useRecordDeletion } from '../useRecordDeletion';

const FORM_ROUTES = {
  fuel: 'FuelEntryForm',
  service: 'ServiceEntryForm',
  odometer: 'OdometerEntryForm',
} as const;

function RecordDetail({ record }: { record: LogRecord }): ReactElement {
  const navigation = useRootNavigation();
  const { vehicle, getPhotos } = useVehicleLog();
  const deleteRecord = useRecordDeletion(record);
  const { kindLabel } = getRecordAppearance(record, vehicle);
  const { kind, entry } = record;

  function openForm(): void {
    navigation.navigate(FORM_ROUTES[kind], { entryId: entry.id });
  }

  return (
    <ScreenLayout
      title={kindLabel}
      headerActions={<Button label="Edit" variant="text" className="-mr-1.5" onPress={openForm} />}
    >
      <ScrollBody>
        <RecordSummaryCard record={record} />
        {kind === 'fuel' && <EconomyCard entry={entry} />}
        {kind === 'service' && Boolean(entry.notes) && (
          <Card className="gap-2 p-4">
            <AppText role="heading" weight="semibold">
              Notes
            </AppText>
            <AppText selectable>{entry.notes}</AppText>
          </Card>
        )}
        <PhotoCard photos={getPhotos(kind, entry.id)} />
        {kind === 'service' && <ReminderOffers service={entry} />}
        <Button
          label={`Delete ${kindLabel.toLowerCase()}`}
          icon="trash-outline"
          variant="danger"
          isCompact
          onPress={deleteRecord}
        />
      </ScrollBody>
    </ScreenLayout>
  );
}

export function RecordDetailScreen({ route }: RootScreenProps<'RecordDetail'>): ReactElement {
  const { kind, entryId } = route.params;
  const { records } = useVehicleLog();
  const storedRecord = records.findLast((item) => item.kind === kind && item.entry.id === entryId);
  const record = useRetainedValue(storedRecord ?? null);
  if (!record) throw new Error(`Record not found: kind=${kind}, entryId=${entryId}`);
  return <RecordDetail record={record} />;
}
