import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/src/components/common/form/TextField';
import { SectionHeading } from '@/src/components/common/SectionHeading';

import type { VehicleFormOutput, VehicleFormValues } from '../vehicleFormSchema';
import { UnitFields } from './UnitFields';

type Props = {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleFormOutput>;
  isNew: boolean;
  areUnitsLocked: boolean;
};

const DETAIL_FIELDS = [
  { name: 'make', label: 'Make', autoCapitalize: 'words' },
  { name: 'model', label: 'Model', autoCapitalize: 'words' },
  { name: 'year', label: 'Year', inputMode: 'numeric' },
  { name: 'plate', label: 'Plate', autoCapitalize: 'characters' },
  { name: 'vin', label: 'VIN', autoCapitalize: 'characters' },
] as const;

export function VehicleFields({ form, isNew, areUnitsLocked }: Props): ReactElement {
  const { control } = form;
  const distanceUnit = useWatch({ control, name: 'distanceUnit' });

  function getReturnKeyProps(
    nextName?: keyof VehicleFormValues,
  ): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
    if (!nextName) return { enterKeyHint: 'done' };
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    };
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What you call it"
        autoFocus={isNew}
        {...getReturnKeyProps('startOdometer')}
      />
      <TextField
        control={control}
        name="startOdometer"
        label="Odometer"
        hint="When you start this log"
        placeholder="Required"
        inputMode="decimal"
        unit={distanceUnit}
      />
      <UnitFields control={control} isLocked={areUnitsLocked} />
      <SectionHeading title="Details" />
      {DETAIL_FIELDS.map((fieldProps, index) => (
        <TextField
          key={fieldProps.name}
          control={control}
          placeholder="Optional"
          autoCorrect={false}
          {...fieldProps}
          {...getReturnKeyProps(DETAIL_FIELDS[index + 1]?.name)}
        />
      ))}
    </>
  );
}
