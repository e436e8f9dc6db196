import { getMeetingInterval } from '@pora/core/meetings';
import { formatTimeRange, getLocalDate } from '@pora/core/time';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useProfile } from '@/hooks/use-profile';
import { useTimeFormatters } from '@/hooks/use-time';
import { translateZoneCity } from '@/locales';
import { formatProgress } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { LeadTitle, useCardStyles } from '../ui/card';
import { StatusTag, type MeetingProps } from './status-tag';

export function MeetingSummary({ meeting }: MeetingProps) {
  const { t, locale } = useTranslation();
  const { formatDay } = useTimeFormatters();
  const { timeZone } = useProfile();
  const cardStyles = useCardStyles();
  const interval = getMeetingInterval(meeting);
  return (
    <View testID="meeting-summary" style={cardStyles.lead}>
      <View style={layout.wrap}>
        <StatusTag meeting={meeting} />
        {meeting.status !== 'cancelled' && (
          <AppText variant="label" color="onBrandMuted">
            {formatProgress(t, meeting.participants)}
          </AppText>
        )}
      </View>
      <LeadTitle>{meeting.title ?? t('meetings.untitled')}</LeadTitle>
      {interval && (
        <View>
          <AppText color="onBrand">
            {formatDay(getLocalDate(interval.start, timeZone), 'long')}
          </AppText>
          <AppText
            variant="heading"
            color="onBrand"
          >{`${formatTimeRange(interval, timeZone)} · ${translateZoneCity(timeZone, locale)}`}</AppText>
        </View>
      )}
    </View>
  );
}
