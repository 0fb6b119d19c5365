import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TextField } from '@/src/components/common/form/TextField';
import { ToggleRow } from '@/src/components/common/form/ToggleRow';
import { getFuelWording } from '@/src/constants/wording';
import type { FuelInterval } from '@/src/domain/economy';
import { RecentValueChips } from '@/src/features/log/components/RecentValueChips';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import type { FuelForm } from '../fuelFormSchema';
import { MissedEntryHint } from './MissedEntryHint';

type Props = { form: FuelForm; interval: FuelInterval | null };

/** The rows that a typical fill-up leaves untouched. */
export function FuelDetailFields({ form, interval }: Props): ReactElement {
  const { control } = form;
  const { vehicle, fuelEntries } = useVehicleLog();
  const wording = getFuelWording(vehicle.fuelUnit);
  const { field: fullTankField } = useController({ control, name: 'fullTank' });
  const { field: missedField } = useController({ control, name: 'missedPrevious' });
  const note = useWatch({ control, name: 'note' });

  return (
    <>
      {interval?.outlier === 'high' && (
        <MissedEntryHint
          economy={interval.economy}
          onMarkMissed={() => missedField.onChange(true)}
        />
      )}
      <ToggleRow
        label={`Full ${wording.tank}`}
        hint={wording.fullHint}
        value={fullTankField.value}
        onChange={fullTankField.onChange}
      />
      <ToggleRow
        label={`Missed previous ${wording.entryNoun}`}
        hint="Economy is skipped for this one"
        value={missedField.value}
        onChange={missedField.onChange}
      />
      <TextField
        control={control}
        name="note"
        label={wording.station}
        placeholder="Optional"
        autoCapitalize="words"
        // An imported note can have several lines, which a single-line input would merge.
        multiline={note.includes('\n')}
      />
      <RecentValueChips
        values={fuelEntries.map((entry) => entry.note)}
        typedText={note}
        onSelect={(station) => form.setValue('note', station, { shouldDirty: true })}
      />
    </>
  );
}
