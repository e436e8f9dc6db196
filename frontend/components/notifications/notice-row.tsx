import type { Notice, NoticeKind } from '@pora/core/api';
import { renderNotice } from '@pora/core/notices';
import { useTranslation } from '@/context/appearance-context';
import { useOpenNotice } from '@/hooks/use-notices';
import { useProfile } from '@/hooks/use-profile';
import { useTimeFormatters } from '@/hooks/use-time';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Tag } from '../ui/tag';

const ICONS: Record<NoticeKind, IconName> = {
  proposed: 'calendar-outline',
  moved: 'swap-horizontal',
  confirmed: 'checkmark-circle-outline',
  declined: 'close-circle-outline',
  cancelled: 'ban-outline',
  participantLeft: 'person-remove-outline',
  clash: 'warning-outline',
  responseReminder: 'alarm-outline',
  availabilityRequest: 'grid-outline',
  invitationReceived: 'mail-outline',
  invitationAccepted: 'person-add-outline',
};

interface NoticeRowProps {
  notice: Notice;
}

export function NoticeRow({ notice }: NoticeRowProps) {
  const { t, locale } = useTranslation();
  const { timeZone } = useProfile();
  const { formatDateTime } = useTimeFormatters();
  const openNotice = useOpenNotice();
  const message = renderNotice(notice, { locale, timeZone });
  return (
    <ListRow
      title={message.title}
      subtitle={message.body}
      leading={<Icon name={ICONS[notice.kind]} size={24} />}
      trailing={notice.readAt ? undefined : <Tag tone="danger" label={t('notices.unread')} />}
      onPress={() => openNotice(message)}
    >
      <AppText variant="caption" color="textMuted">
        {formatDateTime(Date.parse(notice.createdAt))}
      </AppText>
    </ListRow>
  );
}
