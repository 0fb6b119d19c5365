import type { VehicleProfile } from '../VehicleProfile';

/** An archived car in kilometres and litres, whose history ended years ago. */
export const OLD_WAGON: VehicleProfile = {
  vehicle: {
    id: 'sample-wagon',
    name: 'Old wagon',
    make: 'Volvo',
    model: 'V50',
    year: 2008,
    plate: 'KLM 482',
    vin: null,
    fuelUnit: 'L',
    distanceUnit: 'km',
    archived: true,
  },
  startAgeDays: 3300,
  endAgeDays: 1100,
  endOdometer: 214_380,
  dailyDistance: 38,
  fuel: {
    intervalDays: 14,
    economy: 13.2,
    seasonalAmplitude: 0.06,
    stations: [
      { name: 'Station du Marché', pricePerUnit: 1.62 },
      { name: 'Ring Road', pricePerUnit: 1.58 },
    ],
    partialIndexes: [12, 60],
    missedIndexes: [40],
  },
  odometerReadingAgeDays: [],
  services: [
    {
      key: 'annual',
      types: ['oil', 'inspection'],
      title: 'Annual service',
      cost: 265,
      ageDays: 1180,
      intervalDays: 365,
      shop: 'Garage Lefèvre',
    },
    {
      key: 'timing-belt',
      types: ['repair'],
      title: 'Timing belt and tensioner',
      cost: 690,
      ageDays: 2010,
      shop: 'Garage Lefèvre',
    },
    {
      key: 'insurance',
      types: ['insurance'],
      title: 'Insurance',
      cost: 540,
      ageDays: 1320,
      intervalDays: 365,
    },
  ],
};
