import type { LocalDate } from '@/src/domain/localDate';
import type { DistanceUnit } from '@/src/domain/units';

import type { DescribedFile, ImportDocument } from './recognizeFiles';
import type { ImportEnvironment } from './rowValues';
import { type SkippedRow, SourceCollector, type SourceVehicle } from './SourceCollector';
import type { SourceUnits } from '../formats/ImportFormat';
import { type DateOrder, type DateOrderCandidates, findDateOrders } from '../parsing/dateColumn';
import type { ColumnAnswers } from '../spreadsheet/columnFields';
import { type ColumnMatching, matchColumns } from '../spreadsheet/columnMatching';
import { describeSpreadsheet } from '../spreadsheet/describeSpreadsheet';

/** A document's records in file order, before units and target vehicles are applied. */
export type ImportSource = {
  vehicles: SourceVehicle[];
  skippedRows: SkippedRow[];
  /** Null when the file determines the date order. */
  ambiguousDates: DateOrderCandidates | null;
  /** Null unless the document is a spreadsheet. */
  columnMatching: ColumnMatching | null;
  /** The units that the headers suggest. */
  headerUnits: Partial<SourceUnits>;
};

export type SourceAnswers = {
  dateOrder?: DateOrder;
  columns?: ColumnAnswers;
  distanceUnit?: DistanceUnit;
};

/** One app wrote all tables of a file, so their date columns count as one. */
function findFileDateOrders({ tables }: DescribedFile, today: LocalDate): DateOrderCandidates {
  const values = tables.flatMap(({ table, columns }) => table.getValues(columns.date));
  return findDateOrders(values, today, tables[0]?.datePattern);
}

function readFiles(
  files: readonly DescribedFile[],
  answers: SourceAnswers,
  environment: ImportEnvironment,
): ImportSource {
  const collector = new SourceCollector(environment);
  let ambiguousDates: DateOrderCandidates | null = null;
  for (const file of files) {
    const candidates = findFileDateOrders(file, environment.today);
    if (candidates.orders.length > 1) ambiguousDates ??= candidates;
    // Until the owner answers, the first candidate gives provisional counts.
    const [firstOrder = 'dmy'] = candidates.orders;
    collector.readFile(
      file,
      candidates.orders.find((order) => order === answers.dateOrder) ?? firstOrder,
    );
  }
  const { vehicles, skippedRows } = collector;
  return {
    vehicles: [...vehicles.values()],
    skippedRows,
    ambiguousDates,
    columnMatching: null,
    headerUnits: files[0]?.headerUnits ?? {},
  };
}

export function readSource(
  document: ImportDocument,
  answers: SourceAnswers,
  environment: ImportEnvironment,
): ImportSource {
  if (document.kind === 'export') return readFiles(document.files, answers, environment);

  const columnMatching = matchColumns(document.profiles, answers.columns ?? {});
  const description = describeSpreadsheet(document.table, columnMatching, answers.distanceUnit);
  return { ...readFiles([{ name: '', ...description }], answers, environment), columnMatching };
}
