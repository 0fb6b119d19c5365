import type { ReactElement } from 'react';

import { PickerRow } from '@/src/components/common/form/PickerRow';
import { FUEL_UNIT_LABELS } from '@/src/constants/wording';
import { LIMITS, type Vehicle } from '@/src/domain/entities';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useFormatter } from '@/src/hooks/useFormatter';

import { joinTexts } from '../parsing/cellText';
import type { VehicleTarget } from '../pipeline/planImport';
import type { VehiclePlanSummary } from '../pipeline/summarizePlan';

type Props = {
  vehicleSummary: VehiclePlanSummary;
  /** Starts at 1. Null when the file has one vehicle. */
  vehicleNumber: number | null;
  /** True while a question about the file is open, so that units and economy are not final. */
  isProvisional: boolean;
  onChange(target: VehicleTarget): void;
};

/** Not a valid id, so it cannot collide with a stored vehicle's. */
const NEW_VEHICLE_CHOICE = '';

function formatVehicleDetails({ distanceUnit, fuelUnit, archived }: Vehicle): string {
  return joinTexts([distanceUnit, FUEL_UNIT_LABELS[fuelUnit], archived ? 'Archived' : '']);
}

export function TargetVehicleRow({
  vehicleSummary,
  vehicleNumber,
  isProvisional,
  onChange,
}: Props): ReactElement {
  const {
    source,
    vehicle,
    isNewVehicle,
    compatibleVehicles,
    records,
    averageEconomy,
    isConverted,
  } = vehicleSummary;
  const { requestChoice, requestText } = useDialogs();
  const formatter = useFormatter();
  const sourceName = source.details.name?.slice(0, LIMITS.nameLength);

  async function nameNewVehicle(): Promise<void> {
    const name = await requestText({
      title: 'New vehicle',
      fieldLabel: 'Name',
      initialText: isNewVehicle ? vehicle.name : sourceName,
      maxLength: LIMITS.nameLength,
      confirmLabel: 'Done',
      isValid: (text) => text.trim() !== '',
    });
    if (name !== null) onChange({ kind: 'new', name: name.trim() });
  }

  async function chooseTarget(): Promise<void> {
    const vehicleId = await requestChoice({
      title: 'Import into',
      choices: [
        { value: NEW_VEHICLE_CHOICE, label: 'A new vehicle' },
        ...compatibleVehicles.map((candidate) => ({
          value: candidate.id,
          label: candidate.name,
          description: formatVehicleDetails(candidate),
        })),
      ],
      selectedValue: isNewVehicle ? NEW_VEHICLE_CHOICE : vehicle.id,
    });
    if (vehicleId === NEW_VEHICLE_CHOICE) await nameNewVehicle();
    else if (vehicleId !== null) onChange({ kind: 'stored', vehicleId });
  }

  const isOnlyVehicle = vehicleNumber === null;
  const hints: string[] = [];
  if (sourceName && sourceName !== vehicle.name) hints.push(`“${sourceName}” in the file`);
  if (isNewVehicle && !sourceName) hints.push('Tap to change');
  if (!isOnlyVehicle) hints.push(formatter.formatCount(records.length, 'record'));
  if (!isOnlyVehicle && !isProvisional && averageEconomy !== null) {
    hints.push(formatter.formatEconomy(averageEconomy, vehicle));
  }
  if (isConverted && !isProvisional) {
    hints.push(`Converted to ${vehicle.distanceUnit} and ${vehicle.fuelUnit}`);
  }

  return (
    <PickerRow
      label={isOnlyVehicle ? 'Vehicle' : `Vehicle ${vehicleNumber}`}
      value={isNewVehicle ? `New: ${vehicle.name}` : vehicle.name}
      hint={joinTexts(hints) || undefined}
      onPress={compatibleVehicles.length > 0 ? chooseTarget : nameNewVehicle}
    />
  );
}
