import type {
  GarageRecords,
  OdometerEntry,
  Reminder,
  ServiceEntry,
  Vehicle,
} from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import { isExpenseOnly } from '@/src/domain/serviceTypes';

import { createSampleEntry, getSampleEntryId } from './createSampleEntry';
import { generateFuelEntries } from './generateFuelEntries';
import { generateSamplePhotos } from './samplePhotos';
import type { ServiceProfile, VehicleProfile } from './VehicleProfile';
import { BLUE_HATCH } from './vehicles/blueHatch';
import { CITY_EV } from './vehicles/cityEv';
import { OLD_WAGON } from './vehicles/oldWagon';
import { WORK_TRUCK } from './vehicles/workTruck';

const PROFILES = [BLUE_HATCH, WORK_TRUCK, CITY_EV, OLD_WAGON];
const ANNUAL_INFLATION = 1.04;

function generateVehicle(profile: VehicleProfile, today: LocalDate): Vehicle {
  const { vehicle, startAgeDays } = profile;
  const { odometer, createdAt } = createSampleEntry(profile, vehicle.id, startAgeDays, today);
  return { ...vehicle, startOdometer: odometer, createdAt };
}

/** `index` counts occurrences, where 0 is the newest. Older occurrences cost less. */
function generateServiceEntry(
  profile: VehicleProfile,
  service: ServiceProfile,
  index: number,
  today: LocalDate,
): ServiceEntry {
  const { key, types, title, cost, shop = null, notes = null } = service;
  const offsetDays = index * (service.intervalDays ?? 0);
  const id = getSampleEntryId(profile, key, index);
  const entry = createSampleEntry(profile, id, service.ageDays + offsetDays, today);
  return {
    ...entry,
    odometer: isExpenseOnly(types) ? null : entry.odometer,
    types,
    title,
    cost: index === 0 ? cost : Math.round(cost / ANNUAL_INFLATION ** (offsetDays / 365)),
    shop,
    notes,
  };
}

function generateServiceEntries(profile: VehicleProfile, today: LocalDate): ServiceEntry[] {
  return profile.services.flatMap((service) => {
    const { ageDays, intervalDays = Infinity } = service;
    const count = 1 + Math.floor((profile.startAgeDays - ageDays) / intervalDays);
    return Array.from({ length: count }, (_, index) =>
      generateServiceEntry(profile, service, index, today),
    );
  });
}

function generateOdometerEntries(profile: VehicleProfile, today: LocalDate): OdometerEntry[] {
  return profile.odometerReadingAgeDays.map((ageDays, index) =>
    createSampleEntry(profile, getSampleEntryId(profile, 'odometer', index), ageDays, today),
  );
}

function generateReminders(profile: VehicleProfile, today: LocalDate): Reminder[] {
  return profile.services.flatMap((service) => {
    if (!service.reminder) return [];
    const { title, intervalDistance = null, intervalMonths = null } = service.reminder;
    const entry = generateServiceEntry(profile, service, 0, today);
    return {
      id: `${entry.id}-reminder`,
      vehicleId: entry.vehicleId,
      title,
      type: entry.types[0] ?? 'other',
      intervalDistance,
      lastDoneOdometer: entry.odometer,
      intervalMonths,
      lastDoneDate: entry.date,
      linkedServiceId: entry.id,
    };
  });
}

/** Dates are relative to `today`. Ids and odometers are the same for every `today`. */
export function generateSampleGarage(today: LocalDate): GarageRecords {
  return {
    vehicles: PROFILES.map((profile) => generateVehicle(profile, today)),
    fuelEntries: PROFILES.flatMap((profile) => generateFuelEntries(profile, today)),
    serviceEntries: PROFILES.flatMap((profile) => generateServiceEntries(profile, today)),
    odometerEntries: PROFILES.flatMap((profile) => generateOdometerEntries(profile, today)),
    reminders: PROFILES.flatMap((profile) => generateReminders(profile, today)),
    photos: generateSamplePhotos(today),
  };
}
