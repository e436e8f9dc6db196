import type { Meeting } from '@pora/core/api';
import { hasEnded } from '@pora/core/meetings';
import { useTranslation } from '@/context/appearance-context';
import { useNow } from '@/hooks/use-time';
import { Tag } from '../ui/tag';

export const STATUS_TONES = {
  draft: 'neutral',
  pending: 'warning',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
  unconfirmed: 'neutral',
} as const;

export interface MeetingProps {
  meeting: Meeting;
}

export function StatusTag({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const now = useNow();
  const status =
    meeting.status === 'pending' && hasEnded(meeting, now) ? 'unconfirmed' : meeting.status;
  return <Tag label={t(`meetings.status.${status}`)} tone={STATUS_TONES[status]} />;
}
