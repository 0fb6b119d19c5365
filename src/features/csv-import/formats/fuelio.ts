import type { ServiceType } from '@/src/domain/serviceTypes';
import type { DistanceUnit } from '@/src/domain/units';

import {
  describeSkippedRow,
  describeSkippedTable,
  type ImportFormat,
  type RowDetails,
  SKIP_REASONS,
  type TableDescription,
  type VehicleDetails,
} from './ImportFormat';
import { describeService } from './serviceDetails';
import { joinTexts } from '../parsing/cellText';
import type { CsvRow } from '../parsing/csvRows';
import { type CsvSection, splitSections } from '../parsing/csvSections';
import { CsvTable, findTable } from '../parsing/CsvTable';
import { isFullTank, isMarked } from '../parsing/flags';
import { hasNonZeroDigit } from '../parsing/numberColumn';
import { detectDistanceUnit, detectFuelUnit, type SourceFuelUnit } from '../parsing/unitNames';

const DISTANCE_UNITS_BY_CODE: Record<number, DistanceUnit> = { 0: 'km', 1: 'mi' };
const FUEL_UNITS_BY_CODE: Record<number, SourceFuelUnit> = {
  0: 'L',
  1: 'gal',
  2: 'ukGal',
  4: 'kg',
};
const ELECTRIC_TANK_TYPE = '600';
/** The built-in categories keep their ids in every language. */
const SERVICE_TYPES_BY_CATEGORY_ID: Record<number, ServiceType> = {
  4: 'registration',
  5: 'parking',
  6: 'wash',
  7: 'parking',
  31: 'insurance',
};

/** Returns a cell of the Vehicle section by its column key. */
type SettingGetter = (key: string) => string;
type Tank = { tankNumber: number; fuelUnit: SourceFuelUnit | null };

/** The header is "Fuel (litres)" for a liquid, and only the unit, such as "kg", for other fuels. */
function findVolumeColumn(log: CsvTable): number | undefined {
  return log.findColumn('fuel', ...log.columnKeys.filter(detectFuelUnit));
}

function getTankNumber(log: CsvTable, row: CsvRow): number {
  return parseInt(log.getText(row, 'tanknumber'), 10) || 1;
}

/** Returns the first tank that has fill-ups in a unit that Brimlog holds. */
function selectTank(log: CsvTable, getSetting: SettingGetter): Tank {
  function getTankUnit(typeKey: string, unitKey: string): SourceFuelUnit | null {
    if (getSetting(typeKey) === ELECTRIC_TANK_TYPE) return 'kWh';
    return FUEL_UNITS_BY_CODE[parseInt(getSetting(unitKey), 10)] ?? null;
  }

  const headerUnit = detectFuelUnit(log.getHeader(findVolumeColumn(log)));
  const firstTank = {
    tankNumber: 1,
    fuelUnit: getTankUnit('tank1type', 'fuelunit') ?? headerUnit,
  };
  const secondTank = { tankNumber: 2, fuelUnit: getTankUnit('tank2type', 'fuelunittank2') };
  const importableTank = [firstTank, secondTank].find(
    ({ tankNumber, fuelUnit }) =>
      fuelUnit !== 'kg' && log.rows.some((row) => getTankNumber(log, row) === tankNumber),
  );
  return importableTank ?? firstTank;
}

function describeLog(log: CsvTable, tank: Tank): TableDescription {
  return {
    table: log,
    columns: {
      date: log.findColumn('data', 'date'),
      odometer: log.findColumn('odo'),
      volume: findVolumeColumn(log),
      pricePerUnit: log.findColumn('volumeprice'),
      totalCost: log.findColumn('price'),
    },
    describeRow(row): RowDetails {
      if (getTankNumber(log, row) !== tank.tankNumber) {
        return describeSkippedRow(SKIP_REASONS.secondTank);
      }
      return {
        kind: 'fuel',
        fullTank: isFullTank(log.getText(row, 'full')),
        missedPrevious: isMarked(log.getText(row, 'missed')),
        note: joinTexts([log.getText(row, 'city'), log.getText(row, 'notes')]),
      };
    },
  };
}

function describeCosts(costs: CsvTable, categories: CsvTable): TableDescription {
  const categoryNames = new Map(
    categories.rows.map((row) => [
      categories.getText(row, 'costtypeid'),
      categories.getText(row, 'name'),
    ]),
  );
  return {
    table: costs,
    columns: {
      date: costs.findColumn('date', 'data'),
      odometer: costs.findColumn('odo'),
      totalCost: costs.findColumn('cost'),
    },
    describeRow(row): RowDetails {
      if (isMarked(costs.getText(row, 'isincome'))) return describeSkippedRow(SKIP_REASONS.income);
      if (isMarked(costs.getText(row, 'istemplate'))) {
        return describeSkippedRow(SKIP_REASONS.template);
      }
      if (!hasNonZeroDigit(costs.getText(row, 'odo') + costs.getText(row, 'cost'))) {
        return describeSkippedRow(SKIP_REASONS.reminder);
      }
      const categoryId = costs.getText(row, 'costtypeid');
      return describeService({
        title: costs.getText(row, 'costtitle'),
        category: categoryNames.get(categoryId),
        notes: costs.getText(row, 'notes'),
        type: SERVICE_TYPES_BY_CATEGORY_ID[Number(categoryId)],
      });
    },
  };
}

function describeVehicleSections(sections: readonly CsvSection[]): TableDescription[] {
  function getTable(sectionKey: string): CsvTable {
    return sections.find(({ key }) => key === sectionKey)?.table ?? new CsvTable([], []);
  }

  const settings = getTable('vehicle');
  const getSetting: SettingGetter = (key) => settings.getText(settings.rows[0], key);
  const log = getTable('log');
  const tank = selectTank(log, getSetting);
  const vehicle: VehicleDetails = {
    name: getSetting('name'),
    make: getSetting('make'),
    model: getSetting('model'),
    year: Number(getSetting('year')),
    plate: getSetting('plate'),
    vin: getSetting('vin'),
    distanceUnit:
      DISTANCE_UNITS_BY_CODE[parseInt(getSetting('distunit'), 10)] ??
      detectDistanceUnit(log.getHeader(log.findColumn('odo'))),
    fuelUnit: tank.fuelUnit,
  };
  return [
    describeLog(log, tank),
    describeCosts(getTable('costs'), getTable('costcategories')),
    describeSkippedTable(getTable('triplog'), SKIP_REASONS.trip),
  ].map((description) => ({
    ...description,
    datePattern: getSetting('importcsvdateformat'),
    getVehicle: () => vehicle,
  }));
}

/** Each Vehicle section starts a group. */
function groupSectionsByVehicle(sections: readonly CsvSection[]): CsvSection[][] {
  const groups: CsvSection[][] = [];
  for (const section of sections) {
    if (section.key === 'vehicle' || groups.length === 0) groups.push([]);
    groups.at(-1)?.push(section);
  }
  return groups;
}

export const FUELIO_FORMAT: ImportFormat = {
  id: 'fuelio',
  label: 'Fuelio export',
  describeFile(rows) {
    const sections = splitSections(rows, /^##/);
    if (sections.some(({ key, table }) => /^(log|costs)$/.test(key) && table.hasColumns('odo'))) {
      return { tables: groupSectionsByVehicle(sections).flatMap(describeVehicleSections) };
    }
    const log = findTable(rows, ['data', 'odo', 'fuel', 'full'], ['odo', 'volumeprice']);
    return log && { tables: describeVehicleSections([{ title: '', key: 'log', table: log }]) };
  },
};
