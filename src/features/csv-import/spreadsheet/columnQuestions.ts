import { COLUMN_LABELS, type ColumnAnswers, type ColumnField } from './columnFields';
import { type ColumnProfile, getUnusedProfiles } from './columnProfiles';

/** The fields that the owner must choose a column for, each with its question. */
export type ColumnQuestions = Partial<Record<ColumnField, string>>;

/** True for numbers whose header is unknown, ambiguous or tied with another. */
function isUnresolvedNumberColumn({ contents, rule }: ColumnProfile): boolean {
  if (!rule) return contents.number;
  return rule.fields.length > 0 && (rule.content === 'number' || rule.content === 'money');
}

function findOpenFields(
  matches: ColumnAnswers,
  unresolvedProfiles: readonly ColumnProfile[],
): ColumnField[] {
  function isMatched(...fields: ColumnField[]): boolean {
    return fields.some((field) => typeof matches[field] === 'number');
  }

  const hasUnresolvedColumn = unresolvedProfiles.length > 0;
  // Without a volume, costs would become services although no column names one.
  const hasUnlabeledCosts =
    isMatched('totalCost') && !isMatched('title', 'category', 'pricePerUnit');
  const isVolumeOpen = matches.volume === undefined && (hasUnresolvedColumn || hasUnlabeledCosts);
  const hasUnusedTotal = unresolvedProfiles.some(({ rule }) => rule?.fields[0] === 'totalCost');

  const fields: ColumnField[] = ['date'];
  if (isVolumeOpen) fields.push('volume');
  if (isVolumeOpen || isMatched('volume', 'pricePerUnit')) fields.push('odometer');
  if (hasUnusedTotal || (hasUnresolvedColumn && !isMatched('pricePerUnit')))
    fields.push('totalCost');
  return fields.filter((field) => matches[field] === undefined);
}

export function findColumnQuestions(
  profiles: readonly ColumnProfile[],
  matches: ColumnAnswers,
): ColumnQuestions {
  const unresolvedProfiles = getUnusedProfiles(profiles, matches).filter(isUnresolvedNumberColumn);
  const questions: ColumnQuestions = {};
  for (const field of findOpenFields(matches, unresolvedProfiles)) {
    questions[field] = `Which column holds the ${COLUMN_LABELS[field].toLowerCase()}?`;
  }

  const priceProfile = unresolvedProfiles.find(
    ({ rule }) => rule?.fields.includes('pricePerUnit') && rule.fields.includes('totalCost'),
  );
  if (priceProfile && questions.totalCost && matches.pricePerUnit === undefined) {
    questions.totalCost = `Is “${priceProfile.header}” the total cost or the unit price?`;
    questions.pricePerUnit = questions.totalCost;
  }
  return questions;
}
