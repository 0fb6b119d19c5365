import { parseCsvRows } from '@/src/features/csv-import/parsing/csvRows';
import { findDateOrders, parseDate } from '@/src/features/csv-import/parsing/dateColumn';
import {
  createNumberParser,
  detectDecimalMark,
} from '@/src/features/csv-import/parsing/numberColumn';

import { TODAY } from '../../support/factories';

describe('parseCsvRows', () => {
  test('numbers rows by their first line, across blank lines and multi-line cells', () => {
    const rows = parseCsvRows('a,b\r\n\r\n1,"x\ny"\r,\n2,z');
    expect(rows.map((row) => row.lineNumber)).toEqual([1, 3, 6]);
  });

  test.each([
    ['text after a closing quote', '"Full" 2,"b"', ['Full 2', 'b']],
    ['a space before an opening quote', 'a, "1,200"', ['a', '1,200']],
    ['backslash escapes', '1;"the \\"A\\" service"', ['1', 'the "A" service']],
    ['an unescaped quote inside a cell', '"17" rims","b"', ['17" rims', 'b']],
  ])('reads %s', (_, text, expectedCells) => {
    expect(parseCsvRows(text)[0].cells).toEqual(expectedCells);
  });

  test('names the line of a quote that would merge rows', () => {
    expect(() => parseCsvRows('a,b\n1,"x\n2,y\n3,z')).toThrow('Line 2 has a quotation mark');
  });
});

describe('parseDate', () => {
  test.each([
    '2024-03-05',
    '2024-3-5 7:05',
    '2024-03-05T23:30:00-08:00',
    '2024/03/05',
    '20240305',
    '2024. 03. 05.',
    '2024年3月5日',
    '05.03.2024',
    '5/3/24 10:15 PM',
    '05/03/2024 14h30',
    '5.3.2024 14.30',
    '2024/03/05 3:04:05 PM GMT+1',
    '5 Mar 2024',
    '05-Mar-24',
    'Tuesday, March 5th, 2024',
    '5. März 2024',
    '5 de marzo de 2024',
    '45356',
  ])('reads %s', (text) => {
    expect(parseDate(text, 'dmy', TODAY)).toBe('2024-03-05');
  });

  test.each(['2023-02-29', '31/04/2024', '05/03/204', 'March 2024', '5/3', 'Total'])(
    'rejects %s',
    (text) => {
      expect(parseDate(text, 'dmy', TODAY)).toBeNull();
    },
  );

  test('puts a two-digit year after this one in the last century', () => {
    expect(parseDate('5/3/98', 'dmy', TODAY)).toBe('1998-03-05');
  });
});

describe('findDateOrders', () => {
  test.each([
    [['03/04/2024', '25/04/2024'], ['dmy']],
    [['03/04/2024', '04/25/2024'], ['mdy']],
    [
      ['03/04/2024', '05/04/2024'],
      ['dmy', 'mdy'],
    ],
    [
      ['25/04/2024', '04/26/2024'],
      ['dmy', 'mdy'],
    ],
    [['03/03/2024', '04/04/2024'], ['dmy']],
    [
      ['24-03-15', '24-03-21'],
      ['dmy', 'ymd'],
    ],
  ])('for %j gives %j', (values, expectedOrders) => {
    expect(findDateOrders(values, TODAY).orders).toEqual(expectedOrders);
  });

  test('follows a declared pattern', () => {
    expect(findDateOrders(['03.04.2024'], TODAY, 'dd.MM.yyyy').orders).toEqual(['dmy']);
  });

  test('ignores a declared pattern that the values do not follow', () => {
    expect(findDateOrders(['3/4/2024'], TODAY, 'dd.MM.yyyy').orders).toEqual(['dmy', 'mdy']);
  });
});

describe('number columns', () => {
  function parseColumn(values, kind) {
    const parseCell = createNumberParser(detectDecimalMark(values), kind, ',');
    return values.map((value) => parseCell(value));
  }

  test.each([
    [['1,234', '56,5'], 'money', [1.234, 56.5]],
    [['1,234', '56.5'], 'money', [1234, 56.5]],
    [['30.500', '31200'], 'distance', [30500, 31200]],
    [['9,343', '10,125'], 'quantity', [9.343, 10.125]],
  ])('reads %j as %s', (values, kind, expectedNumbers) => {
    expect(parseColumn(values, kind)).toEqual(expectedNumbers);
  });

  test.each([
    '$1,234.50',
    '1.234,50 €',
    '1\u00a0234,5 Kč',
    "CHF 1'234.50",
    'Rs. 1234.5',
    '1.2345E+03',
  ])('reads %s', (text) => {
    expect(parseColumn([text], 'money')).toEqual([1234.5]);
  });

  test.each(['42k', '12 or 13', '1.2.3', '#REF!'])('rejects %s', (text) => {
    expect(parseColumn([text], 'distance')).toEqual([NaN]);
  });

  test.each(['', '-', '$ -', 'n/a'])('reads "%s" as absent', (text) => {
    expect(parseColumn([text], 'money')).toEqual([null]);
  });
});
