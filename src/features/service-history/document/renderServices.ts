import { NO_VALUE } from '@/src/constants/wording';
import type { ServiceEntry } from '@/src/domain/entities';
import { buildServiceTitle } from '@/src/domain/serviceTypes';
import { formatDate } from '@/src/lib/dateFormatting';
import type { Formatter } from '@/src/lib/formatter';

import type { EmbeddedReceipt } from '../embedPhotos';
import type { ServiceHistory } from '../serviceHistory';
import { type Html, html } from './html';

/** "Photo 3" or "Photos 3–5". Returns null when `receipts` has no photo of `service`. */
function formatPhotoReference(
  service: ServiceEntry,
  receipts: readonly EmbeddedReceipt[],
): string | null {
  const numbers = receipts.flatMap((receipt, index) =>
    receipt.service === service ? index + 1 : [],
  );
  if (numbers.length === 0) return null;
  return numbers.length === 1 ? `Photo ${numbers[0]}` : `Photos ${numbers[0]}–${numbers.at(-1)}`;
}

function renderService(
  service: ServiceEntry,
  { vehicle, options }: ServiceHistory,
  receipts: readonly EmbeddedReceipt[],
  formatter: Formatter,
): Html {
  const { date, odometer, title, cost, shop, notes } = service;
  const odometerText = odometer === null ? NO_VALUE : formatter.formatDistance(odometer, vehicle);
  const typesText = buildServiceTitle(service.types.filter((type) => type !== 'other'));
  const details = [typesText !== title && typesText, shop, formatPhotoReference(service, receipts)];
  // A cost that was left blank is stored as 0.
  const costText = cost > 0 ? formatter.formatMoney(cost) : NO_VALUE;
  return html`
    <article class="service unbroken">
      <div class="row">
        <p class="date">${formatDate(date)}</p>
        <p class="odometer">${odometerText}</p>
        <div class="grow">
          <p><b>${title}</b></p>
          <p class="secondary">${details.filter(Boolean).join(' · ')}</p>
          ${notes && html`<span class="notes">${notes}</span>`}
        </div>
        ${options.includesCosts && html`<b>${costText}</b>`}
      </div>
    </article>
  `;
}

/** Lists the services by year. Headings share a block with their first service, to stay on its page. */
export function renderServices(
  history: ServiceHistory,
  receipts: readonly EmbeddedReceipt[],
  formatter: Formatter,
): Html[] {
  const years = new Set(history.services.map((service) => service.date.slice(0, 4)));
  return [...years].map((year, index) => {
    const rows = history.services
      .filter((service) => service.date.startsWith(year))
      .map((service) => renderService(service, history, receipts, formatter));
    return html`
      <section>
        <div class="unbroken">
          ${index === 0 && html`<h2>Service records</h2>`}
          <h3>${year}</h3>
          ${rows.slice(0, 1)}
        </div>
        ${rows.slice(1)}
      </section>
    `;
  });
}
