import type { ImportPlan } from './planImport';
import type { ImportSource, SourceAnswers } from './readSource';
import type { DateOrder } from '../parsing/dateColumn';

/** The unanswered questions, in the owner's words. An import must not start while there is one. */
export type OpenQuestions = Partial<
  Record<'columns' | 'dateOrder' | 'distanceUnit' | 'fuelUnit', string>
>;

const FIRST_PART_NAMES: Record<DateOrder, string> = {
  dmy: 'the day',
  mdy: 'the month',
  ymd: 'the year',
};

export function findOpenQuestions(
  source: ImportSource,
  plan: ImportPlan,
  answers: SourceAnswers,
): OpenQuestions {
  const { columnMatching, ambiguousDates } = source;
  const columnQuestions = new Set(Object.values(columnMatching?.questions ?? {}));
  if (columnQuestions.size > 0) return { columns: [...columnQuestions].join(' ') };

  const questions: OpenQuestions = {};
  if (ambiguousDates && !ambiguousDates.orders.some((order) => order === answers.dateOrder)) {
    const parts = ambiguousDates.orders.map((order) => FIRST_PART_NAMES[order]);
    questions.dateOrder = `Does the date ${ambiguousDates.example} start with ${parts.join(' or ')}?`;
  }
  if (plan.openUnits.distanceUnit === null) {
    questions.distanceUnit = 'Which unit are the distances in?';
  }
  if (plan.openUnits.fuelUnit === null) questions.fuelUnit = 'Which unit is the fuel in?';
  return questions;
}

/** Returns why the file gives nothing to import, or null. Duplicates count as readable. */
export function findEmptyPlanMessage({ vehicles, skippedRows }: ImportPlan): string | null {
  const isReadable = vehicles.some(
    ({ source, records, duplicateCount }) =>
      records.length + duplicateCount > 0 || source.records.length === 0,
  );
  if (isReadable) return null;
  const [firstRow] = skippedRows;
  if (!firstRow) return 'The file has headers but no records.';
  return `No row can be imported. Line ${firstRow.row.lineNumber}: ${firstRow.reason}`;
}
