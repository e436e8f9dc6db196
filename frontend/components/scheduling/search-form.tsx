import { LIMITS, type Contact, type SearchRequest } from '@pora/core/api';
import { MINUTES_PER_DAY, SLOT_MINUTES } from '@pora/core/time';
import { Controller } from 'react-hook-form';
import { useTranslation } from '@/context/appearance-context';
import { useSearchForm } from '@/hooks/use-search-form';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { FieldPair } from '../ui/field';
import { FormDateTimeField, FormSelectField, FormTextField } from '../ui/form-fields';
import { listDurationOptions, listTimeOptions } from '../ui/options';
import { Screen } from '../ui/screen';
import { ParticipantPicker } from './participant-picker';

interface SearchFormProps {
  contacts: Contact[];
  prefill: Partial<SearchRequest>;
}

export function SearchForm({ contacts, prefill }: SearchFormProps) {
  const { t } = useTranslation();
  const keepContacts = (ids: string[] = []) =>
    ids.filter((id) => contacts.some((contact) => contact.id === id));
  const { control, minDate, maxDate, isSearching, findTimes } = useSearchForm({
    ...prefill,
    participantIds: keepContacts(prefill.participantIds),
  });
  const dateProps = {
    control,
    mode: 'date',
    minDate,
    maxDate,
    errorMessage: t('scheduling.rangeError'),
  } as const;
  const anyTime = { value: null, label: t('scheduling.anyTime') };

  return (
    <Screen
      footer={
        <Button
          icon="search"
          label={t('scheduling.findTimes')}
          isBusy={isSearching}
          onPress={findTimes}
        />
      }
    >
      {prefill.replacesId ? <Banner message={t('scheduling.rescheduleHint')} /> : null}
      {keepContacts(prefill.participantIds).length < (prefill.participantIds?.length ?? 0) && (
        <Banner tone="warning" message={t('scheduling.droppedParticipants')} />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('common.title')}
        placeholder={t('scheduling.titlePlaceholder')}
        errorMessage={t('common.titleError')}
        autoFocus={!prefill.title}
      />
      <Controller
        control={control}
        name="participantIds"
        render={({ field, fieldState }) => (
          <ParticipantPicker
            contacts={contacts}
            selectedIds={keepContacts(field.value)}
            onChange={field.onChange}
            error={fieldState.invalid ? t('scheduling.participantsError') : undefined}
          />
        )}
      />
      <FormSelectField
        control={control}
        name="durationMin"
        label={t('common.duration')}
        options={listDurationOptions(t, LIMITS.meetingDurationMin)}
      />
      <FieldPair>
        <FormDateTimeField {...dateProps} name="rangeStart" label={t('common.from')} />
        <FormDateTimeField {...dateProps} name="rangeEnd" label={t('common.to')} />
      </FieldPair>
      <FieldPair>
        <FormSelectField
          control={control}
          name="dayStartMin"
          label={t('scheduling.earliest')}
          options={[anyTime, ...listTimeOptions(0, MINUTES_PER_DAY - SLOT_MINUTES)]}
        />
        <FormSelectField
          control={control}
          name="dayEndMin"
          label={t('scheduling.latest')}
          errorMessage={t('scheduling.boundsError')}
          options={[anyTime, ...listTimeOptions(SLOT_MINUTES, MINUTES_PER_DAY)]}
        />
      </FieldPair>
    </Screen>
  );
}
