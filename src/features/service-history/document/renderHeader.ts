import { sumMoney } from '@/src/domain/decimal';
import type { Vehicle } from '@/src/domain/entities';
import { describeVehicleModel } from '@/src/features/vehicles/describeVehicleModel';
import { formatDate } from '@/src/lib/dateFormatting';
import type { Formatter } from '@/src/lib/formatter';

import type { ServiceHistory } from '../serviceHistory';
import { type Html, html } from './html';

/** "2019 Honda Fit". A buyer does not know the owner's name for it, so that is only a fallback. */
export function formatVehicleTitle(vehicle: Vehicle): string {
  return vehicle.make || vehicle.model ? describeVehicleModel(vehicle) : vehicle.name;
}

/** Returns null when there is no `value`. */
function renderField(label: string, value: string | Html | false | null | undefined): Html | null {
  if (!value) return null;
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderHeader(
  { vehicle, currentOdometer, today }: ServiceHistory,
  photoDataUri: string | null,
  formatter: Formatter,
): Html {
  const title = formatVehicleTitle(vehicle);
  const subtitleParts = [title !== vehicle.name && vehicle.name, `As of ${formatDate(today)}`];
  const fields = [
    renderField('Odometer', formatter.formatDistance(currentOdometer, vehicle)),
    renderField('Plate', vehicle.plate && html`<span class="plate">${vehicle.plate}</span>`),
    renderField('VIN', vehicle.vin),
  ];
  return html`
    <div class="brand-rule"></div>
    <header>
      <div class="grow">
        <p class="document-title">Service history</p>
        <h1>${title}</h1>
        <p class="secondary">${subtitleParts.filter(Boolean).join(' · ')}</p>
        <dl>${fields}</dl>
      </div>
      ${photoDataUri && html`<img src="${photoDataUri}" alt="The vehicle" />`}
    </header>
  `;
}

export function renderSummary({ services, options }: ServiceHistory, formatter: Formatter): Html {
  const { dateRange, includesCosts } = options;
  const latestService = services[0];
  const firstService = services.at(-1);
  const totalCost = sumMoney(services.map((service) => service.cost));
  const fields = [
    renderField('Services', formatter.formatNumber(services.length)),
    renderField('First service', firstService && formatDate(firstService.date)),
    renderField('Latest service', latestService && formatDate(latestService.date)),
    renderField('Total cost', includesCosts && formatter.formatMoney(totalCost)),
  ];
  const rangeText =
    dateRange &&
    `Covers services from ${formatDate(dateRange.startDate)} to ${formatDate(dateRange.endDate)}.`;
  return html`
    <dl class="summary">${fields}</dl>
    ${rangeText && html`<p class="range-note secondary">${rangeText}</p>`}
  `;
}
