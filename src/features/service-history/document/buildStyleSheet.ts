import { BRAND_GRADIENT, THEME_COLORS } from '@/src/constants/theme';

import { PAGE_LAYOUTS, type PaperSize } from '../paper';
import type { Html } from './html';

const COLORS = THEME_COLORS.light;
const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
const DIVIDER = `0.75pt solid ${COLORS['control-track']}`;

const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.4 ${FONT_FAMILY}; color: ${COLORS.text}; overflow-wrap: anywhere; }
h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.4pt; }
h2 { padding: 20pt 0 6pt; font-size: 13pt; }
h3 { padding: 3pt 8pt; border-radius: 4pt; font-size: 10pt; color: ${COLORS.primary}; background: ${COLORS['primary-subtle']}; }
dt, small { font-size: 8pt; }
dd { margin-top: 1.5pt; font-weight: 700; }
dt, small, .secondary { color: ${COLORS['text-secondary']}; }
footer { padding-top: 14pt; break-before: avoid; }
.unbroken { break-inside: avoid; }
.row { display: flex; gap: 10pt; align-items: baseline; }
.grow { flex: 1; min-width: 0; }

.brand-rule { height: 4pt; border-radius: 2pt; background: linear-gradient(90deg, ${BRAND_GRADIENT.join()}); }
header { display: flex; gap: 20pt; align-items: center; padding: 18pt 0; }
header img { width: 160pt; height: 112pt; border-radius: 8pt; object-fit: cover; }
header dl { display: flex; flex-wrap: wrap; gap: 6pt 22pt; margin-top: 12pt; font-size: 10.5pt; }
.document-title { margin-bottom: 4pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; color: ${COLORS.primary}; }
.plate { padding: 1pt 5pt; border: 0.75pt solid; border-radius: 3pt; background: ${COLORS.plate}; }

.summary { display: flex; flex-wrap: wrap; gap: 8pt 16pt; padding: 11pt 14pt; border-radius: 8pt; background: ${COLORS['primary-subtle']}; }
.summary div { flex-grow: 1; }
.summary dd { font-size: 13pt; }
.range-note { margin-top: 6pt; }

.columns { display: flex; gap: 24pt; }
.overview-item { padding: 4.5pt 0; border-top: ${DIVIDER}; }
.badge { padding: 1pt 5pt; border-radius: 3pt; font-size: 8pt; font-weight: 700; }
.success { color: ${COLORS.success}; background: ${COLORS['success-subtle']}; }
.warning { color: ${COLORS.warning}; background: ${COLORS['warning-subtle']}; }
.danger { color: ${COLORS.danger}; background: ${COLORS['danger-subtle']}; }

.service { padding: 6pt 8pt; font-variant-numeric: tabular-nums; }
section > .service { border-top: ${DIVIDER}; }
.service .date { flex: 0 0 66pt; }
.service .odometer { flex: 0 0 72pt; padding-right: 8pt; text-align: right; }
.notes { white-space: pre-wrap; }

.receipt-pair { display: flex; gap: 14pt; padding-bottom: 12pt; }
figure { width: calc(50% - 7pt); }
figure img { display: block; width: 100%; height: 270pt; margin-bottom: 4pt; border-radius: 6pt; object-fit: contain; background: ${COLORS['surface-muted']}; }
`;

/** The page footer needs margin boxes, which Chromium supports and WebKit ignores. */
export function buildStyleSheet(paperSize: PaperSize): Html {
  const { width, height, margin } = PAGE_LAYOUTS[paperSize];
  const footerStyle = `font: 8pt ${FONT_FAMILY}; color: ${COLORS['text-secondary']};`;
  const pageRule = `@page {
    size: ${width}pt ${height}pt;
    margin: ${margin}pt;
    @bottom-left { content: 'Service history'; ${footerStyle} }
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${footerStyle} }
  }`;
  return { markup: `<style>${pageRule}${CONTENT_RULES}</style>` };
}
