import type { CalendarItem } from '@pora/core/calendar';
import { useTranslation } from '@/context/appearance-context';
import { useOpenAvailability } from '@/hooks/use-open-availability';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatItemSource, formatItemTitle } from '@/locales/formatters';
import { ItemRow } from '../calendar/item-row';
import { useOpenItem } from '../calendar/use-open-item';
import { AppText } from '../ui/app-text';
import { LeadTitle, RowCard, useCardStyles } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Touchable } from '../ui/touchable';

const SHOWN_ITEM_COUNT = 3;

function LeadCard({ item }: { item: CalendarItem }) {
  const { t } = useTranslation();
  const { formatItemTime } = useTimeFormatters();
  return (
    <Touchable onPress={useOpenItem(item)} style={useCardStyles().lead}>
      <AppText variant="overline" color="onBrandAccent">
        {`${t('dashboard.nextUp')} · ${formatItemSource(t, item)}`}
      </AppText>
      <LeadTitle>{formatItemTitle(t, item)}</LeadTitle>
      <AppText color="onBrandMuted">{formatItemTime(item, { withDay: true })}</AppText>
    </Touchable>
  );
}

interface NextItemsProps {
  items: CalendarItem[];
}

export function NextItems({ items }: NextItemsProps) {
  const { t } = useTranslation();
  const openAvailability = useOpenAvailability();
  const [nextItem, ...laterItems] = items.slice(0, SHOWN_ITEM_COUNT);
  if (!nextItem) {
    const action = {
      label: t('dashboard.setAvailability'),
      onPress: openAvailability,
    };
    return <EmptyState icon="sparkles-outline" message={t('dashboard.empty')} action={action} />;
  }
  return (
    <>
      <LeadCard item={nextItem} />
      {laterItems.length > 0 && (
        <RowCard title={t('dashboard.later')}>
          {laterItems.map((item) => (
            <ItemRow key={item.id} item={item} withDay />
          ))}
        </RowCard>
      )}
    </>
  );
}
