import type { NotificationScheduler, PresentedNotification } from '../ports/notification-scheduler';

export async function dismissNotifications(
  scheduler: NotificationScheduler,
  shouldDismiss: (notification: PresentedNotification) => boolean,
): Promise<void> {
  const notifications = await scheduler.listPresentedNotifications();
  for (const { identifier } of notifications.filter(shouldDismiss)) {
    await scheduler.dismissNotification(identifier);
  }
}

/** Discards every queued response, pending request and presented notification. */
export async function clearScheduler(scheduler: NotificationScheduler): Promise<void> {
  for (const { queueId } of await scheduler.listResponses()) {
    await scheduler.acknowledgeResponse(queueId);
  }
  for (const { identifier } of await scheduler.listPendingRequests()) {
    await scheduler.cancelRequest(identifier);
  }
  await dismissNotifications(scheduler, () => true);
}
