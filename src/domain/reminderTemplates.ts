import type { Reminder, ServiceEntry, VehicleHistory } from './entities';
import { canResetReminder } from './reminderReset';
import { SERVICE_TYPE_LABELS, SERVICE_TYPES, type ServiceType } from './serviceTypes';
import type { DistanceUnit } from './units';

type Template = { title: string; distances?: Record<DistanceUnit, number>; months?: number };

const TEMPLATES: Partial<Record<ServiceType, Template>> = {
  oil: { title: 'Oil change', distances: { mi: 5_000, km: 8_000 } },
  tires: { title: 'Tire rotation', distances: { mi: 6_000, km: 10_000 } },
  brakes: { title: 'Brake check', distances: { mi: 12_000, km: 20_000 } },
  inspection: { title: 'Inspection', months: 12 },
  insurance: { title: 'Insurance renewal', months: 12 },
  registration: { title: 'Registration renewal', months: 12 },
};

function needsReminder(type: ServiceType, reminders: readonly Reminder[]): boolean {
  return type in TEMPLATES && !reminders.some((reminder) => reminder.type === type);
}

/** The recurring types that suit the vehicle and have no reminder yet. */
export function getSuggestedTypes({ vehicle, reminders }: VehicleHistory): ServiceType[] {
  return SERVICE_TYPES.filter(
    (type) => needsReminder(type, reminders) && !(type === 'oil' && vehicle.fuelUnit === 'kWh'),
  );
}

type ReminderTemplate = Pick<Reminder, 'title' | 'intervalDistance' | 'intervalMonths'>;

/** A type that does not recur gets a title and no interval. */
export function getReminderTemplate(type: ServiceType, unit: DistanceUnit): ReminderTemplate {
  const template = TEMPLATES[type];
  return {
    title: template?.title ?? SERVICE_TYPE_LABELS[type],
    intervalDistance: template?.distances?.[unit] ?? null,
    intervalMonths: template?.months ?? null,
  };
}

/**
 * Pre-fills a new reminder. It starts from the service with `serviceId`, otherwise from the latest
 * service of `type`, otherwise from the current odometer.
 */
export function createReminderDraft(
  { id, type, serviceId }: { id: string; type: ServiceType; serviceId?: string },
  { vehicle, serviceEntries, currentOdometer }: VehicleHistory,
): Reminder {
  const service = serviceEntries.findLast((entry) =>
    serviceId === undefined ? entry.types.includes(type) : entry.id === serviceId,
  );
  return {
    ...getReminderTemplate(type, vehicle.distanceUnit),
    id,
    type,
    vehicleId: vehicle.id,
    lastDoneOdometer: service ? service.odometer : currentOdometer,
    lastDoneDate: service?.date ?? null,
    linkedServiceId: service?.id ?? null,
  };
}

/** Returns the reminders that `service` can reset, and its recurring types that have no reminder. */
export function findReminderOffers(
  service: ServiceEntry,
  reminders: readonly Reminder[],
): { resettableReminders: Reminder[]; uncoveredTypes: ServiceType[] } {
  return {
    resettableReminders: reminders.filter((reminder) => canResetReminder(reminder, service)),
    uncoveredTypes: service.types.filter((type) => needsReminder(type, reminders)),
  };
}
