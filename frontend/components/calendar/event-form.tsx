import { EVENT_KINDS, LIMITS, type PersonalEvent } from '@pora/core/api';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useSheets } from '@/context/sheet-context';
import { useEventForm } from '@/hooks/use-event-form';
import { formatDuration } from '@/locales/formatters';
import type { Translate } from '@/locales/types';
import { PushPermissionBanner } from '../notifications/push-permission-banner';
import { Button } from '../ui/button';
import { FieldPair } from '../ui/field';
import { FormDateTimeField, FormSelectField, FormTextField } from '../ui/form-fields';
import { listDurationOptions } from '../ui/options';
import { Screen } from '../ui/screen';

const REMINDER_OFFSETS_MIN = [null, 0, 5, 10, 15, 30, 60, 24 * 60];

function formatReminder(t: Translate, offsetMin: number | null): string {
  if (offsetMin === null) return t('events.noReminder');
  return offsetMin === 0
    ? t('events.atStart')
    : t('events.before', { duration: formatDuration(t, offsetMin) });
}

interface EventFormProps {
  event?: PersonalEvent;
  date?: string;
}

export function EventForm({ event, date }: EventFormProps) {
  const { t } = useTranslation();
  const { reminders } = useRuntime();
  const { askToConfirm } = useSheets();
  const { control, saveEvent, isSaving, deleteEvent } = useEventForm(event, date);
  const reminderMin = useWatch({ control, name: 'reminderMin' });
  const reminderOptions = [...new Set([...REMINDER_OFFSETS_MIN, reminderMin])].map((value) => ({
    value,
    label: formatReminder(t, value),
  }));
  const confirmDeletion = () =>
    askToConfirm({
      title: t('events.deleteTitle'),
      confirmLabel: t('events.deleteConfirm'),
      isDestructive: true,
      onConfirm: deleteEvent,
    });

  return (
    <Screen footer={<Button label={t('common.save')} isBusy={isSaving} onPress={saveEvent} />}>
      <FormTextField
        control={control}
        name="title"
        label={t('common.title')}
        errorMessage={t('common.titleError')}
        autoFocus={!event}
      />
      <FieldPair>
        <FormDateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('events.date')}
          errorMessage={t('events.dateError')}
        />
        <FormDateTimeField
          control={control}
          name="time"
          mode="time"
          label={t('events.startTime')}
          errorMessage={t('events.startTimeError')}
        />
      </FieldPair>
      <FormSelectField
        control={control}
        name="durationMin"
        label={t('common.duration')}
        options={listDurationOptions(t, LIMITS.eventDurationMin)}
      />
      <FormSelectField
        control={control}
        name="kind"
        label={t('events.kind')}
        options={EVENT_KINDS.map((value) => ({ value, label: t(`events.kinds.${value}`) }))}
      />
      {reminders && (
        <FormSelectField
          control={control}
          name="reminderMin"
          label={t('events.reminder')}
          options={reminderOptions}
        />
      )}
      {reminders && reminderMin !== null && <PushPermissionBanner />}
      {event && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('events.delete')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
