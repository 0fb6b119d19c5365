import { buildServiceTitle, isExpenseOnly, type ServiceType } from '@/src/domain/serviceTypes';

import type { RowDetails } from './ImportFormat';
import { joinTexts, normalizeWords } from '../parsing/cellText';

const TYPE_PATTERNS: [ServiceType, RegExp][] = [
  [
    'oil',
    /\boil|\b(motor)?o(e)?l(wechsel|filter|service|\b)|\boleo|aceite|huile|vidange|\boli[oe]|\bolej|\bolj[ae]|масл/,
  ],
  [
    'tires',
    /\bt[iy]res?\b|alignment|wheel balanc|reifen|\bpneu|neumatic|llanta|alinhamento|gomme|\bbanden|\bopon|\bdack|(^| )шин|резин/,
  ],
  ['brakes', /brake|brems|\bfrei[on]s?\b|\bfren[oi]|\brem(men|blok)|hamulc|\bbrzd|тормоз/],
  [
    'wash',
    /wash(ing)?\b|detailing|^cleaning$|^care$|wasche|pflege|lavage|lavado|lavaggio|lava rapido|wassen|myjni|моика/,
  ],
  [
    'inspection',
    /inspec|\b(mot|wof|tuv|hu|itv|apk|stk|nct)\b|smog|emission|supervisory|inspektion|untersuchung|vistoria|controle technique|revisione|przeglad|техосмотр/,
  ],
  ['repair', /repair|repara|reparo|riparaz|conserto|napraw|oprava|ремонт/],
  [
    'insurance',
    /insurance|versicherung|seguro|assurance|assicuraz|verzekering|ubezpiecz|pojist|forsakring|страхов|осаго/,
  ],
  [
    'registration',
    /registration|\b(tax|taxes|rego|ipva|iuc|bollo)\b|steuer\b|zulassung|licenciamento|impuesto|imposto|matricula|belasting|podatek|налог|регистрац/,
  ],
  [
    'parking',
    /parking(?! (sensor|light|fine|ticket))|\btolls?\b|parkgeb|parken|\bmaut|vignette|estaciona|aparcamiento|pedagio|peaje|peage|parcheggio|pedaggio|parkeren|парков/,
  ],
];

/** Words for work that has no type of its own. */
const OTHER_SERVICE_PATTERN =
  /servi[cz](?!e station)|maint|expense|replac|change|install|filter|fluid|battery|belt|plugs|wiper|bulb|coolant|\bparts\b|wartung|wechsel|entretien|manuten|mantenim|onderhoud|serwis|замен/;
/** "Diesel oil", "Fuel expense" and "Self service" also contain a word for a service. */
const FUEL_WORD_PATTERN = /fuel(?! filter)|diesel|\bgas|napedow|^self/;

/** Returns the types that `text` names, or an empty list. */
function detectServiceTypes(text: string): ServiceType[] {
  const words = normalizeWords(text);
  const types = TYPE_PATTERNS.filter(([, pattern]) => pattern.test(words)).map(([type]) => type);
  // "Parking brake" is maintenance, and "parking tax" is one expense.
  const maintenanceTypes = types.filter((type) => !isExpenseOnly([type]));
  return maintenanceTypes.length > 0 ? maintenanceTypes : types.slice(-1);
}

export function isServiceText(text: string): boolean {
  const words = normalizeWords(text);
  if (FUEL_WORD_PATTERN.test(words)) return false;
  return OTHER_SERVICE_PATTERN.test(words) || detectServiceTypes(words).length > 0;
}

type ServiceTexts = {
  title?: string;
  category?: string;
  shop?: string;
  notes?: string;
  /** Overrides the types that the title and the category name. */
  type?: ServiceType;
};

/** Maps the source's wording to service types, and keeps that wording in the title or the notes. */
export function describeService(texts: ServiceTexts): RowDetails {
  const { title = '', category = '', shop = '', notes = '', type } = texts;
  const namedTypes = type ? [type] : detectServiceTypes(`${title} ${category}`);
  const types: ServiceType[] = namedTypes.length > 0 ? namedTypes : ['other'];
  const isCategoryInTitle = title === '' || title.toLowerCase().includes(category.toLowerCase());
  return {
    kind: 'service',
    types,
    title: title || category || buildServiceTitle(types),
    shop,
    notes: isCategoryInTitle ? notes : joinTexts([category, notes], '\n'),
  };
}
