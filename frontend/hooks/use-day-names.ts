import { DAYS_PER_WEEK, formatDate, listDates } from '@pora/core/time';
import { useTranslation } from '@/context/appearance-context';

const ANY_MONDAY = '2024-01-01';

/** Weekday names from Monday, in the current language. */
export function useDayNames(style: 'weekday' | 'shortWeekday'): string[] {
  const { locale } = useTranslation();
  return listDates(ANY_MONDAY, DAYS_PER_WEEK).map((date) => formatDate(date, style, locale));
}
