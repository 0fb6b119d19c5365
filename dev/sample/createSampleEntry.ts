import type { OdometerEntry } from '@/src/domain/entities';
import { addDaysToDate, type LocalDate, parseLocalDate } from '@/src/domain/localDate';

import type { VehicleProfile } from './VehicleProfile';

/** `index` counts occurrences of `key`, where 0 is the newest. */
export function getSampleEntryId(profile: VehicleProfile, key: string, index: number): string {
  return `${profile.vehicle.id}-${key}-${index}`;
}

/** The sine term varies the daily distance by up to 30%, so the odometer never decreases. */
function calculateOdometer(profile: VehicleProfile, ageDays: number): number {
  const dayCount = ageDays - profile.endAgeDays;
  const distance = profile.dailyDistance * (dayCount + 6 * Math.sin(dayCount / 20));
  return Math.round(profile.endOdometer - distance);
}

/** Returns the fields that all entry kinds share. */
export function createSampleEntry(
  profile: VehicleProfile,
  id: string,
  ageDays: number,
  today: LocalDate,
): OdometerEntry {
  const date = addDaysToDate(today, -ageDays);
  return {
    id,
    vehicleId: profile.vehicle.id,
    date,
    odometer: calculateOdometer(profile, ageDays),
    createdAt: parseLocalDate(date).toISOString(),
  };
}
