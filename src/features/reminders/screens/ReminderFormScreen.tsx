import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/common/Button';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import type { Reminder } from '@/src/domain/entities';
import { createReminderDraft, getSuggestedTypes } from '@/src/domain/reminderTemplates';
import type { ServiceType } from '@/src/domain/serviceTypes';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useGuardedForm } from '@/src/hooks/useGuardedForm';
import { playSaveHaptic } from '@/src/lib/haptics';
import { showSuccessToast } from '@/src/lib/toasts';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { DeleteReminderButton } from '../components/DeleteReminderButton';
import { DuePreview } from '../components/DuePreview';
import { ReminderFields } from '../components/ReminderFields';
import {
  createReminderFormSchema,
  getReminderFormValues,
  TEXT_FIELD_NAMES,
} from '../reminderFormSchema';

export function ReminderFormScreen({
  route,
  navigation,
}: RootScreenProps<'ReminderForm'>): ReactElement {
  const { reminderId, templateType, serviceId } = route.params;
  const repository = useRepository();
  const { region, generateId } = useAdapters();
  const today = useToday();
  const formatter = useFormatter();
  const vehicleLog = useVehicleLog();
  const initialType = templateType ?? getSuggestedTypes(vehicleLog)[0] ?? 'other';
  const [baseReminder, setBaseReminder] = useState(
    () =>
      vehicleLog.reminders.find(({ id }) => id === reminderId) ??
      createReminderDraft({ id: generateId(), type: initialType, serviceId }, vehicleLog),
  );
  const baseValues = getReminderFormValues(baseReminder, today, formatter);
  const schema = createReminderFormSchema(region, today, baseReminder);
  const { form, submitForm, finishForm } = useGuardedForm(schema, baseValues);

  /** In a new reminder, each field that the owner has not changed follows the type's template. */
  function selectType(type: ServiceType): void {
    form.setValue('type', type, { shouldDirty: true });
    if (reminderId !== undefined) return;
    const draft = createReminderDraft({ id: baseReminder.id, type, serviceId }, vehicleLog);
    const draftValues = getReminderFormValues(draft, today, formatter);
    for (const name of TEXT_FIELD_NAMES) {
      if (form.getValues(name) === baseValues[name]) form.setValue(name, draftValues[name]);
    }
    form.clearErrors();
    setBaseReminder(draft);
  }

  function closeForm(toastMessage: string): void {
    showSuccessToast(toastMessage);
    finishForm();
    navigation.goBack();
  }

  async function saveReminder(reminder: Reminder): Promise<void> {
    await repository.saveReminder(reminder);
    playSaveHaptic();
    closeForm('Reminder saved');
  }

  return (
    <FormLayout
      title={reminderId === undefined ? 'New reminder' : 'Edit reminder'}
      subtitle={vehicleLog.vehicle.name}
      footer={
        <>
          <DuePreview form={form} schema={schema} />
          <Button label="Save" className="min-w-[33%]" onPress={() => submitForm(saveReminder)} />
        </>
      }
    >
      <ReminderFields form={form} onSelectType={selectType} />
      {reminderId !== undefined && (
        <DeleteReminderButton
          reminderId={reminderId}
          onDeleted={() => closeForm('Reminder deleted')}
        />
      )}
    </FormLayout>
  );
}
