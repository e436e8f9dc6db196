import { emailCodeSchema } from '@pora/core/api';
import { useState } from 'react';
import { useTranslation } from '@/context/appearance-context';
import type { Challenge, SignInFlow } from '@/hooks/use-sign-in';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

interface CodeStepProps extends SignInFlow {
  challenge: Challenge;
}

export function CodeStep({ challenge, pendingStep, runStep, restartFlow }: CodeStepProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const code = emailCodeSchema.safeParse(text).data;

  // A typed, pasted or autofilled code submits itself as soon as it is complete.
  function handleChange(nextText: string): void {
    const nextCode = emailCodeSchema.safeParse(nextText).data;
    setText(nextText);
    setIsMalformed(false);
    if (nextCode && nextCode !== code) runStep({ type: 'verifyCode', challenge, code: nextCode });
  }

  function submitCode(): void {
    setIsMalformed(!code);
    if (code && !pendingStep) runStep({ type: 'verifyCode', challenge, code });
  }

  function resendCode(): void {
    setText('');
    runStep({ type: 'sendCode', challenge });
  }

  return (
    <>
      <AppText role="heading" variant="title">
        {t('signIn.checkInbox')}
      </AppText>
      <AppText color="textMuted">{t('signIn.codeSent', { email: challenge.email })}</AppText>
      <TextField
        label={t('signIn.code')}
        error={isMalformed ? t('signIn.codeError') : undefined}
        value={text}
        onChangeText={handleChange}
        onSubmitEditing={submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('signIn.submit')}
        isBusy={pendingStep === 'verifyCode'}
        onPress={submitCode}
      />
      <Button
        variant="secondary"
        label={t('signIn.resend')}
        isBusy={pendingStep === 'sendCode'}
        onPress={resendCode}
      />
      <Button variant="plain" label={t('signIn.changeEmail')} onPress={restartFlow} />
    </>
  );
}
