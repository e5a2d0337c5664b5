import '@expo/metro-runtime';
import './panel/frame.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/create-app';
import { expoDependencies } from '@/expo-dependencies';
import { createServices } from '@/services/create-services';

import { isAppClosed, useMountKey } from './app-process';
import { openBrowserConnection } from './browser-connection';
import { browserFileAccess } from './browser-file-access';
import { createPersistentHealthStore } from './health/persistent-health-store';
import { createPersistentScheduler } from './notifications/persistent-scheduler';
import { DevPanel, openPanel } from './panel/DevPanel';

// On by default only on phones. It hides inactive tabs, which would otherwise stay focusable.
enableScreens();

const healthStore = createPersistentHealthStore(openPanel);
const scheduler = createPersistentScheduler(openPanel);
const services = createServices({
  ...expoDependencies,
  openConnection: openBrowserConnection,
  healthStore,
  scheduler,
  files: browserFileAccess,
});
services.reminders.startResponseHandling(services.health.waitUntilIdle);

const App = isAppClosed ? null : createApp(services);

function DevRoot(): ReactNode {
  const mountKey = useMountKey();
  return (
    <div className="frame">
      <DevPanel services={services} healthStore={healthStore} scheduler={scheduler} />
      <div className="phone">
        {App ? <App key={mountKey} /> : <main className="closed-app">Modicum is closed.</main>}
      </div>
    </div>
  );
}

registerRootComponent(DevRoot);
