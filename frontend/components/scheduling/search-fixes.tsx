import type { Explanation, SearchRequest, SearchResult } from '@pora/core/api';
import { getWidestRange } from '@pora/core/scheduling';
import { useTranslation } from '@/context/appearance-context';
import { useProfile } from '@/hooks/use-profile';
import { toSearchRequest, useRunSearch } from '@/hooks/use-search';
import { useNow } from '@/hooks/use-time';
import { formatDuration } from '@/locales/formatters';
import type { Translate } from '@/locales/types';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';

interface Fix {
  label: string;
  icon: IconName;
  change: Partial<SearchRequest>;
}

export interface EmptyResultProps {
  result: SearchResult;
  explanation: Explanation;
}

function listFixes(t: Translate, { result, explanation }: EmptyResultProps): Fix[] {
  const { widerRange, shorterDurationMin, fitsWithoutDayBounds, excludableIds } = explanation;
  const { participantIds } = toSearchRequest(result.meeting);
  const fixes: Fix[] = [];
  if (widerRange)
    fixes.push({ label: t('scheduling.wider'), icon: 'calendar-outline', change: widerRange });
  if (fitsWithoutDayBounds) {
    fixes.push({
      label: t('scheduling.withoutBounds'),
      icon: 'sunny-outline',
      change: { dayStartMin: null, dayEndMin: null },
    });
  }
  if (shorterDurationMin) {
    const label = t('scheduling.shorter', { duration: formatDuration(t, shorterDurationMin) });
    fixes.push({ label, icon: 'timer-outline', change: { durationMin: shorterDurationMin } });
  }
  for (const person of result.people.filter(({ id }) => excludableIds.includes(id))) {
    const change = { participantIds: participantIds.filter((id) => id !== person.id) };
    fixes.push({
      label: t('scheduling.without', { name: person.displayName }),
      icon: 'person-remove-outline',
      change,
    });
  }
  return fixes;
}

/** Each single change that the server found to give a result, one tap away. */
export function SearchFixes(props: EmptyResultProps) {
  const { t } = useTranslation();
  const { mutate: runSearch } = useRunSearch();
  const fixes = listFixes(t, props);
  const request = toSearchRequest(props.result.meeting);
  const widestRange = getWidestRange(useNow(), useProfile().timeZone);

  if (fixes.length === 0) {
    // Widening alone gives no result, but a wider range may allow one of the other changes.
    const isWidest =
      request.rangeStart === widestRange.rangeStart && request.rangeEnd === widestRange.rangeEnd;
    return isWidest ? null : (
      <Button
        variant="secondary"
        label={t('scheduling.wider')}
        onPress={() => runSearch({ ...request, ...widestRange })}
      />
    );
  }
  return (
    <RowCard title={t('scheduling.fixes')}>
      {fixes.map(({ label, icon, change }) => (
        <ListRow
          key={JSON.stringify(change)}
          title={label}
          leading={<Icon name={icon} />}
          onPress={() => runSearch({ ...request, ...change })}
        />
      ))}
    </RowCard>
  );
}
