import type { Region } from '@/src/domain/region';

/** In points. */
export const PAGE_LAYOUTS = {
  a4: { width: 595, height: 842, margin: 44 },
  letter: { width: 612, height: 792, margin: 44 },
};

export type PaperSize = keyof typeof PAGE_LAYOUTS;

/** The regions that commonly use US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize({ regionCode }: Region): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
