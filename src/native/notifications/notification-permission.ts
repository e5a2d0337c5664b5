import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '@/services/ports/notification-scheduler';

import { CHANNEL_ID, registerChannel } from './notification-setup';

export async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;

  // Android 13 and later report 'denied' before the first prompt, so canAskAgain decides.
  if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

export async function requestPermission(): Promise<NotificationPermission> {
  // Android needs a channel before it shows the prompt.
  await registerChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}
