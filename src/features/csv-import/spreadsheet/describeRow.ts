import type { ColumnField, ColumnIndexes } from './columnFields';
import { describeSkippedRow, type RowDetails, SKIP_REASONS } from '../formats/ImportFormat';
import { describeService, isServiceText } from '../formats/serviceDetails';
import { joinTexts, normalizeWords } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { isFullTank, isMarked } from '../parsing/flags';
import { hasNonZeroDigit } from '../parsing/numberColumn';

type TextGetter = (field: ColumnField) => string;

const FUEL_CATEGORY_PATTERN =
  /^((re)?fuel(l?ing)?( ?up)?|gas|gasolin[ae]|petrol|diesel|fill ?up|charg(e|ing)|regular|premium|unleaded|super|e\d+|\d+|tanken|benzina?|essence|carburante?|combusti(ble|vel)|abastecimento)$/;

function describeFuelRow(getText: TextGetter): RowDetails {
  // In a "Partial" column, "yes" means partial and so does the word itself.
  const isPartial = isMarked(getText('partialTank')) && !/^full/i.test(getText('partialTank'));
  return {
    kind: 'fuel',
    fullTank:
      isFullTank(getText('fullTank')) && !isPartial && !/^partial/i.test(getText('category')),
    missedPrevious: isMarked(getText('missedPrevious')),
    note: joinTexts([getText('shop'), getText('title'), getText('note')]),
  };
}

export function describeServiceRow(getText: TextGetter): RowDetails {
  return describeService({
    title: getText('title'),
    category: getText('category'),
    shop: getText('shop'),
    notes: getText('note'),
  });
}

/** Describes a row that has no amount of fuel, no title and no category. */
function describeUnlabeledRow(getText: TextGetter, columns: ColumnIndexes): RowDetails {
  // The pipeline reports what such a fill-up lacks, and keeps it out of the economy.
  if (!/^[-0.,]*$/.test(getText('volume'))) return describeFuelRow(getText);
  if (isServiceText(getText('note'))) {
    return describeService({ title: getText('note'), shop: getText('shop') });
  }
  if ((columns.volume ?? columns.pricePerUnit) === undefined) {
    return columns.totalCost === undefined ? { kind: 'odometer' } : describeServiceRow(getText);
  }
  return hasNonZeroDigit(getText('totalCost'))
    ? describeFuelRow(getText)
    : describeSkippedRow('The row has no volume or cost.');
}

/** The amount can also be a quantity of oil or tires, which the category shows. */
function describeRowWithAmount(getText: TextGetter): RowDetails {
  const category = normalizeWords(getText('category'));
  if (/^ad ?blue$/.test(category)) return describeSkippedRow(SKIP_REASONS.secondTank);
  const isService = category !== '' && isServiceText(category);
  return isService ? describeServiceRow(getText) : describeFuelRow(getText);
}

export function describeRow(row: CsvRow, columns: ColumnIndexes): RowDetails {
  const getText: TextGetter = (field) => getCell(row, columns[field]);
  if (hasNonZeroDigit(getText('volume') + getText('pricePerUnit'))) {
    return describeRowWithAmount(getText);
  }

  const label = normalizeWords(getText('category') || getText('title'));
  if (label === '') return describeUnlabeledRow(getText, columns);
  if (FUEL_CATEGORY_PATTERN.test(label)) return describeFuelRow(getText);
  if (/^(purchase|bought|sale|sold)$/.test(label)) return describeSkippedRow(SKIP_REASONS.purchase);
  if (/^(income|refund)$/.test(label)) return describeSkippedRow(SKIP_REASONS.income);
  return label === 'trip' ? describeSkippedRow(SKIP_REASONS.trip) : describeServiceRow(getText);
}
