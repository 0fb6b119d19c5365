import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import type { PhotoAttachment, Reminder, ServiceEntry } from '@/src/domain/entities';
import { canResetReminder } from '@/src/domain/reminderReset';
import { isExpenseOnly } from '@/src/domain/serviceTypes';
import { useRecordSaver } from '@/src/features/log/useRecordSaver';
import { PhotoSection } from '@/src/features/photos/components/PhotoSection';
import { usePhotoForm } from '@/src/features/photos/usePhotoForm';
import { useFormatter } from '@/src/hooks/useFormatter';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { ServiceFields } from '../components/ServiceFields';
import {
  createServiceFormSchema,
  getServiceFormValues,
  type ServiceFormOutput,
} from '../serviceFormSchema';

function prefillFromReminder(reminder: Reminder, currentOdometer: number): Partial<ServiceEntry> {
  const types = [reminder.type];
  const needsOdometer = reminder.intervalDistance !== null || !isExpenseOnly(types);
  return { types, title: reminder.title, odometer: needsOdometer ? currentOdometer : null };
}

export function ServiceEntryFormScreen({
  route,
}: RootScreenProps<'ServiceEntryForm'>): ReactElement {
  const { entryId, completedReminderId } = route.params;
  const { region } = useAdapters();
  const today = useToday();
  const formatter = useFormatter();
  const { vehicle, serviceEntries, reminders, currentOdometer, getPhotos } = useVehicleLog();
  const storedEntry = serviceEntries.find(({ id }) => id === entryId);
  const reminder = reminders.find(({ id }) => id === completedReminderId);
  const initialEntry = reminder ? prefillFromReminder(reminder, currentOdometer) : storedEntry;

  const { form, photoSectionProps, isSaveDelayed, submitForm, finishForm } = usePhotoForm(
    createServiceFormSchema(region, today, storedEntry),
    getServiceFormValues(initialEntry, today, formatter),
    { storedPhotos: storedEntry && getPhotos('service', storedEntry.id) },
  );
  const { identity, saveRecord } = useRecordSaver({
    storedEntry,
    destination: initialEntry ? 'back' : 'log',
    focusOdometer: () => form.setFocus('odometer'),
    finishForm,
  });

  function saveEntry(fields: ServiceFormOutput, photos: PhotoAttachment[]): Promise<void> {
    const entry = { ...identity, ...fields };
    const toastSuffix =
      reminder && (canResetReminder(reminder, entry) ? 'Reminder reset' : 'Reminder unchanged');
    return saveRecord({ kind: 'service', entry }, { photos, completedReminderId, toastSuffix });
  }

  return (
    <FormLayout
      title={storedEntry ? 'Edit record' : 'Service'}
      subtitle={vehicle.name}
      footer={
        <Button
          label="Save"
          isBusy={isSaveDelayed}
          className="flex-1"
          onPress={() => submitForm(saveEntry)}
        />
      }
    >
      <ServiceFields form={form} entryId={identity.id} />
      <PhotoSection {...photoSectionProps} />
    </FormLayout>
  );
}
