import { EventForm } from '@/components/calendar/event-form';
import { QueryPlaceholder } from '@/components/ui/query-state';
import { useApiQuery } from '@/hooks/use-api';
import type { ScreenProps } from '@/types/routes';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { eventId, date } = route.params ?? {};
  const query = useApiQuery(
    'getEvent',
    { params: { id: eventId ?? '' } },
    { enabled: eventId !== undefined },
  );
  if (eventId && !query.data) return <QueryPlaceholder query={query} />;
  return <EventForm event={query.data} date={date} />;
}
