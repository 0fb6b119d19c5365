import type { Vehicle } from '@/src/domain/entities';

/** "2019 Honda Fit", or '' when the vehicle has none of the three fields. */
export function describeVehicleModel({ year, make, model }: Vehicle): string {
  return [year, make, model].filter(Boolean).join(' ');
}
