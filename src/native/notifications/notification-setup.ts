import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ACTION_LABELS, CATEGORY_ACTIONS } from '@/domain/reminders/notification';

export const CHANNEL_ID = 'reminders';

/** Without a handler, a notification that fires in the foreground is discarded. */
export function enableForegroundPresentation(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function registerChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function registerCategories(): Promise<void> {
  for (const [category, actions] of Object.entries(CATEGORY_ACTIONS)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: ACTION_LABELS[action],
        // Always explicit: the default is true on Android and false on iOS.
        options: { opensAppToForeground: action === 'open' },
      })),
    );
  }
}
