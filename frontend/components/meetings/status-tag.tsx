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
  rescheduled: 'neutral',
} as const;

export interface MeetingProps {
  meeting: Meeting;
}

function getShownStatus(meeting: Meeting, now: number): keyof typeof STATUS_TONES {
  if (meeting.status === 'pending' && hasEnded(meeting, now)) return 'unconfirmed';
  return meeting.status === 'cancelled' && meeting.replacedById ? 'rescheduled' : meeting.status;
}

export function StatusTag({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const status = getShownStatus(meeting, useNow());
  return <Tag label={t(`meetings.status.${status}`)} tone={STATUS_TONES[status]} />;
}
