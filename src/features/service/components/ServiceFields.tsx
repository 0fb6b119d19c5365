import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { DateField } from '@/src/components/common/form/DateField';
import { TextField } from '@/src/components/common/form/TextField';
import { buildServiceTitle, isExpenseOnly, type ServiceType } from '@/src/domain/serviceTypes';
import { RecentValueChips } from '@/src/features/log/components/RecentValueChips';
import { OdometerField } from '@/src/features/odometer/components/OdometerField';
import { useOdometerHint } from '@/src/features/odometer/useOdometerHint';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

import type { ServiceForm } from '../serviceFormSchema';
import { ServiceTypeChips } from './ServiceTypeChips';

type Props = { form: ServiceForm; entryId: string };

export function ServiceFields({ form, entryId }: Props): ReactElement {
  const { control } = form;
  const { serviceEntries } = useVehicleLog();
  const currencySymbol = useSettingsStore((settings) => settings.currencySymbol);
  const { field: typesField, fieldState: typesState } = useController({ control, name: 'types' });
  const [date, odometerText, shop] = useWatch({ control, name: ['date', 'odometer', 'shop'] });
  const odometerHint = useOdometerHint(entryId, date, odometerText);

  function toggleType(type: ServiceType): void {
    const { types, title } = form.getValues();
    const nextTypes = types.includes(type)
      ? types.filter((other) => other !== type)
      : [...types, type];
    typesField.onChange(nextTypes);
    // The title follows the types until the owner has written one.
    if (title === '' || title === buildServiceTitle(types)) {
      form.setValue('title', buildServiceTitle(nextTypes), { shouldDirty: true });
      form.clearErrors('title');
    }
    if (isExpenseOnly(nextTypes)) form.clearErrors('odometer');
  }

  return (
    <>
      <ServiceTypeChips
        role="checkbox"
        selectedTypes={typesField.value}
        onPressType={toggleType}
        error={typesState.error?.message}
      />
      <TextField control={control} name="title" label="Title" placeholder="What was done" />
      <DateField control={control} name="date" label="Date" />
      <OdometerField
        control={control}
        name="odometer"
        hint={odometerHint}
        placeholder={isExpenseOnly(typesField.value) ? 'Optional' : 'Required'}
      />
      <TextField
        control={control}
        name="cost"
        label="Cost"
        placeholder="Optional"
        unit={currencySymbol}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="shop"
        label="Shop"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <RecentValueChips
        values={serviceEntries.map((entry) => entry.shop)}
        typedText={shop}
        onSelect={(value) => form.setValue('shop', value, { shouldDirty: true })}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Parts, warranty, anything else"
        multiline
      />
    </>
  );
}
