import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { formatParticipantName } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { Avatar } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Tag } from '../ui/tag';
import { STATUS_TONES, type MeetingProps } from './status-tag';

export function ParticipantList({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  return (
    <RowCard title={t('scheduling.participants')}>
      {meeting.participants.map((participant) => {
        const { userId, response } = participant;
        const name = formatParticipantName(t, participant);
        return (
          <ListRow key={userId} title={name} leading={<Avatar name={name} />}>
            <View style={layout.wrap}>
              <Tag label={t(`meetings.responses.${response}`)} tone={STATUS_TONES[response]} />
              {userId === meeting.organizerId && (
                <Tag label={t('meetings.organizer')} tone="info" />
              )}
            </View>
          </ListRow>
        );
      })}
    </RowCard>
  );
}
