import { formatDate } from '@/src/lib/dateFormatting';

import type { EmbeddedReceipt } from '../embedPhotos';
import { type Html, html } from './html';

function renderFigure({ service, dataUri }: EmbeddedReceipt, index: number): Html {
  const label = `Photo ${index + 1}`;
  return html`
    <figure>
      <img src="${dataUri}" alt="${label}" />
      <figcaption>
        <p><b>${service.title}</b></p>
        <p class="secondary">${label} · ${formatDate(service.date)}</p>
      </figcaption>
    </figure>
  `;
}

/** Lays the photos out in pairs, with page breaks only between pairs. */
export function renderReceipts(receipts: readonly EmbeddedReceipt[]): Html[] {
  const figures = receipts.map(renderFigure);
  const pairs: Html[] = [];
  for (let index = 0; index < figures.length; index += 2) {
    pairs.push(html`
      <div class="unbroken">
        ${index === 0 && html`<h2>Receipts and photos</h2>`}
        <div class="receipt-pair">${figures.slice(index, index + 2)}</div>
      </div>
    `);
  }
  return pairs;
}
