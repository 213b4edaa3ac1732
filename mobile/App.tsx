import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OnboardingScreen } from './app/onboarding/OnboardingScreen';
import { RootNavigator } from './app/RootNavigator';
import { CrashScreen } from './components/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { RuntimeContext, useAppStore } from './lib/hooks/useRuntime';
import { logError } from './lib/logging';
import { createRuntime } from './lib/runtime';
import type { Services } from './lib/services';
import { fontAssets } from './lib/theme/fontAssets';

interface AppProps {
  services: Services;
}

function AppContent(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isCacheRestored = useAppStore('startup', (startup) => startup.isCacheRestored);
  const hasCompletedOnboarding = useAppStore(
    'settings',
    (settings) => settings.hasCompletedOnboarding,
  );
  // After a font error, text falls back to the system font.
  const isReady = isCacheRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return hasCompletedOnboarding ? <RootNavigator /> : <OnboardingScreen />;
}

function handleRenderError(error: unknown): void {
  logError('Rendering failed', error);
  hideSplashScreen();
}

export function App({ services }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <RuntimeContext value={runtime}>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
            <AppContent />
          </ErrorBoundary>
        </RuntimeContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
