import { formatBarTitle, formatDayRange } from '@/src/features/stats/periodLabels';

import { TODAY } from '../../support/factories';

test.each([
  ['week', 'Week of Jan 1'],
  ['month', 'January 2024'],
  ['year', '2024'],
])('the %s bar from 2024-01-01 has the title "%s"', (period, expectedTitle) => {
  expect(formatBarTitle({ startDate: '2024-01-01' }, period)).toBe(expectedTitle);
});

test.each([
  ['2026-10-03', '2026-10-03', 'Oct 3'],
  ['2026-10-03', '2026-10-24', 'Oct 3–24'],
  ['2026-09-28', '2026-10-04', 'Sep 28 – Oct 4'],
  ['2024-03-02', '2024-03-30', 'Mar 2–30, 2024'],
])('the days from %s to %s read "%s"', (startDate, endDate, expectedText) => {
  expect(formatDayRange({ startDate, endDate }, TODAY)).toBe(expectedText);
});
