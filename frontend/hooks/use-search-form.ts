import { zodResolver } from '@hookform/resolvers/zod';
import { searchRequestSchema, type SearchRequest } from '@pora/core/api';
import { findSearchErrors, getWidestRange } from '@pora/core/scheduling';
import { addDays, MINUTES_PER_DAY, type Instant } from '@pora/core/time';
import { useForm, useFormState } from 'react-hook-form';
import { useDiscardGuard } from './use-discard-guard';
import { useProfile } from './use-profile';
import { useRunSearch } from './use-search';
import { useStackNavigation } from './use-stack-navigation';
import { useNow } from './use-time';

// Two weeks always include all of next week.
const DEFAULT_DAYS_AHEAD = 14;
const DEFAULT_FIELDS = {
  title: '',
  durationMin: 60,
  participantIds: [],
  dayStartMin: null,
  dayEndMin: null,
};

function createFormSchema(timeZone: string, now: Instant) {
  return searchRequestSchema.superRefine((search, context) => {
    for (const [field, message] of Object.entries(findSearchErrors({ search, timeZone, now }))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    // The server would answer with no suggestions; the form can name the cause.
    if ((search.dayEndMin ?? MINUTES_PER_DAY) - (search.dayStartMin ?? 0) < search.durationMin) {
      context.addIssue({ code: 'custom', path: ['dayEndMin'], message: 'must allow durationMin' });
    }
  });
}

export function useSearchForm(prefill: Partial<SearchRequest>) {
  const navigation = useStackNavigation();
  const { timeZone } = useProfile();
  const now = useNow();
  const { rangeStart: minDate, rangeEnd: maxDate } = getWidestRange(now, timeZone);
  const keepIfAhead = (date: string | undefined) => (date && date > minDate ? date : undefined);
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(createFormSchema(timeZone, now)),
    defaultValues: {
      ...DEFAULT_FIELDS,
      ...prefill,
      rangeStart: keepIfAhead(prefill.rangeStart) ?? minDate,
      rangeEnd: keepIfAhead(prefill.rangeEnd) ?? addDays(minDate, DEFAULT_DAYS_AHEAD),
    },
  });
  useDiscardGuard(Boolean(useFormState({ control }).dirtyFields.title));

  const search = useRunSearch(({ meeting }) => {
    // The draft now holds the input, so leaving needs no confirmation.
    reset(getValues());
    navigation.navigate('Suggestions', { draftId: meeting.id });
  });
  const submitForm = handleSubmit((request) => search.mutate(request));
  return {
    control,
    minDate,
    maxDate,
    isSearching: search.isPending,
    findTimes: () => void submitForm(),
  };
}
