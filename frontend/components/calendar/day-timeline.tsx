import { layOutDay, type CalendarItem } from '@pora/core/calendar';
import { formatTime, getDaysInterval, HOUR_MS, MINUTE_MS, type IsoDate } from '@pora/core/time';
import { useRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useProfile } from '@/hooks/use-profile';
import { useRefreshProps } from '@/hooks/use-refresh';
import { createStyleHook } from '@/hooks/use-styles';
import { useNow } from '@/hooks/use-time';
import { sizes, spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';
import { TimelineItem } from './timeline-item';

// At this scale a 30-minute item is as tall as a touch target.
const POINTS_PER_MINUTE = 1.5;
const MIN_ITEM_MINUTES = 30;
const LEAD_IN_MINUTES = 65;

interface DayTimelineProps {
  date: IsoDate;
  items: CalendarItem[];
  swipe: PanGesture;
}

export function DayTimeline({ date, items, swipe }: DayTimelineProps) {
  const styles = useStyles();
  const { timeZone, workStart } = useProfile();
  const now = useNow();
  const refreshProps = useRefreshProps();
  const scrollRef = useRef<ScrollView>(null);

  const day = getDaysInterval(date, 1, timeZone);
  const getTop = (instant: number) => ((instant - day.start) / MINUTE_MS) * POINTS_PER_MINUTE;
  const hourStarts = Array.from(
    { length: Math.ceil((day.end - day.start) / HOUR_MS) },
    (_, index) => day.start + index * HOUR_MS,
  );
  const positionedItems = layOutDay(items, day, MIN_ITEM_MINUTES);
  const isToday = now >= day.start && now < day.end;
  const focusMin = isToday
    ? (now - day.start) / MINUTE_MS
    : (positionedItems[0]?.offsetMin ?? workStart + LEAD_IN_MINUTES);
  const scrollToFocus = () =>
    scrollRef.current?.scrollTo({
      y: Math.max(focusMin - LEAD_IN_MINUTES, 0) * POINTS_PER_MINUTE,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onContentSizeChange={scrollToFocus}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={{ height: getTop(day.end) }}>
          {hourStarts.map((hourStart) => (
            <View key={hourStart} aria-hidden style={[styles.hour, { top: getTop(hourStart) }]}>
              <AppText
                variant="caption"
                color="textMuted"
                allowFontScaling={false}
                style={styles.hourLabel}
              >
                {formatTime(hourStart, timeZone)}
              </AppText>
            </View>
          ))}
          <View style={styles.items}>
            {isToday && <View style={[styles.nowLine, { top: getTop(now) }]} />}
            {positionedItems.map(({ item, offsetMin, lengthMin, columnIndex, columnCount }) => (
              <TimelineItem
                key={item.id}
                item={item}
                frame={{
                  position: 'absolute',
                  top: offsetMin * POINTS_PER_MINUTE,
                  height: lengthMin * POINTS_PER_MINUTE,
                  left: `${(100 * columnIndex) / columnCount}%`,
                  width: `${100 / columnCount}%`,
                }}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderColor: colors.gridLine,
  },
  hourLabel: {
    width: sizes.hourGutter,
    marginLeft: spacing.xxs,
    paddingTop: spacing.xxs,
    textAlign: 'center',
  },
  items: { flex: 1, marginLeft: sizes.hourGutter + spacing.xs, marginRight: spacing.sm },
  nowLine: {
    position: 'absolute',
    left: -spacing.sm,
    right: -spacing.sm,
    height: 2,
    backgroundColor: colors.event,
  },
}));
