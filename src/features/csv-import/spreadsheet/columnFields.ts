/** What a spreadsheet column can be matched to, as the screen names it. */
export const COLUMN_LABELS = {
  date: 'Date',
  odometer: 'Odometer',
  volume: 'Volume',
  totalCost: 'Total cost',
  pricePerUnit: 'Unit price',
  fullTank: 'Full tank',
  partialTank: 'Partial tank',
  missedPrevious: 'Missed fill-up',
  title: 'Service',
  serviceCost: 'Service cost',
  category: 'Category',
  shop: 'Station or shop',
  note: 'Notes',
  vehicleName: 'Vehicle',
  distanceUnit: 'Distance unit',
  fuelUnit: 'Fuel unit',
};

export type ColumnField = keyof typeof COLUMN_LABELS;
export const COLUMN_FIELDS = Object.keys(COLUMN_LABELS) as ColumnField[];
export type ColumnIndexes = Partial<Record<ColumnField, number>>;
/** A column index, or null for "not in this file". An absent field is undecided. */
export type ColumnAnswers = Partial<Record<ColumnField, number | null>>;
