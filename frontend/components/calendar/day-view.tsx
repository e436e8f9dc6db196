import { listItemsOnDate } from '@pora/core/calendar';
import { addDays, formatDate, type IsoDate } from '@pora/core/time';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useCalendarItems } from '@/hooks/use-calendar-items';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-time';
import { layout } from '@/styles/primitives';
import { sizes, spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { useCardStyles } from '../ui/card';
import { PeriodHeader } from '../ui/period-header';
import { QueryPlaceholder } from '../ui/query-state';
import { OfflineBanner } from '../ui/screen';
import { DateChooser } from './date-chooser';
import { DayTimeline } from './day-timeline';
import { TimelineItem } from './timeline-item';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_COMMIT_DISTANCE = 40;

interface DayViewProps {
  date: IsoDate;
  onDateChange: (date: IsoDate) => void;
}

export function DayView({ date, onDateChange }: DayViewProps) {
  const { t, locale } = useTranslation();
  const { showSheet } = useSheets();
  const { timeZone } = useProfile();
  const cardStyles = useCardStyles();
  const today = useToday();
  const query = useCalendarItems(date);
  const items = query.data && listItemsOnDate(query.data, date, timeZone);
  const allDayItems = items?.filter(({ dates }) => dates) ?? [];

  const stepDay = (dayCount: number) => onDateChange(addDays(date, dayCount));
  const swipe = Gesture.Pan()
    .withTestId('day-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, wasCompleted) => {
      if (wasCompleted && Math.abs(translationX) > SWIPE_COMMIT_DISTANCE)
        stepDay(-Math.sign(translationX));
    });

  return (
    <View style={[layout.fill, layout.column, styles.container]}>
      <PeriodHeader
        title={formatDate(
          date,
          date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear',
          locale,
        )}
        previousLabel={t('calendar.previousDay')}
        nextLabel={t('calendar.nextDay')}
        onStep={stepDay}
        onToday={() => onDateChange(today)}
        onTitlePress={() =>
          showSheet(
            t('calendar.chooseDate'),
            <DateChooser initialDate={date} onChoose={onDateChange} />,
          )
        }
      />
      <OfflineBanner />
      <View style={[cardStyles.surface, styles.card]}>
        {items?.length === 0 && (
          <AppText variant="label" color="textMuted" style={styles.empty}>
            {t('calendar.empty')}
          </AppText>
        )}
        {allDayItems.length > 0 && (
          <ScrollView style={styles.allDay}>
            {allDayItems.map((item) => (
              <TimelineItem key={item.id} item={item} />
            ))}
          </ScrollView>
        )}
        {items ? (
          <DayTimeline
            key={date}
            date={date}
            items={items.filter(({ dates }) => !dates)}
            swipe={swipe}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.sm },
  card: { flex: 1, overflow: 'hidden' },
  empty: { padding: spacing.md, textAlign: 'center' },
  allDay: { flexGrow: 0, flexShrink: 0, maxHeight: 2.5 * sizes.touchTarget, margin: spacing.sm },
});
