import { ApiError } from '@pora/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { formatError } from '@/locales/formatters';
import { ConnectionError } from '@/services/api/connection-error';
import { showToast } from '@/services/toast';
import { useStore } from './use-store';

export interface Challenge {
  email: string;
  /** Set when the code confirms the address of a Google account. */
  idToken?: string;
}

type Step =
  | { type: 'sendCode'; challenge: Challenge }
  | { type: 'verifyCode'; challenge: Challenge; code: string }
  | { type: 'google' };

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn(timeZone: string) {
  const { publicApi, session, authorizeWithGoogle, isOnline } = useRuntime();
  const { t, locale } = useTranslation();
  const [challenge, setChallenge] = useState<Challenge | null>(null);

  async function sendCode(next: Challenge): Promise<void> {
    await publicApi.requestEmailCode({ body: { email: next.email, locale } });
    if (challenge) showToast(t('signIn.resent'));
    setChallenge(next);
  }

  async function verifyCode({ email, idToken }: Challenge, code: string): Promise<void> {
    const body = { code, timeZone, locale };
    const credentials = idToken
      ? await publicApi.signInWithGoogle({ body: { ...body, idToken } })
      : await publicApi.verifyEmailCode({ body: { ...body, email } });
    await session.signIn(credentials);
  }

  async function continueWithGoogle(): Promise<void> {
    const grant = await authorizeWithGoogle('signIn');
    if (!grant) return;
    const { idToken } = await publicApi.exchangeGoogleGrant({ body: grant });
    await publicApi.signInWithGoogle({ body: { idToken, timeZone, locale } }).then(
      (credentials) => session.signIn(credentials),
      (error: unknown) => {
        if (!(error instanceof ApiError) || !error.details.email) throw error;
        return sendCode({ email: error.details.email, idToken });
      },
    );
  }

  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn(step: Step) {
      if (step.type === 'google') return continueWithGoogle();
      return step.type === 'sendCode'
        ? sendCode(step.challenge)
        : verifyCode(step.challenge, step.code);
    },
  });
  const isOffline = !useStore(isOnline) || error instanceof ConnectionError;

  return {
    challenge,
    pendingStep: isPending ? variables.type : null,
    errorMessage: isOffline ? t('signIn.offline') : error && formatError(t, error),
    runStep: mutate,
    restartFlow: () => {
      reset();
      setChallenge(null);
    },
  };
}
