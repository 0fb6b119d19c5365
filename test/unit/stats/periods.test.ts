import { getChartRange, splitRange } from '@/src/domain/stats/periods';

test.each([
  ['week', '2026-08-03', '2026-10-25'],
  ['month', '2025-11-01', '2026-10-31'],
  ['year', '2022-01-01', '2026-12-31'],
])('the %s chart on 2026-10-24 runs from %s to %s', (period, startDate, endDate) => {
  expect(getChartRange(period, '2026-10-24')).toEqual({ startDate, endDate });
});

test('a Sunday is the last day of its week', () => {
  expect(getChartRange('week', '2026-10-25').endDate).toBe('2026-10-25');
});

test('a Monday starts a new week', () => {
  expect(getChartRange('week', '2026-10-26').endDate).toBe('2026-11-01');
});

test('a week continues across a year change', () => {
  const weeks = splitRange({ startDate: '2026-01-01', endDate: '2026-01-01' }, 'week');

  expect(weeks).toEqual([{ startDate: '2025-12-29', endDate: '2026-01-04' }]);
});

test('February includes the leap day', () => {
  const months = splitRange({ startDate: '2024-01-31', endDate: '2024-03-01' }, 'month');

  expect(months.map((month) => month.endDate)).toEqual(['2024-01-31', '2024-02-29', '2024-03-31']);
});
