import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '@/src/components/common/form/DateField';
import { TextField } from '@/src/components/common/form/TextField';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import type { ServiceType } from '@/src/domain/serviceTypes';
import { ServiceTypeChips } from '@/src/features/service/components/ServiceTypeChips';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import type { ReminderForm } from '../reminderFormSchema';

type Props = { form: ReminderForm; onSelectType(type: ServiceType): void };

export function ReminderFields({ form: { control }, onSelectType }: Props): ReactElement {
  const { distanceUnit } = useVehicleLog().vehicle;
  const [type, intervalMonths] = useWatch({ control, name: ['type', 'intervalMonths'] });

  return (
    <>
      <ServiceTypeChips role="radio" selectedTypes={[type]} onPressType={onSelectType} />
      <TextField control={control} name="title" label="Title" placeholder="What is due" />
      <SectionHeading title="By distance" />
      <TextField
        control={control}
        name="intervalDistance"
        dependentNames={['lastDoneOdometer']}
        label="Every"
        aria-label={`Every (${distanceUnit})`}
        placeholder="Optional"
        unit={distanceUnit}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="lastDoneOdometer"
        label="Last done"
        aria-label="Last done at"
        placeholder="Odometer"
        unit={distanceUnit}
        inputMode="decimal"
      />
      <SectionHeading title="By time" detail="Whichever comes first" />
      <TextField
        control={control}
        name="intervalMonths"
        dependentNames={['intervalDistance']}
        label="Every"
        aria-label="Every (months)"
        placeholder="Optional"
        unit="months"
        inputMode="numeric"
      />
      {intervalMonths !== '' && (
        <DateField control={control} name="lastDoneDate" label="Last done" />
      )}
    </>
  );
}
