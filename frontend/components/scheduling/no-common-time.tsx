import { useTranslation } from '@/context/appearance-context';
import { useApiMutation } from '@/hooks/use-api';
import { useOpenAvailability } from '@/hooks/use-open-availability';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { showToast } from '@/services/toast';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { SearchFixes, type EmptyResultProps } from './search-fixes';

export function NoCommonTime({ result, explanation }: EmptyResultProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openAvailability = useOpenAvailability();
  const { id: draftId, organizerId } = result.meeting;
  const { unmarkedIds } = explanation;
  const contacts = result.people.filter(({ id }) => id !== organizerId);
  const unmarkedContacts = contacts.filter(({ id }) => unmarkedIds.includes(id));
  const contactIds = (unmarkedIds.length > 0 ? unmarkedContacts : contacts).map(({ id }) => id);
  const request = useApiMutation({
    mutationFn: (api) => api.requestAvailability({ body: { contactIds } }),
    onSuccess: ({ notifiedIds }) =>
      showToast(t(notifiedIds.length > 0 ? 'scheduling.asked' : 'scheduling.alreadyAsked')),
  });
  const askAction = {
    label: t('scheduling.askToUpdate'),
    isBusy: request.isPending,
    onPress: request.mutate,
  };

  return (
    <>
      <EmptyState icon="calendar-clear-outline" message={t('scheduling.noCommonTime')} />
      {unmarkedIds.length === 0 && (
        <Banner message={t('scheduling.noOverlap')} actions={[askAction]} />
      )}
      {unmarkedIds.includes(organizerId) && (
        <Banner
          tone="warning"
          message={t('scheduling.ownUnmarked')}
          actions={[
            {
              label: t('dashboard.setAvailability'),
              onPress: openAvailability,
            },
          ]}
        />
      )}
      {unmarkedContacts.length > 0 && (
        <Banner
          tone="warning"
          message={t('scheduling.unmarked', {
            names: unmarkedContacts.map(({ displayName }) => displayName).join(', '),
          })}
          actions={[askAction]}
        />
      )}
      <SearchFixes result={result} explanation={explanation} />
      <Button
        variant="secondary"
        label={t('scheduling.editSearch')}
        onPress={() => navigation.popTo('NewMeeting', { sourceId: draftId })}
      />
    </>
  );
}
