import { zodResolver } from '@hookform/resolvers/zod';
import { dateSchema, eventFieldsSchema, type PersonalEvent } from '@pora/core/api';
import {
  formatMinuteOfDay,
  HOUR_MS,
  parseMinuteOfDay,
  toInstant,
  toIsoInstant,
  toWallTime,
  type WallTime,
} from '@pora/core/time';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { useTranslation } from '@/context/appearance-context';
import { showToast } from '@/services/toast';
import { useApiMutation } from './use-api';
import { useDiscardGuard } from './use-discard-guard';
import { useProfile } from './use-profile';
import { useStackNavigation } from './use-stack-navigation';
import { useNow, useTimeFormatters } from './use-time';

const formSchema = eventFieldsSchema
  .omit({ startAt: true })
  .extend({ date: dateSchema, time: z.iso.time() });
type FormValues = z.output<typeof formSchema>;

const NEW_EVENT_FIELDS = { title: '', kind: 'block', durationMin: 60, reminderMin: null } as const;

function toStartFields({ date, minuteOfDay }: WallTime) {
  return { date, time: formatMinuteOfDay(minuteOfDay) };
}

function getNextFullHour(
  now: number,
  timeZone: string,
  preferredDate: string | undefined,
): WallTime {
  const { date, minuteOfDay } = toWallTime(now + HOUR_MS, timeZone);
  return {
    date: dateSchema.safeParse(preferredDate).data ?? date,
    minuteOfDay: minuteOfDay - (minuteOfDay % 60),
  };
}

export function useEventForm(event: PersonalEvent | undefined, preferredDate: string | undefined) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormatters();
  const navigation = useStackNavigation();
  const { timeZone } = useProfile();
  const now = useNow();
  // One ID for the life of the form makes a retried save idempotent.
  const [id] = useState(() => event?.id ?? randomUUID());
  const savedValues = event && {
    ...event,
    ...toStartFields(toWallTime(Date.parse(event.startAt), timeZone)),
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: savedValues ?? {
      ...NEW_EVENT_FIELDS,
      ...toStartFields(getNextFullHour(now, timeZone, preferredDate)),
    },
    // The form opens from cache, so untouched fields must follow the refetched event.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });

  const saving = useApiMutation({
    mutationFn(api, { date, time, ...fields }: FormValues) {
      const startAt = toIsoInstant(toInstant(date, parseMinuteOfDay(time), timeZone));
      if (!savedValues) return api.createEvent({ body: { ...fields, id, startAt } });
      // Converting an unchanged start would move it from a repeated hour's second pass to the first.
      const hasMoved = date !== savedValues.date || time !== savedValues.time;
      return api.updateEvent({ params: { id }, body: hasMoved ? { ...fields, startAt } : fields });
    },
    topics: ['events'],
    onSuccess: ({ startAt }) =>
      showToast(t('events.saved', { time: formatDateTime(Date.parse(startAt)) })),
  });
  const deletion = useApiMutation({
    mutationFn: (api) => api.deleteEvent({ params: { id } }),
    topics: ['events'],
  });

  // Leaving happens in an effect so that the discard guard has been lifted first.
  const isFinished = saving.isSuccess || deletion.isSuccess;
  useDiscardGuard(useFormState({ control }).isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitForm = handleSubmit((values) => saving.mutate(values));
  return {
    control,
    saveEvent: () => void submitForm(),
    isSaving: saving.isPending,
    deleteEvent: () => deletion.mutate(),
  };
}
