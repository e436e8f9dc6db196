import type { SearchResult, Suggestion } from '@pora/core/api';
import { createInterval, formatTimeRange, getLocalDate } from '@pora/core/time';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useOptionalMeeting } from '@/hooks/use-meeting';
import { useProfile } from '@/hooks/use-profile';
import { createStyleHook } from '@/hooks/use-styles';
import { useTimeFormatters } from '@/hooks/use-time';
import { formatNames } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { radii } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { useCardStyles } from '../ui/card';
import { Icon } from '../ui/icon';
import { Tag } from '../ui/tag';
import { Touchable } from '../ui/touchable';
import { LocalTimes } from './local-times';

interface SuggestionCardProps {
  suggestion: Suggestion;
  result: SearchResult;
  isDisabled: boolean;
  onPropose: () => void;
}

export function SuggestionCard({ suggestion, result, isDisabled, onPropose }: SuggestionCardProps) {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const { formatDay, formatInterval } = useTimeFormatters();
  const { id: ownId, timeZone } = useProfile();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const { score, preferredCount, possibleCount, preferredIds } = suggestion;
  const { maxScore, people } = result;
  const replaced = useOptionalMeeting(result.meeting.replacesId).data;
  const interval = createInterval(suggestion.startAt, result.meeting.durationMin);
  const preferredNames = people
    .filter(({ id }) => preferredIds.includes(id))
    .map(({ id, displayName }) => (id === ownId ? t('common.you') : displayName));

  const confirmProposal = () =>
    askToConfirm({
      title: t('scheduling.proposeTitle'),
      body: t('scheduling.proposeBody', {
        time: formatInterval(interval, 'long'),
        count: people.length - 1,
      }),
      confirmLabel: t('scheduling.propose'),
      onConfirm: onPropose,
    });

  return (
    <Touchable
      testID="suggestion"
      disabled={isDisabled}
      onPress={confirmProposal}
      style={[cardStyles.surface, cardStyles.padded]}
    >
      <View style={layout.wrap}>
        <View style={layout.grow}>
          <AppText variant="label" color="textMuted">
            {formatDay(getLocalDate(interval.start, timeZone), 'long')}
          </AppText>
          <AppText variant="title">{formatTimeRange(interval, timeZone)}</AppText>
        </View>
        {suggestion === result.suggestions.find(({ startAt }) => startAt !== replaced?.startAt) && (
          <Tag tone="success" label={t('scheduling.best')} />
        )}
      </View>
      <View style={layout.row}>
        <View style={styles.track}>
          <View style={[styles.score, { width: `${(100 * score) / maxScore}%` }]} />
        </View>
        <AppText variant="label">{t('scheduling.score', { score, maxScore })}</AppText>
      </View>
      <View style={layout.tightStack}>
        <AppText variant="label">
          {t('scheduling.counts', { preferredCount, possibleCount })}
        </AppText>
        {preferredCount > 0 && (
          <View style={layout.row}>
            <Icon name="star" color="success" size={16} />
            <AppText variant="detail" color="textMuted" style={layout.fill}>
              {possibleCount === 0
                ? t('scheduling.preferredByAll')
                : t('scheduling.preferredBy', { names: formatNames(t, preferredNames) })}
            </AppText>
          </View>
        )}
        <LocalTimes instant={interval.start} people={people} />
      </View>
      {suggestion.startAt === replaced?.startAt && (
        <Banner
          tone="warning"
          message={t(
            replaced.status === 'declined' ? 'scheduling.declinedTime' : 'scheduling.currentTime',
          )}
        />
      )}
      {suggestion.hasPendingClash && (
        <Banner tone="warning" message={t('scheduling.pendingClash')} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.neutralTint },
  score: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.preferred },
}));
