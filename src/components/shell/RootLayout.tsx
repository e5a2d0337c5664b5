import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { fontSources } from '@/design-system';
import { useLaunch } from '@/hooks/use-launch';

import { AppTheme } from './AppTheme';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { RootStack } from './RootStack';

/** Keeps the splash screen up until the fonts, theme and data are ready for the first frame. */
export function RootLayout(): ReactNode {
  const { isLoaded, failureReason, hasStoredData, retryLoad } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = (areFontsLoaded || fontError !== null) && (isLoaded || failureReason !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppTheme>
      {failureReason ? (
        <DatabaseErrorScreen
          reason={failureReason}
          hasStoredData={hasStoredData}
          onRetry={retryLoad}
        />
      ) : (
        <RootStack />
      )}
    </AppTheme>
  );
}
