import { getDayOfYear } from 'date-fns/getDayOfYear';

import { calculateTotalCost, roundDecimal } from '@/src/domain/decimal';
import type { FuelEntry } from '@/src/domain/entities';
import { type LocalDate, parseLocalDate } from '@/src/domain/localDate';

import { createRandomGenerator } from './createRandomGenerator';
import { createSampleEntry, getSampleEntryId } from './createSampleEntry';
import type { FuelProfile, VehicleProfile } from './VehicleProfile';

const WARMEST_DAY_OF_YEAR = 200;
const PARTIAL_FILL_RATIO = 0.6;

/** Returns the age of each fill-up, oldest first. */
function generateFillUpAges(profile: VehicleProfile, getRandom: () => number): number[] {
  const ages: number[] = [];
  let ageDays = profile.endAgeDays;
  while (ageDays <= profile.startAgeDays) {
    ages.unshift(ageDays);
    ageDays += Math.round(profile.fuel.intervalDays * (0.85 + 0.3 * getRandom()));
  }
  return ages;
}

function calculateSeasonalEconomy(fuel: FuelProfile, date: LocalDate): number {
  const yearFraction = (getDayOfYear(parseLocalDate(date)) - WARMEST_DAY_OF_YEAR) / 365;
  return fuel.economy * (1 + fuel.seasonalAmplitude * Math.cos(2 * Math.PI * yearFraction));
}

/** Slow inflation plus two oscillations. Returns 1 at `ageDays` 0. */
function calculatePriceFactor(ageDays: number): number {
  return 1 - ageDays / 15_000 + 0.06 * Math.sin(ageDays / 70) + 0.02 * Math.sin(ageDays / 19);
}

/** Returns the vehicle's fill-ups, oldest first. */
export function generateFuelEntries(profile: VehicleProfile, today: LocalDate): FuelEntry[] {
  const { fuel } = profile;
  const { partialIndexes = [], missedIndexes = [], unflaggedMissedIndexes = [] } = fuel;
  const getRandom = createRandomGenerator(profile.endOdometer);
  const ages = generateFillUpAges(profile, getRandom);
  const entries: FuelEntry[] = [];
  let previousOdometer: number | null = null;
  let consumedVolume = 0;

  for (const [chronologicalIndex, ageDays] of ages.entries()) {
    const index = ages.length - 1 - chronologicalIndex;
    const id = getSampleEntryId(profile, 'fuel', index);
    const entry = createSampleEntry(profile, id, ageDays, today);
    const economy = calculateSeasonalEconomy(fuel, entry.date) * (0.975 + 0.05 * getRandom());
    previousOdometer ??= entry.odometer - profile.dailyDistance * fuel.intervalDays;
    consumedVolume += (entry.odometer - previousOdometer) / economy;
    previousOdometer = entry.odometer;

    const fullTank = !partialIndexes.includes(index);
    const volume = roundDecimal(consumedVolume * (fullTank ? 1 : PARTIAL_FILL_RATIO), 2);
    consumedVolume -= volume;
    if (missedIndexes.includes(index) || unflaggedMissedIndexes.includes(index)) continue;

    const station = fuel.stations[Math.floor(getRandom() * fuel.stations.length)];
    if (!station) throw new Error(`Profile has no stations: vehicleId=${entry.vehicleId}`);
    // Pump prices end in nine tenths of a cent.
    const cents = Math.floor(station.pricePerUnit * calculatePriceFactor(ageDays) * 100);
    const pricePerUnit = (cents * 10 + 9) / 1000;
    entries.push({
      ...entry,
      volume,
      pricePerUnit,
      totalCost: calculateTotalCost(volume, pricePerUnit),
      calculatedAmount: 'totalCost',
      fullTank,
      missedPrevious: missedIndexes.includes(index + 1),
      note: station.name,
    });
  }
  return entries;
}
