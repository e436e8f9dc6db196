import { useRuntime } from '@/context/runtime-context';
import { SignInScreen } from '@/screens/sign-in-screen';
import { AppStack, Stack } from './app-stack';

/** Has no `linking`, so a pending link stays untouched for the signed-in navigator to open. */
export function SignedOutNavigator() {
  const { pendingLink } = useRuntime();
  const linkedLegalNames = ['Privacy', 'Terms'].filter((name) =>
    pendingLink.getUrl()?.endsWith(`/${name.toLowerCase()}`),
  );
  const routes = ['SignIn', ...linkedLegalNames].map((name) => ({ name }));
  return (
    <AppStack initialState={{ routes }}>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ headerShown: false, contentStyle: null }}
      />
    </AppStack>
  );
}
