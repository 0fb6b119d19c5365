import type { Formatter } from '@/src/lib/formatter';

import type { EmbeddedPhotos } from '../embedPhotos';
import type { ServiceHistory } from '../serviceHistory';
import { buildStyleSheet } from './buildStyleSheet';
import { type Html, html } from './html';
import { formatVehicleTitle, renderHeader, renderSummary } from './renderHeader';
import { renderOverview } from './renderOverview';
import { renderReceipts } from './renderReceipts';
import { renderServices } from './renderServices';

function renderFooter({ omittedReceiptCount }: EmbeddedPhotos, formatter: Formatter): Html {
  const omissionText =
    omittedReceiptCount > 0 && ` ${formatter.formatCount(omittedReceiptCount, 'photo')} not shown.`;
  return html`<footer>
    <small>From the owner’s own records, kept in Brimlog.${omissionText}</small>
  </footer>`;
}

/** Returns a self-contained HTML page, which loads no other resource. */
export function renderDocument(
  history: ServiceHistory,
  photos: EmbeddedPhotos,
  formatter: Formatter,
): string {
  const sections = [
    renderHeader(history, photos.vehicleDataUri, formatter),
    renderSummary(history, formatter),
    renderOverview(history, formatter),
    renderServices(history, photos.receipts, formatter),
    renderReceipts(photos.receipts),
    renderFooter(photos, formatter),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Service history: ${formatVehicleTitle(history.vehicle)}</title>
        ${buildStyleSheet(history.options.paperSize)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
