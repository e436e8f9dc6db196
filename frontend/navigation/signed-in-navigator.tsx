import { AccountEffects } from '@/components/app/account-effects';
import { useRuntime } from '@/context/runtime-context';
import { AcceptInviteScreen } from '@/screens/accept-invite-screen';
import { ContactDetailScreen } from '@/screens/contact-detail-screen';
import { EventEditorScreen } from '@/screens/event-editor-screen';
import { InviteScreen } from '@/screens/invite-screen';
import { MeetingDetailScreen } from '@/screens/meeting-detail-screen';
import { NewMeetingScreen } from '@/screens/new-meeting-screen';
import { NoticesScreen } from '@/screens/notices-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { SuggestionsScreen } from '@/screens/suggestions-screen';
import { AppStack, Stack } from './app-stack';
import { linking } from './linking';
import { Tabs } from './tabs';
import { HomeBar } from './top-bar';

// The tab bar applies the bottom inset itself.
const TABS_OPTIONS = { header: () => <HomeBar />, contentStyle: null };

export function SignedInNavigator() {
  const { pendingLink } = useRuntime();
  return (
    <AppStack
      linking={{ ...linking, getInitialURL: pendingLink.getUrl }}
      effects={<AccountEffects />}
    >
      <Stack.Screen name="Tabs" component={Tabs} options={TABS_OPTIONS} />
      <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
      <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
      <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
      <Stack.Screen
        name="EventEditor"
        component={EventEditorScreen}
        getId={({ params }) => params?.eventId}
      />
      <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="Notices" component={NoticesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </AppStack>
  );
}
