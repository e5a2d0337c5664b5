import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { expoDependencies } from '@/expo-dependencies';
import { expoFileAccess } from '@/native/files/expo-file-access';
import { createNativeHealthStore } from '@/native/health/native-health-store';
import { createExpoNotificationScheduler } from '@/native/notifications/expo-notification-scheduler';
import { createServices } from '@/services/create-services';

const services = createServices({
  ...expoDependencies,
  healthStore: createNativeHealthStore(),
  scheduler: createExpoNotificationScheduler(expoDependencies.device),
  files: expoFileAccess,
});

// At module scope, because a headless run for a notification action mounts no component.
services.reminders.startResponseHandling(services.health.waitUntilIdle);

registerRootComponent(createApp(services));
