import { findOdometerWarning } from '@/src/domain/odometer';

const START_READING = { id: 'start', date: '2026-01-01', odometer: 5000 };
const READINGS = [
  { id: 'first', date: '2026-03-01', odometer: 6000 },
  { id: 'second', date: '2026-03-10', odometer: 7000 },
];

test.each([
  ['between its neighbours', '2026-03-05', 6500, undefined],
  ['lower than an earlier entry', '2026-03-05', 5999, 'lowerThanEarlier'],
  ['higher than a later entry', '2026-03-05', 7001, 'higherThanLater'],
  ['equal to an earlier entry', '2026-03-05', 6000, undefined],
  ['equal to a later entry', '2026-03-05', 7000, undefined],
  ['lower than an entry of the same date', '2026-03-10', 6900, undefined],
  ['below the starting odometer', '2026-02-01', 100, undefined],
  ['10,000 above the previous entry', '2026-03-11', 17000, undefined],
  ['10,001 above the previous entry in a day', '2026-03-11', 17001, 'largeIncrease'],
  ['10,001 above the previous entry in 11 days', '2026-03-21', 17001, undefined],
])('a reading %s (%s, %d) gives %s', (_description, date, odometer, expectedKind) => {
  expect(findOdometerWarning(READINGS, { id: 'new', date, odometer }, START_READING)?.kind).toBe(
    expectedKind,
  );
});

test('ignores the stored version of the entry being edited', () => {
  expect(
    findOdometerWarning(
      READINGS,
      { id: 'second', date: '2026-03-11', odometer: 6500 },
      START_READING,
    ),
  ).toBeNull();
});

test('compares a first entry with the starting odometer for a large increase', () => {
  const candidate = { id: 'new', date: '2026-01-02', odometer: 50000 };
  expect(findOdometerWarning([], candidate, START_READING).kind).toBe('largeIncrease');
});
