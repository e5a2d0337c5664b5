import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { toDayKey } from '@/domain/time/days';
import { trackTimeZone } from '@/domain/time/time-zone';
import type { Device } from '@/services/ports/device';
import type { NotificationResponse, ResponseQueue } from '@/services/ports/notification-scheduler';

import { parseActionIdentifier } from './action-identifier';

const TASK_NAME = 'notification-response';

/**
 * Android reports a tap to the listener in the foreground, to the listener and the task in the
 * background, and to the task and the last response when the app was not running.
 * The queue is in memory: until a response is handled, its notification can be tapped again.
 */
export function createAndroidResponseQueue(device: Device): ResponseQueue {
  const responsesByQueueId = new Map<string, NotificationResponse>();

  function enqueueResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): void {
    const queueId = device.createUuid();
    // The zone can have changed while the app was in the background.
    trackTimeZone(device.getTimeZone());
    // The payload has no tap time, but Android starts the task within seconds of the tap.
    const now = device.getNow();
    responsesByQueueId.set(queueId, {
      queueId,
      identifier: notification.request.identifier,
      action: parseActionIdentifier(actionIdentifier),
      deliveredAt: new Date(notification.date).toISOString(),
      respondedAt: now.toISOString(),
      dayKey: toDayKey(now),
    });
  }

  return {
    listResponses: async () => [...responsesByQueueId.values()],
    acknowledgeResponse: async (queueId) => void responsesByQueueId.delete(queueId),

    setResponseListener(listener) {
      function receiveResponse(response: Notifications.NotificationResponse): Promise<void> {
        enqueueResponse(response);
        return listener();
      }

      TaskManager.defineTask<Notifications.NotificationTaskPayload>(
        TASK_NAME,
        async ({ data, error }) => {
          if (error) device.reportError(error);
          else if ('actionIdentifier' in data) await receiveResponse(data);
        },
      );
      Notifications.registerTaskAsync(TASK_NAME).catch(device.reportError);
      Notifications.addNotificationResponseReceivedListener(receiveResponse);

      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) {
        Notifications.clearLastNotificationResponse();
        void receiveResponse(lastResponse);
      }
    },
  };
}
