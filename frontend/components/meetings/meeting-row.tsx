import { getMeetingInterval } from '@pora/core/meetings';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useProfile } from '@/hooks/use-profile';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatNames, formatParticipantName } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { ListRow } from '../ui/list-row';
import { StatusTag, type MeetingProps } from './status-tag';

const MAX_NAME_COUNT = 1;

export function MeetingRow({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const { formatInterval } = useTimeFormatters();
  const navigation = useStackNavigation();
  const profile = useProfile();
  const interval = getMeetingInterval(meeting);
  const otherNames = meeting.participants
    .filter(({ userId }) => userId !== profile.id)
    .map((participant) => formatParticipantName(t, participant));
  return (
    <ListRow
      title={meeting.title ?? t('meetings.untitled')}
      subtitle={interval ? formatInterval(interval) : undefined}
      onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}
    >
      <View style={layout.row}>
        <StatusTag meeting={meeting} />
        <AppText variant="detail" color="textMuted" numberOfLines={2} style={layout.fill}>
          {formatNames(t, otherNames, MAX_NAME_COUNT)}
        </AppText>
      </View>
    </ListRow>
  );
}
