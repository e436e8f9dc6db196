import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@pora/core/api';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useTranslation } from '@/context/appearance-context';
import { useHasGoogle } from '@/hooks/use-auth-options';
import type { SignInFlow } from '@/hooks/use-sign-in';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { FormTextField } from '../ui/form-fields';
import { EMAIL_INPUT_PROPS } from '../ui/text-field';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailStep({ pendingStep, runStep }: SignInFlow) {
  const { t } = useTranslation();
  const hasGoogle = useHasGoogle();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const sendCode = () =>
    void handleSubmit((challenge) => runStep({ type: 'sendCode', challenge }))();
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('signIn.email')}
        errorMessage={t('signIn.emailError')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button label={t('signIn.sendCode')} isBusy={pendingStep === 'sendCode'} onPress={sendCode} />
      {hasGoogle && (
        <>
          <AppText variant="detail" color="textMuted" style={layout.centerText}>
            {t('signIn.or')}
          </AppText>
          <Button
            variant="secondary"
            icon="logo-google"
            label={t('signIn.google')}
            isBusy={pendingStep === 'google'}
            onPress={() => runStep({ type: 'google' })}
          />
        </>
      )}
    </>
  );
}
