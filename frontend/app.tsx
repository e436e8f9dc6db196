import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '@/components/app/appearance-provider';
import { CrashScreen } from '@/components/app/crash-screen';
import { SheetProvider } from '@/components/app/sheet-provider';
import { ToastHost } from '@/components/app/toast-host';
import { AccountContext } from '@/context/account-context';
import { RuntimeContext, useRuntime } from '@/context/runtime-context';
import { useStore } from '@/hooks/use-store';
import { SignedInNavigator } from '@/navigation/signed-in-navigator';
import { SignedOutNavigator } from '@/navigation/signed-out-navigator';
import { startRuntime, type Runtime } from '@/services/runtime';
import type { Services } from '@/services/services';
import { fontAssets } from '@/styles/fonts';
import { layout } from '@/styles/primitives';

void preventAutoHideAsync();

function AccountScope() {
  const { session, publicQueryClient, pendingLink } = useRuntime();
  const account = useStore(session.account);
  return (
    <QueryClientProvider key={account?.token} client={account?.queryClient ?? publicQueryClient}>
      <AccountContext value={account}>
        <ErrorBoundary FallbackComponent={CrashScreen} onReset={pendingLink.clearUrl}>
          <SheetProvider>{account ? <SignedInNavigator /> : <SignedOutNavigator />}</SheetProvider>
        </ErrorBoundary>
      </AccountContext>
    </QueryClientProvider>
  );
}

interface AppProps {
  services: Services;
  /** Rendered under the app, inside its runtime and appearance contexts. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    // A font that fails to load falls back to the system's.
    const fontLoading = Promise.allSettled([loadAsync(fontAssets)]);
    void Promise.all([startRuntime(services), fontLoading]).then(([started]) =>
      setRuntime(started),
    );
  }, [services]);

  if (!runtime) return null;
  return (
    <GestureHandlerRootView onLayout={hideSplashScreen}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <AppearanceProvider>
            <StatusBar style="light" />
            <KeyboardAvoidingView behavior="padding" style={layout.fill}>
              <AccountScope />
              {children}
            </KeyboardAvoidingView>
            <ToastHost />
          </AppearanceProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
