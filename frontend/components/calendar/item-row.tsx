import type { CalendarItem } from '@pora/core/calendar';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatItemSource, formatItemTitle } from '@/locales/formatters';
import { spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { ListRow } from '../ui/list-row';
import { ItemSurface } from './item-surface';
import { useOpenItem } from './use-open-item';

interface ItemRowProps {
  item: CalendarItem;
  withDay?: boolean;
}

export function ItemRow({ item, withDay = false }: ItemRowProps) {
  const { t } = useTranslation();
  const { formatItemTime } = useTimeFormatters();
  const sourceBadge = (
    <ItemSurface item={item} style={styles.badge}>
      <AppText variant="caption" isCompact>
        {formatItemSource(t, item)}
      </AppText>
    </ItemSurface>
  );
  return (
    <ListRow
      title={formatItemTitle(t, item)}
      subtitle={formatItemTime(item, { withDay })}
      trailing={sourceBadge}
      onPress={useOpenItem(item)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
