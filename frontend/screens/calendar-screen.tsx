import type { IsoDate } from '@pora/core/time';
import { useState } from 'react';
import { DayView } from '@/components/calendar/day-view';
import { UpcomingList } from '@/components/calendar/upcoming-list';
import { FloatingButton } from '@/components/ui/floating-button';
import { ScreenBar } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslation } from '@/context/appearance-context';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useToday } from '@/hooks/use-time';

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const [view, setView] = useState<'day' | 'upcoming'>('day');
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const date = chosenDate ?? today;
  return (
    <>
      <ScreenBar>
        <SegmentedControl
          label={t('screens.Calendar')}
          values={['day', 'upcoming']}
          value={view}
          getLabel={(value) => t(`calendar.${value}`)}
          onChange={setView}
        />
      </ScreenBar>
      {view === 'day' ? (
        <DayView date={date} onDateChange={(next) => setChosenDate(next === today ? null : next)} />
      ) : (
        <UpcomingList />
      )}
      <FloatingButton
        label={t('events.create')}
        onPress={() =>
          navigation.navigate('EventEditor', chosenDate && view === 'day' ? { date } : undefined)
        }
      />
    </>
  );
}
