import { estimateDueDate } from '@/src/domain/reminderEstimate';
import { applyServiceEdit, resetReminder } from '@/src/domain/reminderReset';
import { getDueDate, getReminderState } from '@/src/domain/reminderStatus';
import { findReminderOffers } from '@/src/domain/reminderTemplates';

import { createReminder, createServiceEntry, TODAY } from '../../support/factories';

const CONTEXT = { currentOdometer: 42000, today: TODAY, dueSoonDistance: 500 };

function createYearlyReminder(overrides) {
  return createReminder({
    intervalDistance: null,
    lastDoneOdometer: null,
    intervalMonths: 12,
    lastDoneDate: '2025-12-01',
    ...overrides,
  });
}

describe('status', () => {
  test.each([
    [42499, 'ok'],
    [42500, 'dueSoon'],
    [43000, 'overdue'],
  ])('due at 43000 is at %d %s', (currentOdometer, expectedStatus) => {
    expect(getReminderState(createReminder(), { ...CONTEXT, currentOdometer }).status).toBe(
      expectedStatus,
    );
  });

  test.each([
    ['2026-10-31', 'ok'],
    ['2026-11-01', 'dueSoon'],
    ['2026-12-01', 'overdue'],
  ])('due on 2026-12-01 is on %s %s', (today, expectedStatus) => {
    expect(getReminderState(createYearlyReminder(), { ...CONTEXT, today }).status).toBe(
      expectedStatus,
    );
  });

  test.each([
    ['date', { lastDoneOdometer: 41000, lastDoneDate: '2025-01-01' }],
    ['distance', { lastDoneOdometer: 30000, lastDoneDate: TODAY }],
  ])('follows the %s when only that is overdue', (expectedKind, overrides) => {
    const state = getReminderState(createReminder({ intervalMonths: 6, ...overrides }), CONTEXT);
    expect(state).toMatchObject({ status: 'overdue', nextDeadline: { kind: expectedKind } });
  });
});

describe('resetReminder', () => {
  test('ignores a service of another type', () => {
    const reminder = createReminder();
    expect(resetReminder(reminder, createServiceEntry({ types: ['wash'] }))).toEqual(reminder);
  });

  test('ignores a service before the last one', () => {
    const reminder = createReminder();
    expect(resetReminder(reminder, createServiceEntry({ odometer: 37000 }))).toEqual(reminder);
  });

  test('does not move the odometer back when only the date is later', () => {
    const reminder = createReminder({ intervalMonths: 6, lastDoneDate: '2026-01-01' });
    expect(resetReminder(reminder, createServiceEntry({ odometer: 37000 }))).toMatchObject({
      lastDoneOdometer: 38000,
      lastDoneDate: TODAY,
    });
  });

  test.each([
    ['insurance', '2026-11-15', '2027-12-01'],
    ['registration', '2026-11-15', '2027-12-01'],
    ['insurance', '2026-12-20', '2027-12-20'],
    ['insurance', '2025-12-03', '2026-12-01'],
    ['inspection', '2026-11-15', '2027-11-15'],
  ])('%s due on 2026-12-01 and done on %s is next due on %s', (type, date, expectedDate) => {
    const reminder = resetReminder(
      createYearlyReminder({ type }),
      createServiceEntry({ date, types: [type] }),
    );
    expect(getDueDate(reminder)).toBe(expectedDate);
  });
});

describe('applyServiceEdit', () => {
  test('follows a corrected odometer downwards', () => {
    const service = createServiceEntry({ odometer: 426500 });
    const reminder = resetReminder(createReminder(), service);
    expect(
      applyServiceEdit(reminder, service, { ...service, odometer: 42650 }).lastDoneOdometer,
    ).toBe(42650);
  });

  test('keeps the anniversary when an early payment is edited', () => {
    const service = createServiceEntry({ date: '2026-11-15', types: ['insurance'] });
    const reminder = resetReminder(createYearlyReminder({ type: 'insurance' }), service);
    expect(applyServiceEdit(reminder, service, { ...service, date: '2026-11-10' })).toEqual(
      reminder,
    );
  });
});

describe('estimateDueDate', () => {
  function estimateFromReadings(firstDate, firstOdometer, reminder = createReminder()) {
    const readings = [
      { date: firstDate, odometer: firstOdometer },
      { date: TODAY, odometer: 42000 },
    ];
    return estimateDueDate(getReminderState(reminder, CONTEXT), readings, TODAY);
  }

  test('extrapolates the daily distance', () => {
    expect(estimateFromReadings('2026-10-10', 40600)).toBe('2026-11-03');
  });

  test.each([
    ['under 14 days of history', '2026-10-11', 40600],
    ['no second recent reading', '2025-01-01', 30000],
    ['no distance covered', '2026-09-01', 42000],
  ])('is null with %s', (_description, firstDate, firstOdometer) => {
    expect(estimateFromReadings(firstDate, firstOdometer)).toBeNull();
  });

  test('is null when the month interval ends first', () => {
    const reminder = createReminder({ intervalMonths: 1, lastDoneDate: '2026-10-01' });
    expect(estimateFromReadings('2026-10-10', 40600, reminder)).toBeNull();
  });
});

test('offers no new reminder for a type that does not recur', () => {
  expect(
    findReminderOffers(createServiceEntry({ types: ['repair', 'tires'] }), []).uncoveredTypes,
  ).toEqual(['tires']);
});
