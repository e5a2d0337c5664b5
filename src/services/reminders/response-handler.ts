import { parseReminderId } from '@/domain/reminders/notification';
import {
  createSnooze,
  getReminderDose,
  isTargetDeleted,
  type Reminder,
} from '@/domain/reminders/reminder';
import { lowerScanStart } from '@/storage/health-metadata';
import { hasReceipt, insertReceipt } from '@/storage/receipt-table';
import { selectReminder, updateReminderEnabled } from '@/storage/reminder-table';
import { deleteSnoozes, upsertSnooze } from '@/storage/snooze-table';
import type { SqlConnection } from '@/storage/sql-connection';
import { selectSupplements } from '@/storage/supplement-table';

import type { IntakeService, LogSubject } from '../intake-service';
import type { NotificationResponse, NotificationScheduler } from '../ports/notification-scheduler';
import type { ServiceContext } from '../service-context';
import type { OpenRequest, OpenRequestListener } from './open-requests';
import { dismissNotifications } from './scheduler-cleanup';

/** A repeating request keeps its identifier, so deliveredAt distinguishes its occurrences. */
function createReceiptId({ identifier, deliveredAt, action }: NotificationResponse): string {
  return `${identifier} ${deliveredAt} ${action}`;
}

function getLogSubject(reminder: Reminder): LogSubject | null {
  const { targetType, targetId } = reminder;
  if (targetType === 'supplement') return { type: 'supplement', supplementId: targetId };
  const dose = getReminderDose(reminder);
  return dose ? { type: 'nutrient', dose: { ...dose, nutrientId: targetId } } : null;
}

function getOpenRequest({ targetType, targetId }: Reminder): OpenRequest {
  return targetType === 'nutrient' ? { type: 'quickLog', nutrientId: targetId } : { type: 'app' };
}

/** Returns the function that handles every queued response. */
export function createResponseHandler(
  { database, device, changes }: ServiceContext,
  intake: IntakeService,
  scheduler: NotificationScheduler,
  publishOpenRequest: OpenRequestListener,
): () => Promise<void> {
  async function applyLog(
    connection: SqlConnection,
    reminder: Reminder,
    { dayKey, respondedAt }: NotificationResponse,
  ): Promise<void> {
    const subject = getLogSubject(reminder);
    if (!subject) return;
    await intake.insertLog(connection, subject, { dayKey, takenAt: respondedAt }, 'notification');
    // A tap can be handled weeks late, which is further back than a sync pass normally scans.
    await lowerScanStart(connection, respondedAt);
    await deleteSnoozes(connection, [reminder.id]);
  }

  async function applySnooze(
    connection: SqlConnection,
    reminder: Reminder,
    response: NotificationResponse,
  ): Promise<void> {
    if (!reminder.enabled && reminder.kind !== 'once') return;
    // Android keeps both buttons active until the notification is dismissed.
    if (await hasReceipt(connection, createReceiptId({ ...response, action: 'log' }))) return;
    await upsertSnooze(connection, createSnooze(reminder.id, response.respondedAt));
  }

  /** Returns null and writes nothing for a duplicate, or a deleted reminder or supplement. */
  async function applyResponse(
    connection: SqlConnection,
    response: NotificationResponse,
  ): Promise<Reminder | null> {
    const receiptId = createReceiptId(response);
    if (await hasReceipt(connection, receiptId)) return null;
    const reminder = await selectReminder(connection, parseReminderId(response.identifier));
    if (!reminder || isTargetDeleted(reminder, await selectSupplements(connection))) return null;

    await insertReceipt(connection, receiptId, device.getNow().toISOString());
    if (response.action === 'log') await applyLog(connection, reminder, response);
    if (response.action === 'snooze') await applySnooze(connection, reminder, response);
    // It has fired, even if a time zone change has since moved its time into the future.
    if (reminder.kind === 'once') await updateReminderEnabled(connection, reminder.id, false);
    return reminder;
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const reminder = await database.runTransaction((connection) =>
      applyResponse(connection, response),
    );
    if (reminder) {
      await changes.publish(response.action === 'log' ? ['entries', 'reminders'] : ['reminders']);
      if (response.action === 'open') publishOpenRequest(getOpenRequest(reminder));
    }
    // A response can be handled days late, when a newer occurrence is already presented.
    await dismissNotifications(
      scheduler,
      ({ identifier, deliveredAt }) =>
        parseReminderId(identifier) === parseReminderId(response.identifier) &&
        deliveredAt <= response.respondedAt,
    );
    await scheduler.acknowledgeResponse(response.queueId);
  }

  return async () => {
    for (const response of await scheduler.listResponses()) {
      // A failed response stays queued for the next call and does not block later ones.
      await handleResponse(response).catch(device.reportError);
    }
  };
}
