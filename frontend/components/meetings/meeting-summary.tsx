import { getMeetingInterval } from '@pora/core/meetings';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatProgress } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { useCardStyles } from '../ui/card';
import { StatusTag, type MeetingProps } from './status-tag';

export function MeetingSummary({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const { formatInterval } = useTimeFormatters();
  const cardStyles = useCardStyles();
  const interval = getMeetingInterval(meeting);
  return (
    <View testID="meeting-summary" style={cardStyles.lead}>
      <View style={layout.wrap}>
        <StatusTag meeting={meeting} />
        <AppText variant="label" color="onBrandMuted">
          {formatProgress(t, meeting.participants)}
        </AppText>
      </View>
      <AppText role="heading" variant="display" color="onBrand" selectable>
        {meeting.title ?? t('meetings.untitled')}
      </AppText>
      {interval && <AppText color="onBrand">{formatInterval(interval, 'long')}</AppText>}
    </View>
  );
}
