import { openAsBlob, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { roundQuantity, sumMoney } from '@/src/domain/decimal';
import { createEmptyGarage } from '@/src/domain/entities';
import { convertToLocalDate } from '@/src/domain/localDate';
import { DISTANCE_UNITS, FUEL_UNITS } from '@/src/domain/units';
import { normalizeWords } from '@/src/features/csv-import/parsing/cellText';
import { DATE_ORDERS } from '@/src/features/csv-import/parsing/dateColumn';
import { type ImportPlan, planImport } from '@/src/features/csv-import/pipeline/planImport';
import {
  findEmptyPlanMessage,
  findOpenQuestions,
  type OpenQuestions,
} from '@/src/features/csv-import/pipeline/questions';
import { readCsvFiles } from '@/src/features/csv-import/pipeline/readCsvFiles';
import { readSource } from '@/src/features/csv-import/pipeline/readSource';
import {
  type ImportDocument,
  recognizeFiles,
} from '@/src/features/csv-import/pipeline/recognizeFiles';
import { summarizePlan } from '@/src/features/csv-import/pipeline/summarizePlan';
import {
  COLUMN_FIELDS,
  type ColumnAnswers,
} from '@/src/features/csv-import/spreadsheet/columnFields';
import type { ByteSource } from '@/src/lib/byteSource';
import { UserFacingError } from '@/src/lib/UserFacingError';

const ANSWER_OPTIONS: Record<keyof OpenQuestions, string> = {
  distanceUnit: '--distance-unit mi|km',
  fuelUnit: '--fuel-unit gal|L|kWh|ukGal',
  dateOrder: '--date-order dmy|mdy|ymd',
  columns: '--column FIELD=HEADER',
};
const USAGE = `Usage: npm run -s inspect-import -- FILE [${Object.values(ANSWER_OPTIONS).join('] [')}]...`;

function parseChoice<Choice extends string>(
  name: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate.toLowerCase() === value?.toLowerCase());
  if (value === undefined || choice) return choice;
  throw new UserFacingError(`Invalid ${name}: value=${value}, expected=${choices.join('|')}`);
}

function compactHeader(header: string): string {
  return normalizeWords(header).replaceAll(' ', '');
}

/** An empty HEADER means that the file has no such column. Recognised exports ignore the option. */
function parseColumnAnswers(
  assignments: readonly string[],
  document: ImportDocument,
): ColumnAnswers {
  const answers: ColumnAnswers = {};
  if (document.kind !== 'spreadsheet') return answers;
  for (const assignment of assignments) {
    const [, fieldName, header = ''] = /^(.*?)=(.*)$/s.exec(assignment) ?? [];
    const field = parseChoice('--column FIELD', fieldName, COLUMN_FIELDS);
    if (!field) throw new UserFacingError(USAGE);
    const profile =
      document.profiles.find((candidate) => candidate.header === header) ??
      document.profiles.find(
        (candidate) => compactHeader(candidate.header) === compactHeader(header),
      );
    if (header && !profile) {
      const headers = document.profiles.map((candidate) => candidate.header).join('|');
      throw new UserFacingError(`Invalid --column HEADER: value=${header}, expected=${headers}`);
    }
    answers[field] = header && profile ? profile.index : null;
  }
  return answers;
}

async function openFile(path: string): Promise<ByteSource> {
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isFile()) {
    throw new UserFacingError(`File not found: path=${absolutePath}`);
  }
  const blob = await openAsBlob(absolutePath);
  return {
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

function buildReport(document: ImportDocument, plan: ImportPlan): object {
  const { fuelEntries, serviceEntries, dateRange, vehicles } = summarizePlan(plan);
  const [firstVehicle] = vehicles;
  return {
    format: document.format.id,
    fuelEntryCount: fuelEntries.length,
    serviceEntryCount: serviceEntries.length,
    skippedRowCount: plan.skippedRows.length,
    totalVolume: roundQuantity(fuelEntries.reduce((sum, { volume }) => sum + volume, 0)),
    totalFuelCost: sumMoney(fuelEntries.map(({ totalCost }) => totalCost)),
    totalServiceCost: sumMoney(serviceEntries.map(({ cost }) => cost)),
    firstDate: dateRange?.startDate ?? null,
    lastDate: dateRange?.endDate ?? null,
    economyValues: (firstVehicle?.records ?? [])
      .filter(({ kind }) => kind === 'fuel')
      .map(({ entry }) => firstVehicle?.intervalsByEntryId.get(entry.id)?.economy ?? null),
    averageEconomy: firstVehicle?.averageEconomy ?? null,
  };
}

async function inspectImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'distance-unit': { type: 'string' },
      'fuel-unit': { type: 'string' },
      'date-order': { type: 'string' },
      column: { type: 'string', multiple: true },
    },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new UserFacingError(USAGE);

  const document = recognizeFiles(await readCsvFiles(await openFile(path)));
  const answers = {
    distanceUnit: parseChoice('--distance-unit', values['distance-unit'], DISTANCE_UNITS),
    fuelUnit: parseChoice('--fuel-unit', values['fuel-unit'], [...FUEL_UNITS, 'ukGal']),
    dateOrder: parseChoice('--date-order', values['date-order'], DATE_ORDERS),
    columns: parseColumnAnswers(values.column ?? [], document),
  };
  const environment = { today: convertToLocalDate(new Date()), groupingSeparator: ',' };
  const source = readSource(document, answers, environment);
  const plan = planImport(source, answers, createEmptyGarage());

  const questionLines = Object.entries(findOpenQuestions(source, plan, answers)).map(
    ([name, question]) => `${question} (${ANSWER_OPTIONS[name as keyof OpenQuestions]})`,
  );
  const message = questionLines.join('\n') || findEmptyPlanMessage(plan);
  if (message) throw new UserFacingError(message);

  for (const { fileName, row, reason } of plan.skippedRows) {
    console.error(`${fileName || path}:${row.lineNumber}: ${reason}`);
  }
  console.log(JSON.stringify(buildReport(document, plan), null, 2));
}

/** The message replaces the report. A terminal still shows it when the report is redirected. */
function printMessage(message: string): void {
  console.log(message);
  if (!process.stdout.isTTY) console.error(message);
}

inspectImport().catch((error: NodeJS.ErrnoException) => {
  if (error.code?.startsWith('ERR_PARSE_ARGS')) console.error(`${error.message}\n${USAGE}`);
  else if (error instanceof UserFacingError) printMessage(error.message);
  else console.error(error);
  process.exitCode = 1;
});
