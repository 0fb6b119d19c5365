import { z } from 'zod';

import { LIMITS, MIN_YEAR, type Vehicle } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import type { Region } from '@/src/domain/region';
import { DISTANCE_UNITS, FUEL_UNITS, type VehicleUnits } from '@/src/domain/units';
import {
  createIntegerField,
  createOdometerField,
  createRequiredTextField,
  createTextField,
} from '@/src/lib/fieldSchemas';
import type { Formatter } from '@/src/lib/formatter';

export type VehicleFormOutput = Omit<Vehicle, 'id' | 'createdAt' | 'archived'>;
export type VehicleFormValues = VehicleUnits &
  Record<'name' | 'startOdometer' | 'make' | 'model' | 'year' | 'plate' | 'vin', string>;

export function createVehicleFormSchema(
  region: Region,
  today: LocalDate,
): z.ZodType<VehicleFormOutput, VehicleFormValues> {
  const nextYear = Number(today.slice(0, 4)) + 1;
  return z.object({
    name: createRequiredTextField(LIMITS.nameLength, 'Enter a name'),
    startOdometer: createOdometerField(region),
    distanceUnit: z.enum(DISTANCE_UNITS),
    fuelUnit: z.enum(FUEL_UNITS),
    make: createTextField(LIMITS.nameLength),
    model: createTextField(LIMITS.nameLength),
    year: createIntegerField(MIN_YEAR, nextYear),
    plate: createTextField(LIMITS.plateLength),
    vin: createTextField(LIMITS.vinLength),
  });
}

export function getVehicleFormValues(
  vehicle: Partial<Vehicle> & VehicleUnits,
  formatter: Formatter,
): VehicleFormValues {
  return {
    name: vehicle.name ?? '',
    startOdometer: formatter.formatFieldValue(vehicle.startOdometer ?? null),
    distanceUnit: vehicle.distanceUnit,
    fuelUnit: vehicle.fuelUnit,
    make: vehicle.make ?? '',
    model: vehicle.model ?? '',
    year: String(vehicle.year ?? ''),
    plate: vehicle.plate ?? '',
    vin: vehicle.vin ?? '',
  };
}
