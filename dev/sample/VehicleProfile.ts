import type { Reminder, ServiceEntry, Vehicle } from '@/src/domain/entities';

export type FuelProfile = {
  intervalDays: number;
  /** Mean distance per volume, in the vehicle's units. */
  economy: number;
  /** The fraction by which economy rises in July and falls in January. */
  seasonalAmplitude: number;
  /** Chosen with equal probability. `pricePerUnit` is the price at the end of the history. */
  stations: { name: string; pricePerUnit: number }[];
  /** Fill-up indexes, where 0 is the newest. */
  partialIndexes?: number[];
  /** Fill-ups that are not logged. The next one has `missedPrevious`. */
  missedIndexes?: number[];
  /** Fill-ups that are not logged and not flagged, which makes the next one an outlier. */
  unflaggedMissedIndexes?: number[];
};

export type ServiceProfile = Pick<ServiceEntry, 'types' | 'title' | 'cost'> & {
  /** Unique within the vehicle. */
  key: string;
  /** The age of the newest occurrence. */
  ageDays: number;
  /** Repeats the service back to the start of the history. */
  intervalDays?: number;
  shop?: string;
  notes?: string;
  /** A reminder that was last done at the newest occurrence. */
  reminder?: Pick<Reminder, 'title'> & { intervalDistance?: number; intervalMonths?: number };
};

/** The parameters from which one vehicle's history is generated. Ages are days before today. */
export type VehicleProfile = {
  vehicle: Omit<Vehicle, 'startOdometer' | 'createdAt'>;
  startAgeDays: number;
  endAgeDays: number;
  endOdometer: number;
  dailyDistance: number;
  fuel: FuelProfile;
  services: ServiceProfile[];
  odometerReadingAgeDays: number[];
};
