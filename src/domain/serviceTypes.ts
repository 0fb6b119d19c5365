export const MAINTENANCE_TYPES = [
  'oil',
  'tires',
  'brakes',
  'wash',
  'inspection',
  'repair',
  'other',
] as const;
export const EXPENSE_TYPES = ['insurance', 'registration', 'parking'] as const;
export const SERVICE_TYPES = [...MAINTENANCE_TYPES, ...EXPENSE_TYPES] as const;

export type ServiceType = (typeof SERVICE_TYPES)[number];

export const SERVICE_TYPE_LABELS: Record<ServiceType, string> = {
  oil: 'Oil',
  tires: 'Tires',
  brakes: 'Brakes',
  wash: 'Wash',
  inspection: 'Inspection',
  repair: 'Repair',
  other: 'Other',
  insurance: 'Insurance',
  registration: 'Registration',
  parking: 'Parking',
};

const EXPENSE_TYPE_SET: ReadonlySet<ServiceType> = new Set(EXPENSE_TYPES);

/** An entry with only expense types counts as "Other costs" and not as a service. */
export function isExpenseOnly(types: readonly ServiceType[]): boolean {
  return types.length > 0 && types.every((type) => EXPENSE_TYPE_SET.has(type));
}

const MAX_TYPES_IN_TITLE = 4;

/** Builds a default title such as "Oil, tires and brakes". Returns '' when `types` is empty. */
export function buildServiceTitle(types: readonly ServiceType[]): string {
  const labels = types.map((type, index) =>
    index === 0 ? SERVICE_TYPE_LABELS[type] : SERVICE_TYPE_LABELS[type].toLowerCase(),
  );
  if (labels.length <= 1) return labels.join('');
  if (labels.length > MAX_TYPES_IN_TITLE) {
    return `${labels.slice(0, MAX_TYPES_IN_TITLE).join(', ')} and more`;
  }
  return `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`;
}
