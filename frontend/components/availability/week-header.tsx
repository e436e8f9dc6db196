import { addDays, addWeeks, formatDate, getWeekStart, type IsoDate } from '@pora/core/time';
import { useTranslation } from '@/context/appearance-context';
import { useToday } from '@/hooks/use-time';
import { PeriodHeader } from '../ui/period-header';

interface WeekHeaderProps {
  weekStart: IsoDate;
  onChange: (weekStart: IsoDate) => void;
}

export function WeekHeader({ weekStart, onChange }: WeekHeaderProps) {
  const { t, locale } = useTranslation();
  const today = useToday();
  const weekEnd = addDays(weekStart, 6);
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  const start = formatDate(weekStart, isOneMonth ? 'dayOfMonth' : 'dayAndMonth', locale);
  return (
    <PeriodHeader
      title={`${start} – ${formatDate(weekEnd, 'dayAndMonth', locale)}`}
      previousLabel={t('availability.previousWeek')}
      nextLabel={t('availability.nextWeek')}
      onStep={(direction) => onChange(addWeeks(weekStart, direction))}
      onToday={() => onChange(getWeekStart(today))}
    />
  );
}
