import type { ReminderState } from '@/src/domain/reminderStatus';
import { SERVICE_TYPE_LABELS, type ServiceType } from '@/src/domain/serviceTypes';
import type { VehicleUnits } from '@/src/domain/units';
import { describeDueValues, STATUS_STYLES } from '@/src/features/reminders/reminderText';
import { formatDate } from '@/src/lib/dateFormatting';
import type { Formatter } from '@/src/lib/formatter';

import type { ServiceHistory } from '../serviceHistory';
import { type Html, html } from './html';

/** The types that a buyer or a mechanic asks about. */
const OVERVIEW_TYPES: readonly ServiceType[] = ['oil', 'tires', 'brakes', 'inspection', 'repair'];

function renderItem(title: string, detail: string, trailing: Html): Html {
  return html`
    <div class="overview-item unbroken">
      <p class="row"><b class="grow">${title}</b>${trailing}</p>
      <p class="secondary">${detail}</p>
    </div>
  `;
}

/** Returns null when no service has `type`. */
function renderLatestService(
  type: ServiceType,
  { services, vehicle }: ServiceHistory,
  formatter: Formatter,
): Html | null {
  const matchingServices = services.filter((service) => service.types.includes(type));
  if (!matchingServices[0]) return null;
  const { date, odometer } = matchingServices[0];
  const odometerText =
    odometer === null ? '' : ` at ${formatter.formatDistance(odometer, vehicle)}`;
  return renderItem(
    SERVICE_TYPE_LABELS[type],
    formatDate(date) + odometerText,
    html`<small>${formatter.formatCount(matchingServices.length, 'record')}</small>`,
  );
}

function renderReminder(state: ReminderState, units: VehicleUnits, formatter: Formatter): Html {
  const { label, tone } = STATUS_STYLES[state.status];
  return renderItem(
    state.reminder.title,
    describeDueValues(state, units, formatter),
    html`<span class="badge ${tone}">${label}</span>`,
  );
}

function renderColumn(title: string, items: Html[]): Html | null {
  if (items.length === 0) return null;
  return html`<section class="grow">
    <h2>${title}</h2>
    ${items}
  </section>`;
}

/** The latest service of each type, beside what is due next. */
export function renderOverview(history: ServiceHistory, formatter: Formatter): Html {
  const latestServices = OVERVIEW_TYPES.flatMap(
    (type) => renderLatestService(type, history, formatter) ?? [],
  );
  const reminders = history.reminderStates.map((state) =>
    renderReminder(state, history.vehicle, formatter),
  );
  const columns = [renderColumn('Last done', latestServices), renderColumn('Due next', reminders)];
  return html`<div class="columns">${columns}</div>`;
}
