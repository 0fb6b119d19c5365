import type { ColumnField } from './columnFields';
import { normalizeWords } from '../parsing/cellText';
import type { CsvTable } from '../parsing/CsvTable';

/** What a column's values look like. `reading` stands for an odometer's. */
export type ColumnContent =
  | 'date'
  | 'serialDate'
  | 'number'
  | 'monotonic'
  | 'reading'
  | 'trip'
  | 'rowNumber'
  | 'itemCount'
  | 'fuelGrade'
  | 'money'
  | 'flag'
  | 'name'
  | 'text';

export type HeaderRule = {
  /** Several fields mean that the header is ambiguous, and none that the column is not imported. */
  fields: ColumnField[];
  content: ColumnContent;
  pattern: RegExp;
};

function createRule(
  fields: ColumnField[],
  content: ColumnContent,
  ...patterns: string[]
): HeaderRule {
  return { fields, content, pattern: new RegExp(patterns.join('|')) };
}

export const CURRENCY_SIGN_PATTERN = /[$€£₹¥]/;

const DATE =
  'date|datum|\\bdat[ao]\\b|fecha|tarih|tanggal|paiva|pvm|^(day|dia|tag)$|дата|日付|日期|날짜';
const ODOMETER =
  '\\bh?odo|odomet|tacho|(km|meter|teller|zahler) ?stand|compteur|licznik|przebieg|matarstall|mittari|одометр';
const FUEL = 'fuel|\\bgas\\b|petrol|diesel|gasolin|benzin|sprit|\\bfill';
const FUEL_UNIT =
  '\\b(gal(lon|on)?e?s?|lit(er|re|ro)s?|litr([aiuy]|at|ow)?|ltr?s?|l|kwh)\\b|gallons|lit(er|re)s|л[иі]тр|(^| )л$';
const QUANTITY = 'quanti|\\bqty|\\bqtd|menge|cantidad|ilosc|mnozstvi|количество';
const PRICE =
  'price|preis|prix|precio|preco|prezzo|prijs|\\bpris|\\bpret\\b|cena|hinta|fiyat|harga|ц[еі]на';
const COST =
  'cost|kost|custo|\\bcout|koszt|spen[dt]|paid|betrag|bedrag|import[eo]|montant|valor|spesa|kwota|belo[bp]|wartosc|osszeg|castka|tutar|стоимость|сумма|金額|金额|금액';
const CURRENCY = `${CURRENCY_SIGN_PATTERN.source}|\\b(eur|euros?|usd|dollars?|gbp|pounds|chf|cad|aud|inr|rs|pln|czk|kc|kr|sek|nok|dkk)\\b|руб`;
const AMOUNT = 'amount|\\bamt';
const TOTAL = 'total|totaal|gesamt|summe|\\bsum(ma)?\\b|celkem|razem|итого';

/** A column takes the first rule that fits its header and values. Earlier rules outrank later. */
export const HEADER_RULES: HeaderRule[] = [
  createRule(['date'], 'date', DATE),
  createRule(['missedPrevious'], 'flag', '\\bmiss|missed|vergessen|^reset'),
  createRule(['partialTank'], 'flag', '^(?!.*(full|voll)).*(par[tcz]i[ae]l|\\bteil)'),
  createRule(
    ['fullTank'],
    'flag',
    'full|fill|^tank$|tankart|\\bvol(l|ge|$)|plein|pieno|lleno|cheio|complet|peln|\\bpln|полн|満タン',
  ),
  createRule(
    ['vehicleName'],
    'text',
    '^(vehicle|car|truck|van|(motor)?bike|motorcycle|auto|fahrzeug|vehicul[oe]|veic[uo]lo|voiture|voertuig|coche|carro|pojazd|автомобиль)( ?(name|id|no|number|model|reg\\w*))?$',
  ),
  createRule(['vehicleName'], 'text', '^(licen[cs]e )?plate$|^(placa|kennzeichen|kenteken|targa)$'),
  createRule(['vehicleName'], 'name', '^(model|reg|rego|registration)( (no|number))?$'),
  // Derived figures and other numbers that are not imported.
  createRule(
    [],
    'number',
    'mpg|kmpl|100 ?(km|км)|(km|mi|miles?) ?(/|per|por) ?(l|g|kwh)|(/|per|pro|por|par) ?(km|mi|day)',
    'econom|efficien|verbrauch|verbruik|consum(o|ption)|consommation|spalanie|spotreba|расход',
    'average|\\bavg|\\bmedia|cumul|running|to date|since|\\bprev|\\blast|start|begin|initial|\\bnext|\\bdue\\b|diff|delta',
    'trip|\\bdays?\\b|year|month|week|time|octane|\\btemp|speed|percent|%|latitude|longitude|discount|saving',
    '\\bid$|#$|^(no|nr|n|index)$|number|invoice|\\bzip',
  ),
  createRule(['date'], 'serialDate', DATE),
  createRule(
    ['pricePerUnit'],
    'number',
    `(${PRICE}|${COST}).*(${FUEL_UNIT})|(${FUEL_UNIT}) ?(${PRICE}|${COST})|lit(er|re|ra)(${PRICE}|pris)`,
    '(/|per) ?(l\\b|lt|lit|g\\b|gal|kwh|unit|л)|unit ?(price|cost)|unitari|unitaire|einzelpreis',
    '\\b[pc]p[lg]\\b|\\brate$|単価|单价|단가',
  ),
  createRule([], 'trip', ODOMETER),
  createRule(['odometer'], 'number', ODOMETER),
  createRule(
    ['odometer'],
    'reading',
    'mile?age|miles|\\bmi\\b|kms?\\b|(k|qu|ch)ilomet|reading|distan|проб[еі]г|км|距離|里程|거리',
  ),
  // The same words over smaller values name the trip.
  createRule([], 'number', 'mile?age|miles|kms?\\b|(k|qu|ch)ilomet|distan|driven|strecke|afstand'),
  createRule(['serviceCost'], 'number', 'servic|maintenance|repair|wartung|reparatur'),
  createRule(['volume'], 'number', FUEL_UNIT),
  createRule([], 'itemCount', QUANTITY),
  createRule(
    ['volume'],
    'number',
    QUANTITY,
    'volum|\\bvol\\b|objem|getankt|объем|給油量|加油量|주유량',
  ),
  createRule(
    ['totalCost'],
    'number',
    `(${TOTAL}).*(${PRICE}|${COST}|${CURRENCY}|amount)|(${PRICE}|${COST}).*(${TOTAL})|^(${TOTAL})e?$`,
  ),
  createRule(['totalCost'], 'number', COST),
  createRule(['pricePerUnit', 'totalCost'], 'number', PRICE),
  createRule(['totalCost'], 'number', CURRENCY),
  createRule(['totalCost'], 'money', AMOUNT),
  createRule(['pricePerUnit', 'totalCost'], 'money', FUEL),
  createRule([], 'fuelGrade', FUEL),
  createRule([], 'rowNumber', FUEL),
  createRule(['volume'], 'number', FUEL),
  createRule(['volume', 'totalCost'], 'number', AMOUNT),
  createRule(['distanceUnit'], 'text', '(distance|odometer) ?units?$'),
  createRule(['fuelUnit'], 'text', '^(volume|fuel|fill|quantity)? ?units?$'),
  createRule(
    ['note'],
    'text',
    '\\bnot(e|a|iz|it|lar)|comment|coment|remar[kq]|memo|[bn]e?merkung|kommentar|opmerking|observa|uwagi|poznamk|opomb|anteckn|megjegyz|catatan|примеч|примітк|заметк|коммент|備考|メモ|备注|메모',
  ),
  createRule(
    ['shop'],
    'text',
    'station|shop|vendor|garage|mechanic|dealer|provider|(done|performed) by|tankstelle|werkstatt|\\bposto|gasolinera|estacion|taller|oficina|distributore|stazione|stacja|stanice|азс',
  ),
  createRule(['shop'], 'text', 'brand|location|place|where|\\bort\\b|\\blieu|lugar|\\blocal'),
  createRule([], 'text', '(fuel|gas|payment) ?type|combust'),
  createRule(
    ['category'],
    'text',
    '[ck]ategor|\\btype?\\b|\\btipo\\b|\\bart\\b|kostenart|\\bkind\\b|категория',
  ),
  createRule(
    ['title'],
    'text',
    'tit(le|el|ulo|re|olo)|descri|beschreibung|omschrijving|\\b[p]?opis|servi[cz]|maintenance|repair|\\bwork|\\bitem|\\btask|\\bjob|details|wartung|concepto|описание|заголовок',
  ),
];

/** Bounds the backtracking of the patterns above. */
const MAX_HEADER_LENGTH = 80;

/** Returns the form of `header` that the rules' patterns match. */
export function normalizeHeader(header: string): string {
  // Splits "tripKm" but not "kWh".
  return normalizeWords(header.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).slice(0, MAX_HEADER_LENGTH);
}

/** True when `header` names something that can be imported. */
export function isKnownHeader(header: string): boolean {
  const words = normalizeHeader(header);
  return HEADER_RULES.some(({ fields, pattern }) => fields.length > 0 && pattern.test(words));
}

/** Returns the first column from `startIndex` on whose header names `field`, ignoring its values. */
export function findColumnByHeader(
  table: CsvTable,
  field: ColumnField,
  startIndex = 0,
): number | undefined {
  const rules = HEADER_RULES.filter(({ fields }) => fields.includes(field));
  const columnIndex = table.headers.findIndex(
    (header, index) =>
      index >= startIndex && rules.some(({ pattern }) => pattern.test(normalizeHeader(header))),
  );
  return columnIndex < 0 ? undefined : columnIndex;
}
