import { useSignIn } from '@/hooks/use-sign-in';
import { Banner } from '../ui/banner';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

interface SignInFormProps {
  timeZone: string;
}

export function SignInForm({ timeZone }: SignInFormProps) {
  const flow = useSignIn(timeZone);
  return (
    <>
      {flow.errorMessage !== null && <Banner tone="danger" message={flow.errorMessage} />}
      {flow.challenge ? <CodeStep {...flow} challenge={flow.challenge} /> : <EmailStep {...flow} />}
    </>
  );
}
