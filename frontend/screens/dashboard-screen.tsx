import { CalendarProblems } from '@/components/calendar/calendar-problems';
import { MeetingSection } from '@/components/dashboard/meeting-section';
import { NextItems } from '@/components/dashboard/next-items';
import {
  FirstContactPrompt,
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
      <MeetingSection view="awaitingMe" />
      <QueryState query={upcoming}>{(items) => <NextItems items={items} />}</QueryState>
      <Button
        variant="accent"
        icon="add"
        label={t('screens.NewMeeting')}
        onPress={() => navigation.navigate('NewMeeting')}
      />
      <MeetingSection view="declined" />
      <InvitationsPrompt />
      <NextWeekPrompt />
      <FirstContactPrompt />
    </Screen>
  );
}
