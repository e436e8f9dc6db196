import { CalendarProblems } from '@/components/calendar/calendar-problems';
import { AwaitingResponse } from '@/components/dashboard/awaiting-response';
import { NextItems } from '@/components/dashboard/next-items';
import {
  InvitationsPrompt,
  NamePrompt,
  NextWeekPrompt,
  TimeZonePrompt,
} from '@/components/dashboard/prompts';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useTranslation } from '@/context/appearance-context';
import { useUpcomingItems } from '@/hooks/use-calendar-items';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const upcoming = useUpcomingItems();
  return (
    <Screen isRefreshable>
      <NamePrompt />
      <TimeZonePrompt />
      <CalendarProblems />
      <QueryState query={upcoming}>{(items) => <NextItems items={items} />}</QueryState>
      <Button
        variant="accent"
        icon="add"
        label={t('screens.NewMeeting')}
        onPress={() => navigation.navigate('NewMeeting')}
      />
      <AwaitingResponse />
      <InvitationsPrompt />
      <NextWeekPrompt />
    </Screen>
  );
}
