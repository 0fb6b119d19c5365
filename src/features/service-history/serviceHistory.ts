import type { Photo, ServiceEntry, Vehicle } from '@/src/domain/entities';
import { type DateRange, isDateInRange, type LocalDate } from '@/src/domain/localDate';
import {
  getReminderStates,
  type ReminderContext,
  type ReminderState,
} from '@/src/domain/reminderStatus';
import { isExpenseOnly } from '@/src/domain/serviceTypes';
import type { VehicleLog } from '@/src/domain/vehicleLog';

import type { PaperSize } from './paper';

/** Bounds the memory of the print view and keeps the PDF small enough for email. */
export const MAX_RECEIPT_COUNT = 40;

export type ServiceHistoryOptions = {
  /** Null stands for all dates. */
  dateRange: DateRange | null;
  includesCosts: boolean;
  includesReceipts: boolean;
  paperSize: PaperSize;
};

export type Receipt = { photo: Photo; service: ServiceEntry };

/** The content of one document. */
export type ServiceHistory = {
  options: ServiceHistoryOptions;
  today: LocalDate;
  vehicle: Vehicle;
  vehiclePhoto: Photo | null;
  currentOdometer: number;
  /** Newest first. */
  services: ServiceEntry[];
  /** Every photo of `services`, in their order, whether or not the document includes it. */
  receipts: Receipt[];
  /** Most urgent first. */
  reminderStates: ReminderState[];
};

/** Excludes insurance, registration and parking, which are not work on the vehicle. */
export function buildServiceHistory(
  { vehicle, currentOdometer, serviceEntries, reminders, getPhotos }: VehicleLog,
  options: ServiceHistoryOptions,
  context: Omit<ReminderContext, 'currentOdometer'>,
): ServiceHistory {
  const { dateRange } = options;
  const services = serviceEntries
    .filter((entry) => !isExpenseOnly(entry.types))
    .filter((entry) => dateRange === null || isDateInRange(entry.date, dateRange))
    .reverse();

  return {
    options,
    today: context.today,
    vehicle,
    vehiclePhoto: getPhotos('vehicle', vehicle.id)[0] ?? null,
    currentOdometer,
    services,
    receipts: services.flatMap((service) =>
      getPhotos('service', service.id).map((photo) => ({ photo, service })),
    ),
    reminderStates: getReminderStates(
      reminders.filter((reminder) => !isExpenseOnly([reminder.type])),
      { ...context, currentOdometer },
    ),
  };
}
