import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, hasErrorCode } from '@pora/core/api';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useTranslation } from '@/context/appearance-context';
import { useApiMutation } from '@/hooks/use-api';
import { formatError } from '@/locales/formatters';
import { showToast } from '@/services/toast';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormTextField } from '../ui/form-fields';
import { EMAIL_INPUT_PROPS } from '../ui/text-field';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailInvitationForm() {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { email: '' } });
  const { mutate, isPending } = useApiMutation({
    mutationFn: (api, email: string) => api.createInvitation({ body: { channel: 'email', email } }),
    topics: ['contacts'],
    onSuccess() {
      reset();
      showToast(t('invitations.sent'));
    },
    onError: (error) =>
      showToast(
        hasErrorCode(error, 'own_invite') ? t('invitations.ownAddress') : formatError(t, error),
        { type: 'error' },
      ),
  });
  const sendInvitation = () => void handleSubmit(({ email }) => mutate(email))();
  return (
    <Card>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('invitations.address')}
        errorMessage={t('signIn.emailError')}
        onSubmitEditing={sendInvitation}
      />
      <AppText variant="detail" color="textMuted">
        {t('invitations.emailHint')}
      </AppText>
      <Button
        icon="mail-outline"
        label={t('invitations.send')}
        isBusy={isPending}
        onPress={sendInvitation}
      />
    </Card>
  );
}
