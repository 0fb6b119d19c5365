import type { VehicleProfile } from '../VehicleProfile';

/** An electric car, measured in kWh. */
export const CITY_EV: VehicleProfile = {
  vehicle: {
    id: 'sample-ev',
    name: 'City EV',
    make: 'Chevrolet',
    model: 'Bolt',
    year: 2023,
    plate: 'EV 5120',
    vin: null,
    fuelUnit: 'kWh',
    distanceUnit: 'mi',
    archived: false,
  },
  startAgeDays: 620,
  endAgeDays: 2,
  endOdometer: 21_460,
  dailyDistance: 22,
  fuel: {
    intervalDays: 6,
    economy: 3.8,
    seasonalAmplitude: 0.14,
    stations: [
      { name: 'Home', pricePerUnit: 0.15 },
      { name: 'Office garage', pricePerUnit: 0.18 },
    ],
    partialIndexes: [4, 19, 41],
  },
  odometerReadingAgeDays: [],
  services: [
    {
      key: 'rotation',
      types: ['tires'],
      title: 'Tire rotation',
      cost: 35,
      ageDays: 96,
      intervalDays: 330,
      shop: 'Treadwell Tire',
      reminder: { title: 'Tire rotation', intervalDistance: 7500 },
    },
    { key: 'wash', types: ['wash'], title: 'Wash', cost: 14, ageDays: 17, intervalDays: 120 },
    {
      key: 'registration',
      types: ['registration'],
      title: 'Registration and EV fee',
      cost: 196,
      ageDays: 240,
      intervalDays: 365,
    },
    {
      key: 'parking',
      types: ['parking'],
      title: 'Resident permit',
      cost: 45,
      ageDays: 55,
      intervalDays: 182,
    },
  ],
};
