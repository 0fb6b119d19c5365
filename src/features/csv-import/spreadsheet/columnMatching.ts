import {
  COLUMN_FIELDS,
  type ColumnAnswers,
  type ColumnField,
  type ColumnIndexes,
} from './columnFields';
import { type ColumnProfile, getUnusedProfiles, isTrueForHalf } from './columnProfiles';
import { type ColumnQuestions, findColumnQuestions } from './columnQuestions';
import { HEADER_RULES, normalizeHeader } from './headerRules';
import { findPriceCorrections } from './priceColumns';
import { isServiceText } from '../formats/serviceDetails';

export type ColumnMatching = {
  profiles: ColumnProfile[];
  columns: ColumnIndexes;
  questions: ColumnQuestions;
};

const NUMBER_FIELDS: readonly ColumnField[] = [
  'odometer',
  'volume',
  'totalCost',
  'pricePerUnit',
  'serviceCost',
];

/** Returns the best of `candidates`, or undefined when number columns tie. */
function selectCandidate(
  field: ColumnField,
  candidates: readonly ColumnProfile[],
): ColumnProfile | undefined {
  // Beside "Cost", a "Total cost" that only rises is a running total.
  const perRowCandidates = candidates.filter(
    ({ contents }) => field === 'odometer' || !contents.monotonic,
  );
  const eligibleCandidates = perRowCandidates.length > 0 ? perRowCandidates : candidates;
  const bestRule = HEADER_RULES.find((rule) =>
    eligibleCandidates.some((profile) => profile.rule === rule),
  );
  const topCandidates = eligibleCandidates.filter(({ rule }) => rule === bestRule);
  // "Gallons" wins over "Gallons left".
  const shortestCandidates = topCandidates.filter(({ header }) =>
    topCandidates.every((other) => normalizeHeader(other.header).includes(normalizeHeader(header))),
  );
  if (shortestCandidates.length === 1) return shortestCandidates[0];
  return NUMBER_FIELDS.includes(field) ? undefined : topCandidates[0];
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

function isServiceLog(profiles: readonly ColumnProfile[], matches: ColumnAnswers): boolean {
  if (typeof (matches.volume ?? matches.pricePerUnit) === 'number') return false;
  return profiles
    .filter(({ index }) => [matches.title, matches.category, matches.note].includes(index))
    .some(({ cells }) => isTrueForHalf(cells, isServiceText));
}

function matchFields(profiles: readonly ColumnProfile[], answers: ColumnAnswers): ColumnAnswers {
  const matches = matchHeaders(profiles, answers);
  if (isServiceLog(profiles, matches)) {
    return matchHeaders(profiles, { volume: null, pricePerUnit: null, ...answers });
  }
  const isPriceAnswered = answers.totalCost !== undefined || answers.pricePerUnit !== undefined;
  return isPriceAnswered ? matches : { ...matches, ...findPriceCorrections(profiles, matches) };
}

/** Matches columns to fields by header and content. `answers` take precedence. */
export function matchColumns(profiles: ColumnProfile[], answers: ColumnAnswers): ColumnMatching {
  const matches = matchFields(profiles, answers);
  const columns: ColumnIndexes = {};
  for (const field of COLUMN_FIELDS) columns[field] = matches[field] ?? undefined;
  return { profiles, columns, questions: findColumnQuestions(profiles, matches) };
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
