import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppContext, createAppContextValue } from '@/providers/app-context';
import type { Services } from '@/services/create-services';

const routeContext = require.context('./app');

/** Builds the root component from the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  preventAutoHideAsync().catch(services.device.reportError);
  const contextValue = createAppContextValue(services);
  // Started before the first render, so that the database opens while the router mounts.
  void contextValue.dataStore.getState().loadAll();
  return function App(): ReactNode {
    return (
      <AppContext value={contextValue}>
        <ExpoRoot context={routeContext} />
      </AppContext>
    );
  };
}
