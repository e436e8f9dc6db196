import { getPermissions } from '@pora/core/meetings';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useMeetingActions } from '@/hooks/use-meeting-actions';
import { useProfile } from '@/hooks/use-profile';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useNow } from '@/hooks/use-time';
import { layout } from '@/styles/primitives';
import { Button, type ButtonProps } from '../ui/button';
import { Screen } from '../ui/screen';
import { MeetingBanners } from './meeting-banners';
import { MeetingSummary } from './meeting-summary';
import { ParticipantList } from './participant-list';
import type { MeetingProps } from './status-tag';

export function MeetingDetail({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const permissions = getPermissions(meeting, useProfile().id, useNow());
  const { pendingAction, confirmMeeting, declineMeeting, cancelMeeting, sendReminder } =
    useMeetingActions(meeting);
  const openForm = (mode?: 'reschedule') =>
    navigation.navigate('NewMeeting', { sourceId: meeting.id, mode });

  const candidates: (ButtonProps | false)[] = [
    permissions.canDecline && {
      variant: 'danger',
      label: t('meetings.decline'),
      isBusy: pendingAction === 'decline',
      onPress: declineMeeting,
    },
    permissions.canConfirm && {
      label: t('meetings.confirm'),
      isBusy: pendingAction === 'confirm',
      onPress: confirmMeeting,
    },
    permissions.canCancel && {
      variant: 'danger',
      label: t('meetings.cancel'),
      isBusy: pendingAction === 'cancel',
      onPress: cancelMeeting,
    },
    permissions.canReschedule && {
      variant: 'secondary',
      label: t('meetings.reschedule'),
      onPress: () => openForm('reschedule'),
    },
    permissions.canScheduleAgain && { label: t('meetings.scheduleAgain'), onPress: openForm },
  ];
  const actions = candidates.filter((action) => action !== false);
  const footer = actions.length > 0 && (
    <View style={layout.wrap}>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          isDisabled={pendingAction !== null}
          style={layout.grow}
        />
      ))}
    </View>
  );

  return (
    <Screen isRefreshable footer={footer}>
      <MeetingSummary meeting={meeting} />
      <MeetingBanners meeting={meeting} />
      <ParticipantList meeting={meeting} />
      {permissions.canRemind && (
        <Button
          variant="plain"
          icon="alarm-outline"
          label={t('meetings.remind')}
          isBusy={pendingAction === 'remind'}
          onPress={sendReminder}
        />
      )}
    </Screen>
  );
}
