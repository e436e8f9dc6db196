import { useTranslation } from '@/context/appearance-context';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { formatParticipantName } from '@/locales/formatters';
import { PushPermissionBanner } from '../notifications/push-permission-banner';
import { Banner } from '../ui/banner';
import type { MeetingProps } from './status-tag';

export function MeetingBanners({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { replacedById, organizerId, participants, warnings = [], ownClashes = [] } = meeting;
  const warnedNames = participants
    .filter(
      ({ userId }) =>
        userId !== organizerId && warnings.some((warning) => warning.userId === userId),
    )
    .map((participant) => formatParticipantName(t, participant));
  return (
    <>
      {replacedById !== null && (
        <Banner
          message={t('meetings.replaced')}
          actions={[
            {
              label: t('meetings.openReplacement'),
              onPress: () => navigation.push('MeetingDetail', { meetingId: replacedById }),
            },
          ]}
        />
      )}
      {ownClashes.map((clash) => (
        <Banner key={clash} tone="warning" message={t(`meetings.clashes.${clash}`)} />
      ))}
      {warnedNames.length > 0 && (
        <Banner tone="warning" message={t('meetings.warning', { names: warnedNames.join(', ') })} />
      )}
      {meeting.status === 'pending' && <PushPermissionBanner isOffer />}
    </>
  );
}
