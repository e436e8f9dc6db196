import type { CalendarItem } from '@pora/core/calendar';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatItemSource, formatItemTitle } from '@/locales/formatters';
import { sizes, spacing, typography } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { ItemSurface } from './item-surface';
import { useOpenItem } from './use-open-item';

interface TimelineItemProps {
  item: CalendarItem;
  frame?: ViewStyle & { height: number };
}

export function TimelineItem({ item, frame = { height: sizes.touchTarget } }: TimelineItemProps) {
  const { t } = useTranslation();
  const { formatItemTime } = useTimeFormatters();
  const titleLineCount =
    1 + Math.floor((frame.height - sizes.touchTarget) / typography.label.lineHeight);
  return (
    <Touchable onPress={useOpenItem(item)} style={[styles.frame, frame]}>
      <ItemSurface item={item} style={styles.surface}>
        <AppText variant="label" isCompact numberOfLines={titleLineCount}>
          {formatItemTitle(t, item)}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact numberOfLines={1}>
          {`${formatItemTime(item, { withDay: false })} · ${formatItemSource(t, item)}`}
        </AppText>
      </ItemSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 1 },
  surface: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
