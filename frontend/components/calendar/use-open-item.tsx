import type { CalendarItem } from '@pora/core/calendar';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatItemSource, formatItemTitle } from '@/locales/formatters';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';

/** Opens a meeting's detail, an event's editor, or a read-only sheet for an imported event. */
export function useOpenItem(item: CalendarItem) {
  const { t } = useTranslation();
  const { showSheet } = useSheets();
  const { formatItemTime } = useTimeFormatters();
  const navigation = useStackNavigation();
  return () => {
    if (item.source === 'meeting')
      return navigation.navigate('MeetingDetail', { meetingId: item.id });
    if (item.source === 'event') return navigation.navigate('EventEditor', { eventId: item.id });
    showSheet(
      formatItemTitle(t, item),
      <>
        <AppText>{`${formatItemTime(item, { withDay: true })} · ${formatItemSource(t, item)}`}</AppText>
        <Banner icon="lock-closed" message={t('calendar.readOnly')} />
      </>,
    );
  };
}
