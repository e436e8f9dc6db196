import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ScreenBar } from '@/components/ui/screen';
import { useRuntime } from '@/context/runtime-context';
import { useStore } from '@/hooks/use-store';
import { layout } from '@/styles/primitives';
import type { Credentials } from '@pora/core/api';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DEMO_PEOPLE } from '../scenarios/demo-people';

interface DemoSignInProps {
  origin: string;
}

/** One-tap sign-in as a demo person, shown under the app while nobody is signed in. */
export function DemoSignIn({ origin }: DemoSignInProps) {
  const { session } = useRuntime();
  const account = useStore(session.account);
  if (account) return null;

  async function signInAs(personKey: string): Promise<void> {
    const response = await fetch(`${origin}/dev/sign-in/${personKey}`, { method: 'POST' });
    await session.signIn((await response.json()) as Credentials);
  }

  return (
    <SafeAreaView edges={['bottom']}>
      <ScreenBar>
        <AppText variant="overline">Demo sign-in</AppText>
        <View style={layout.row}>
          {Object.keys(DEMO_PEOPLE).map((key) => (
            <Button
              key={key}
              variant="secondary"
              isSmall
              label={key}
              onPress={() => void signInAs(key)}
              style={layout.grow}
            />
          ))}
        </View>
      </ScreenBar>
    </SafeAreaView>
  );
}
