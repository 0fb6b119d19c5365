import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { AppText } from '@/src/components/common/AppText';
import { FieldRow } from '@/src/components/common/form/FieldRow';
import { Icon } from '@/src/components/common/Icon';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { FUEL_UNIT_LABELS } from '@/src/constants/wording';
import { DISTANCE_UNITS, FUEL_UNITS } from '@/src/domain/units';

import type { VehicleFormOutput, VehicleFormValues } from '../vehicleFormSchema';

type Props = { control: Control<VehicleFormValues, unknown, VehicleFormOutput>; isLocked: boolean };

const DISTANCE_OPTIONS = DISTANCE_UNITS.map((unit) => ({ value: unit, label: unit }));
const FUEL_OPTIONS = FUEL_UNITS.map((unit) => ({ value: unit, label: FUEL_UNIT_LABELS[unit] }));

export function UnitFields({ control, isLocked }: Props): ReactElement {
  const { field: distanceField } = useController({ control, name: 'distanceUnit' });
  const { field: fuelField } = useController({ control, name: 'fuelUnit' });

  if (isLocked) {
    return (
      <FieldRow
        label="Units"
        hint="Fixed once a vehicle has records"
        trailing={<Icon name="lock-closed-outline" size={18} color="text-secondary" />}
      >
        <AppText weight="semibold">{`${distanceField.value} · ${FUEL_UNIT_LABELS[fuelField.value]}`}</AppText>
      </FieldRow>
    );
  }
  return (
    <>
      <FieldRow label="Distance">
        <SegmentedControl
          label="Distance unit"
          options={DISTANCE_OPTIONS}
          value={distanceField.value}
          onChange={distanceField.onChange}
        />
      </FieldRow>
      <FieldRow label="Fuel">
        <SegmentedControl
          label="Fuel unit"
          options={FUEL_OPTIONS}
          value={fuelField.value}
          onChange={fuelField.onChange}
        />
      </FieldRow>
    </>
  );
}
