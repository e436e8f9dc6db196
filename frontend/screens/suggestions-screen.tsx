import { NoCommonTime } from '@/components/scheduling/no-common-time';
import { SuggestionCard } from '@/components/scheduling/suggestion-card';
import { AppText } from '@/components/ui/app-text';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useTranslation } from '@/context/appearance-context';
import { useProposal, useSearchResult } from '@/hooks/use-search';
import { formatDuration, formatNames } from '@/locales/formatters';
import type { ScreenProps } from '@/types/routes';

export function SuggestionsScreen({ route }: ScreenProps<'Suggestions'>) {
  const { t } = useTranslation();
  const query = useSearchResult(route.params.draftId);
  const { isProposing, proposeTime } = useProposal(route.params.draftId);
  return (
    <Screen isRefreshable>
      <QueryState query={query}>
        {(result) => (
          <>
            <AppText role="heading" variant="title">
              {result.meeting.title}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {`${formatDuration(t, result.meeting.durationMin)} · ${formatNames(
                t,
                result.people.slice(1).map(({ displayName }) => displayName),
              )}`}
            </AppText>
            {result.suggestions.map((suggestion) => (
              <SuggestionCard
                key={suggestion.startAt}
                suggestion={suggestion}
                result={result}
                isDisabled={isProposing}
                onPropose={() => proposeTime(suggestion.startAt)}
              />
            ))}
            {result.explanation && (
              <NoCommonTime result={result} explanation={result.explanation} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
