import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/src/components/common/Button';
import { DateField } from '@/src/components/common/form/DateField';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { useRecordSaver } from '@/src/features/log/useRecordSaver';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useGuardedForm } from '@/src/hooks/useGuardedForm';
import { createDateField, createOdometerField } from '@/src/lib/fieldSchemas';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { OdometerField } from '../components/OdometerField';
import { ReadingNotice } from '../components/ReadingNotice';
import { useOdometerHint } from '../useOdometerHint';

export function OdometerEntryFormScreen({
  route,
}: RootScreenProps<'OdometerEntryForm'>): ReactElement {
  const { region } = useAdapters();
  const today = useToday();
  const formatter = useFormatter();
  const { vehicle, odometerEntries } = useVehicleLog();
  const storedEntry = odometerEntries.find(({ id }) => id === route.params.entryId);

  const { form, submitForm, finishForm } = useGuardedForm(
    z.object({
      date: createDateField(today, storedEntry?.date),
      odometer: createOdometerField(region),
    }),
    {
      date: storedEntry?.date ?? today,
      odometer: formatter.formatFieldValue(storedEntry?.odometer ?? null),
    },
  );
  const { identity, saveRecord } = useRecordSaver({
    storedEntry,
    destination: 'back',
    focusOdometer: () => form.setFocus('odometer'),
    finishForm,
  });
  const { control } = form;
  const [date, odometerText] = useWatch({ control, name: ['date', 'odometer'] });
  const odometerHint = useOdometerHint(identity.id, date, odometerText);

  function saveEntry(): Promise<void> {
    return submitForm((fields) =>
      saveRecord({ kind: 'odometer', entry: { ...identity, ...fields } }),
    );
  }

  return (
    <FormLayout
      title={storedEntry ? 'Edit reading' : 'Odometer reading'}
      subtitle={vehicle.name}
      footer={<Button label="Save" className="flex-1" onPress={saveEntry} />}
    >
      <DateField control={control} name="date" label="Date" />
      <OdometerField control={control} name="odometer" hint={odometerHint} autoFocus />
      <View className="p-4">
        <ReadingNotice />
      </View>
    </FormLayout>
  );
}
