import { addDays, listWeekDates } from '../../../domain/dates';
import type { DateRange } from '../../../domain/periods';
import type { LocalDate } from '../../../types';

/** Returns the whole weeks that cover month, each as its seven dates. */
export function listMonthWeeks(month: DateRange): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  for (
    let week = listWeekDates(month.start);
    week[0] <= month.end;
    week = listWeekDates(addDays(week[0], 7))
  ) {
    weeks.push(week);
  }
  return weeks;
}
