import type { ColumnProfile } from './columnProfiles';
import {
  COLUMN_FIELDS,
  COLUMN_LABELS,
  type ColumnField,
  type ColumnIndexes,
  HEADER_RULES,
  normalizeHeader,
} from './headerRules';

/** The owner's choices: a column index, or null for "not in this file". */
export type ColumnAnswers = Partial<Record<ColumnField, number | null>>;

export type ColumnMatching = {
  profiles: ColumnProfile[];
  columns: ColumnIndexes;
  /** The fields that the owner must choose a column for, each with its question. */
  questions: Partial<Record<ColumnField, string>>;
};

const NUMBER_FIELDS: readonly ColumnField[] = [
  'odometer',
  'volume',
  'totalCost',
  'pricePerUnit',
  'serviceCost',
];

function getUnusedProfiles(
  profiles: readonly ColumnProfile[],
  matches: ColumnAnswers,
): ColumnProfile[] {
  const usedIndexes = Object.values(matches);
  return profiles.filter(({ index }) => !usedIndexes.includes(index));
}

/** Returns the best of `candidates`, or undefined when number columns tie. */
function selectCandidate(
  field: ColumnField,
  candidates: readonly ColumnProfile[],
): ColumnProfile | undefined {
  // Beside "Cost", a "Total cost" that only rises is a running total.
  const perRowCandidates = candidates.filter(
    ({ isMonotonic }) => field === 'odometer' || !isMonotonic,
  );
  const remaining = perRowCandidates.length > 0 ? perRowCandidates : candidates;
  const bestRule = HEADER_RULES.find((rule) => remaining.some((profile) => profile.rule === rule));
  const finalists = remaining.filter(({ rule }) => rule === bestRule);
  // "Gallons" wins over "Gallons left".
  const plainest = finalists.filter(({ header }) =>
    finalists.every((other) => normalizeHeader(other.header).includes(normalizeHeader(header))),
  );
  if (plainest.length === 1) return plainest[0];
  return NUMBER_FIELDS.includes(field) ? undefined : finalists[0];
}

function matchHeaders(profiles: readonly ColumnProfile[], answers: ColumnAnswers): ColumnAnswers {
  const matches = { ...answers };
  const tiedFields = new Set<ColumnField>();
  for (const field of COLUMN_FIELDS.filter((name) => answers[name] === undefined)) {
    const candidates = getUnusedProfiles(profiles, matches).filter(
      ({ rule }) => rule?.fields.length === 1 && rule.fields[0] === field,
    );
    matches[field] = selectCandidate(field, candidates)?.index;
    if (candidates.length > 0 && matches[field] === undefined) tiedFields.add(field);
  }

  // An ambiguous header is settled when other columns have taken all but one of its fields.
  const unusedProfiles = getUnusedProfiles(profiles, matches);
  for (const rule of HEADER_RULES.filter(({ fields }) => fields.length > 1).reverse()) {
    const [field, ...otherFields] = rule.fields.filter(
      (name) => matches[name] === undefined && !tiedFields.has(name),
    );
    if (!field || otherFields.length > 0) continue;
    const candidates = unusedProfiles.filter((profile) => profile.rule === rule);
    matches[field] = selectCandidate(field, candidates)?.index;
  }

  // In a table without fuel, the total includes a "Service cost" beside it.
  if (typeof matches.volume !== 'number' && typeof matches.totalCost === 'number') {
    matches.serviceCost = answers.serviceCost;
  }
  matches.date ??= getUnusedProfiles(profiles, matches).find(
    ({ contents }) => contents.date,
  )?.index;
  return matches;
}

function findQuestions(
  profiles: readonly ColumnProfile[],
  matches: ColumnAnswers,
): ColumnMatching['questions'] {
  const questions: ColumnMatching['questions'] = {};
  function addQuestion(field: ColumnField): void {
    if (matches[field] !== undefined) return;
    questions[field] = `Which column holds the ${COLUMN_LABELS[field].toLowerCase()}?`;
  }

  const unusedNumberProfiles = getUnusedProfiles(profiles, matches).filter(
    ({ contents, rule }) =>
      contents.number && (!rule || (rule.content === 'number' && rule.fields.length > 0)),
  );
  addQuestion('date');
  // Without a volume, costs would become services although no column names one.
  const hasUnexplainedCosts =
    typeof matches.totalCost === 'number' &&
    typeof (matches.title ?? matches.category ?? matches.pricePerUnit) !== 'number';
  if (unusedNumberProfiles.length > 0 || hasUnexplainedCosts) addQuestion('volume');
  const mayHaveFuel =
    questions.volume !== undefined || typeof (matches.volume ?? matches.pricePerUnit) === 'number';
  if (mayHaveFuel) addQuestion('odometer');

  const hasCost = matches.totalCost !== undefined || typeof matches.pricePerUnit === 'number';
  const hasTiedTotals = unusedNumberProfiles.some(({ rule }) => rule?.fields[0] === 'totalCost');
  if (hasTiedTotals || (!hasCost && unusedNumberProfiles.length > 0)) addQuestion('totalCost');
  const priceProfile = unusedNumberProfiles.find(
    ({ rule }) => rule?.fields.includes('pricePerUnit') && rule.fields.includes('totalCost'),
  );
  if (!hasCost && priceProfile) {
    questions.totalCost = `Is “${priceProfile.header}” the total cost or the unit price?`;
    questions.pricePerUnit = questions.totalCost;
  }
  return questions;
}

/** Matches columns to fields by header and content. `answers` take precedence. */
export function matchColumns(profiles: ColumnProfile[], answers: ColumnAnswers): ColumnMatching {
  const matches = matchHeaders(profiles, answers);
  const columns: ColumnIndexes = {};
  for (const field of COLUMN_FIELDS) columns[field] = matches[field] ?? undefined;
  return { profiles, columns, questions: findQuestions(profiles, matches) };
}

/** Records one choice. A field that the owner gave the same column earlier is matched anew. */
export function assignColumn(
  answers: ColumnAnswers,
  field: ColumnField,
  columnIndex: number | null,
): ColumnAnswers {
  const otherAnswers = Object.entries(answers).filter(
    ([, index]) => index === null || index !== columnIndex,
  );
  return { ...Object.fromEntries(otherAnswers), [field]: columnIndex };
}
