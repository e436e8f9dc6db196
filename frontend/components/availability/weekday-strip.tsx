import type { LocalWeek } from '@pora/core/availability';
import { DAYS_PER_WEEK, formatDate, getLocalDate, listDates } from '@pora/core/time';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { createStyleHook } from '@/hooks/use-styles';
import { useNow } from '@/hooks/use-time';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

export const WEEKDAY_STRIP_HEIGHT = 46;
const SATURDAY_INDEX = 5;

export function WeekdayStrip({ weekStart, timeZone }: LocalWeek) {
  const { locale } = useTranslation();
  const styles = useStyles();
  const today = getLocalDate(useNow(), timeZone);
  return (
    <View style={styles.strip}>
      <View style={[styles.corner, layout.center]}>
        <Icon name="swap-vertical" color="onBrandMuted" size={18} />
      </View>
      {listDates(weekStart, DAYS_PER_WEEK).map((date, dayIndex) => {
        const dayColor = dayIndex >= SATURDAY_INDEX ? 'onBrandAccent' : 'onBrand';
        const color = date === today ? 'onAccent' : dayColor;
        return (
          <View
            key={date}
            accessible
            style={[styles.day, layout.center, date === today && styles.today]}
          >
            <AppText variant="caption" color={color} allowFontScaling={false}>
              {formatDate(date, 'shortWeekday', locale)}
            </AppText>
            <AppText variant="label" color={color} isCompact>
              {formatDate(date, 'dayOfMonth', locale)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: {
    flexDirection: 'row',
    height: WEEKDAY_STRIP_HEIGHT,
    paddingVertical: spacing.xs,
    backgroundColor: colors.brand,
  },
  corner: { width: sizes.hourGutter },
  day: { flex: 1, marginHorizontal: spacing.xxs, borderRadius: radii.md },
  today: { backgroundColor: colors.accent },
}));
