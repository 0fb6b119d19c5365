import { z } from 'zod';

import { roundDistance, roundMoney, roundQuantity } from './decimal';
import { FUEL_AMOUNT_NAMES } from './fuelAmounts';
import { SERVICE_TYPES } from './serviceTypes';
import { DISTANCE_UNITS, ECONOMY_DISPLAYS, FUEL_UNITS } from './units';

/** Inclusive maximums, shared by the forms, the imports and the Repository. */
export const LIMITS = {
  nameLength: 40,
  plateLength: 16,
  vinLength: 24,
  titleLength: 60,
  shopLength: 120,
  notesLength: 2000,
  currencySymbolLength: 3,
  distance: 9_999_999,
  volume: 9_999,
  money: 999_999_999.99,
  intervalMonths: 240,
  photosPerRecord: 10,
} as const;

export const MIN_YEAR = 1900;

/** Ids become file names, so they exclude path separators and dots. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Normalized to UTC with milliseconds and a four-digit year, so that string order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString())
  .pipe(z.iso.datetime());
const dateSchema = z.iso.date();
const distanceSchema = z.number().overwrite(roundDistance).min(0).max(LIMITS.distance);
const moneySchema = z.number().overwrite(roundMoney).min(0).max(LIMITS.money);
const quantitySchema = z.number().overwrite(roundQuantity);

/** Rejects U+0000, at which SQLite's text binding would truncate the value. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[^\0]*$/);
}

export const vehicleSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.nameLength).regex(/\S/),
  make: createTextSchema(LIMITS.nameLength).nullable().default(null),
  model: createTextSchema(LIMITS.nameLength).nullable().default(null),
  year: z.int().min(MIN_YEAR).max(9999).nullable().default(null),
  plate: createTextSchema(LIMITS.plateLength).nullable().default(null),
  vin: createTextSchema(LIMITS.vinLength).nullable().default(null),
  fuelUnit: z.enum(FUEL_UNITS),
  distanceUnit: z.enum(DISTANCE_UNITS),
  startOdometer: distanceSchema,
  archived: z.boolean(),
  createdAt: timestampSchema,
});

export const odometerEntrySchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  date: dateSchema,
  odometer: distanceSchema,
  createdAt: timestampSchema,
});

export const fuelEntrySchema = odometerEntrySchema.extend({
  volume: quantitySchema.positive().max(LIMITS.volume),
  pricePerUnit: quantitySchema.min(0).max(LIMITS.money).nullable().default(null),
  totalCost: moneySchema,
  /** The amount that the form derived from the other two. It follows them when they are edited. */
  calculatedAmount: z.enum(FUEL_AMOUNT_NAMES).nullable().default(null),
  fullTank: z.boolean(),
  missedPrevious: z.boolean(),
  note: createTextSchema(LIMITS.notesLength).nullable().default(null),
});

export const serviceEntrySchema = odometerEntrySchema.extend({
  odometer: distanceSchema.nullable().default(null),
  types: z
    .array(z.enum(SERVICE_TYPES))
    .min(1)
    .overwrite((types) => [...new Set(types)]),
  title: createTextSchema(LIMITS.titleLength).min(1),
  cost: moneySchema,
  shop: createTextSchema(LIMITS.shopLength).nullable().default(null),
  notes: createTextSchema(LIMITS.notesLength).nullable().default(null),
});

export const reminderSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    title: createTextSchema(LIMITS.titleLength).min(1),
    type: z.enum(SERVICE_TYPES),
    intervalDistance: distanceSchema.positive().nullable().default(null),
    lastDoneOdometer: distanceSchema.nullable().default(null),
    intervalMonths: z.int().min(1).max(LIMITS.intervalMonths).nullable().default(null),
    lastDoneDate: dateSchema.nullable().default(null),
    linkedServiceId: idSchema.nullable().default(null),
  })
  .refine((reminder) => reminder.intervalDistance !== null || reminder.intervalMonths !== null, {
    path: ['intervalDistance'],
    error: 'intervalDistance or intervalMonths is required',
  })
  .refine((reminder) => reminder.intervalDistance === null || reminder.lastDoneOdometer !== null, {
    path: ['lastDoneOdometer'],
    error: 'lastDoneOdometer is required with intervalDistance',
  })
  .refine((reminder) => reminder.intervalMonths === null || reminder.lastDoneDate !== null, {
    path: ['lastDoneDate'],
    error: 'lastDoneDate is required with intervalMonths',
  });

/** The file name derives from `id`. No path is stored, because the documents directory can move. */
export const photoSchema = z.object({
  id: idSchema,
  ownerType: z.enum(['vehicle', 'fuel', 'service']),
  ownerId: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: timestampSchema,
});

export const settingsSchema = z.object({
  economyDisplay: z.enum(ECONOMY_DISPLAYS),
  currencySymbol: createTextSchema(LIMITS.currencySymbolLength),
  dueSoonDistance: distanceSchema,
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type OdometerEntry = z.infer<typeof odometerEntrySchema>;
export type FuelEntry = z.infer<typeof fuelEntrySchema>;
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type RecordIdentity = { id: string; createdAt: string };
export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;
/** A photo as a form holds it. Saving the form assigns the owner. */
export type PhotoAttachment = Omit<Photo, keyof PhotoOwner>;

/** Everything that belongs to vehicles. Entry lists read from the Repository are oldest first. */
export type VehicleRecords = {
  fuelEntries: FuelEntry[];
  serviceEntries: ServiceEntry[];
  odometerEntries: OdometerEntry[];
  reminders: Reminder[];
  photos: Photo[];
};

export type GarageRecords = VehicleRecords & { vehicles: Vehicle[] };
export type VehicleHistory = VehicleRecords & { vehicle: Vehicle; currentOdometer: number };

/** The aggregates behind one Garage card. */
export type VehicleSummary = {
  vehicle: Vehicle;
  currentOdometer: number;
  monthToDateCost: number;
  photoId: string | null;
  reminders: Reminder[];
};

export function createEmptyGarage(): GarageRecords {
  return {
    vehicles: [],
    fuelEntries: [],
    serviceEntries: [],
    odometerEntries: [],
    reminders: [],
    photos: [],
  };
}
