import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { convertToLocalDate, type DateRange, type LocalDate, parseLocalDate } from '../localDate';

export type StatsPeriod = 'week' | 'month' | 'year';
export type CalendarUnit = 'day' | StatsPeriod;

export const BAR_COUNTS: Record<StatsPeriod, number> = { week: 12, month: 12, year: 5 };

type CalendarFunctions = {
  getStart(date: Date): Date;
  addUnits(date: Date, unitCount: number): Date;
};

/** An ISO week starts on Monday. */
const CALENDAR_FUNCTIONS: Record<CalendarUnit, CalendarFunctions> = {
  day: { getStart: startOfDay, addUnits: addDays },
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  year: { getStart: startOfYear, addUnits: addYears },
};

/** Returns the last BAR_COUNTS[period] whole periods, ending with the one that contains `today`. */
export function getChartRange(period: StatsPeriod, today: LocalDate): DateRange {
  const { getStart, addUnits } = CALENDAR_FUNCTIONS[period];
  const nextStart = addUnits(getStart(parseLocalDate(today)), 1);
  return {
    startDate: convertToLocalDate(addUnits(nextStart, -BAR_COUNTS[period])),
    endDate: convertToLocalDate(addDays(nextStart, -1)),
  };
}

/** Returns the whole calendar units that overlap `range`, oldest first. */
export function splitRange(range: DateRange, unit: CalendarUnit): DateRange[] {
  const { getStart, addUnits } = CALENDAR_FUNCTIONS[unit];
  const ranges: DateRange[] = [];
  let start = getStart(parseLocalDate(range.startDate));
  while (convertToLocalDate(start) <= range.endDate) {
    const nextStart = addUnits(start, 1);
    ranges.push({
      startDate: convertToLocalDate(start),
      endDate: convertToLocalDate(addDays(nextStart, -1)),
    });
    start = nextStart;
  }
  return ranges;
}
