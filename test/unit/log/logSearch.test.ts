import { findRecentValues } from '@/src/features/log/findRecentValues';
import { buildSearchIndex, searchRecords } from '@/src/features/log/logSearch';

import { createServiceEntry } from '../../support/factories';

describe('searchRecords', () => {
  const entry = createServiceEntry({
    title: 'New battery',
    shop: 'Søren’s Straße',
    notes: '3-year (AGM)',
  });
  const index = buildSearchIndex([{ kind: 'service', entry }]);

  test.each(['batt', "soren's", 'STRASSE', '(agm', ' battery  new '])('matches "%s"', (query) => {
    expect(searchRecords(index, query)).toHaveLength(1);
  });

  test.each(['battery oil', '.*'])('does not match "%s"', (query) => {
    expect(searchRecords(index, query)).toEqual([]);
  });
});

describe('findRecentValues', () => {
  test('returns distinct values, newest first', () => {
    expect(findRecentValues(['North', 'South', null, 'North'], '')).toEqual(['North', 'South']);
  });

  test('narrows to the typed text', () => {
    expect(findRecentValues(['North', 'South'], 'so')).toEqual(['South']);
  });
});
