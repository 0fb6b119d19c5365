import type { ChoiceOptions } from '@/src/components/common/dialog/ChoiceDialog';
import type { Vehicle } from '@/src/domain/entities';

/** The value of each choice is the vehicle's id. */
export function buildVehicleChoices(
  vehicles: readonly Vehicle[],
): ChoiceOptions<string>['choices'] {
  return vehicles.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    description: archived ? 'Archived' : undefined,
  }));
}
