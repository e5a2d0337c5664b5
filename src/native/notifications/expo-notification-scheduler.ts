import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Device } from '@/services/ports/device';
import type { NotificationScheduler } from '@/services/ports/notification-scheduler';

import { createAndroidResponseQueue } from './android-response-queue';
import { createIosResponseQueue } from './ios-response-queue';
import { getPermission, requestPermission } from './notification-permission';
import {
  enableForegroundPresentation,
  registerCategories,
  registerChannel,
} from './notification-setup';
import { toRequestInput } from './request-input';

const IOS_MAX_PENDING_COUNT = 64;
const ANDROID_MAX_ALARM_COUNT = 500;
const EXACT_ALARM_MIN_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export function createExpoNotificationScheduler(device: Device): NotificationScheduler {
  const isAndroid = Platform.OS === 'android';
  let isRegistered = false;
  enableForegroundPresentation();

  return {
    ...(isAndroid ? createAndroidResponseQueue(device) : createIosResponseQueue(device)),
    maxPendingCount: isAndroid ? ANDROID_MAX_ALARM_COUNT : IOS_MAX_PENDING_COUNT,
    // A force-stop or a revoked exact-alarm permission cancels alarms that stay listed.
    canLoseAlarms: isAndroid,
    hasExactAlarmSettings: isAndroid && Number(Platform.Version) >= EXACT_ALARM_MIN_API_LEVEL,

    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    // sendIntent rejects when the phone has no activity for the action.
    openExactAlarmSettings: () =>
      Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings()),

    async listPendingRequests() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        identifier,
        serializedRequest: String(content.data?.serializedRequest ?? ''),
      }));
    },

    async scheduleRequest(request) {
      if (!isRegistered) {
        await registerChannel();
        await registerCategories();
        isRegistered = true;
      }
      await Notifications.scheduleNotificationAsync(toRequestInput(request));
    },

    cancelRequest: Notifications.cancelScheduledNotificationAsync,

    async listPresentedNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ date, request: { identifier, content } }) => ({
        identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        // expo-notifications 57 reports date in milliseconds on Android and in seconds on iOS.
        deliveredAt: new Date(isAndroid ? date : date * 1000).toISOString(),
      }));
    },

    dismissNotification: Notifications.dismissNotificationAsync,
  };
}
