import type { IntakeEntry } from '@/domain/intake/entry';
import { parseReminderId } from '@/domain/reminders/notification';
import { matchesTarget, type Reminder, type ReminderInput } from '@/domain/reminders/reminder';
import { createReminder } from '@/domain/reminders/reminder-factory';
import { toDayKey } from '@/domain/time/days';
import * as reminderTable from '@/storage/reminder-table';
import { deleteSnoozes } from '@/storage/snooze-table';
import { createTaskQueue } from '@/storage/task-queue';

import type { IntakeService } from '../intake-service';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '../ports/notification-scheduler';
import type { ServiceContext } from '../service-context';
import { createOpenRequestChannel, type OpenRequestListener } from './open-requests';
import { assertSchedulable, requireReminder } from './reminder-preconditions';
import { createResponseHandler } from './response-handler';
import { createScheduleReconciler } from './schedule-reconciler';
import { clearScheduler, dismissNotifications } from './scheduler-cleanup';

export interface ReminderService {
  maxPendingCount: number;
  hasExactAlarmSettings: boolean;

  loadReminders(): Promise<Reminder[]>;
  /**
   * Creates a reminder, or replaces reminderId, and enables it. Then prompts for permission if
   * that is undetermined.
   */
  saveReminder(input: ReminderInput, reminderId?: string): Promise<Reminder>;
  setReminderEnabled(reminderId: string, enabled: boolean): Promise<void>;
  deleteReminder(reminderId: string): Promise<void>;

  /** A change of the result is published as 'reminders'. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;

  /**
   * Call once, synchronously, from the entry point: a headless run mounts no screen.
   * The headless task awaits afterResponses last.
   */
  startResponseHandling(afterResponses: () => Promise<unknown>): void;
  /** Call at launch and on each return to the foreground. Never rejects. */
  handleAppActive(): Promise<void>;
  /** Call once a minute while in the foreground. Never rejects. */
  handleMinuteTick(): Promise<void>;
  /** Also delivers a request that arrived earlier. Returns the function that unsubscribes. */
  subscribeToOpenRequests(listener: OpenRequestListener): () => void;
  /**
   * Call after a wipe or restore has committed. Discards all requests, notifications and queued
   * responses, then schedules the reminders that the database now holds. Never rejects.
   */
  resetNotifications(): Promise<void>;
}

export function createReminderService(
  context: ServiceContext,
  intake: IntakeService,
  scheduler: NotificationScheduler,
): ReminderService {
  const { database, device, changes, createId, commitChange } = context;
  const { maxPendingCount, hasExactAlarmSettings } = scheduler;
  const enqueueTask = createTaskQueue();
  const openRequests = createOpenRequestChannel();
  const reconcileSchedule = createScheduleReconciler(context, scheduler);
  const handleResponses = createResponseHandler(context, intake, scheduler, openRequests.publish);

  /** Only reports an error: the data is already committed, and the next tick reconciles again. */
  function runSchedulerTask(task: () => Promise<void>): Promise<void> {
    return enqueueTask(task).catch(device.reportError);
  }

  function synchronizeScheduler(options?: { shouldReschedule: boolean }): Promise<void> {
    return runSchedulerTask(async () => {
      // Responses go first, or a snooze that iOS scheduled natively would be cancelled as unplanned.
      await handleResponses();
      await reconcileSchedule(options);
    });
  }

  async function dismissAndReconcile(reminderIds: readonly string[]): Promise<void> {
    await dismissNotifications(scheduler, ({ identifier }) =>
      reminderIds.includes(parseReminderId(identifier)),
    );
    await reconcileSchedule();
  }

  async function clearLoggedNotifications(entries: readonly IntakeEntry[]): Promise<void> {
    const reminders = await database.runTask(reminderTable.selectReminders);
    const reminderIds = reminders
      .filter((reminder) => entries.some((entry) => matchesTarget(entry, reminder)))
      .map(({ id }) => id);
    if (reminderIds.length === 0) return;
    await database.runTask((connection) => deleteSnoozes(connection, reminderIds));
    await dismissAndReconcile(reminderIds);
  }

  async function requestPermissionIfUndetermined(): Promise<NotificationPermission> {
    const permission = await scheduler.getPermission();
    return permission === 'undetermined' ? scheduler.requestPermission() : permission;
  }

  changes.subscribe(
    ['reminders', 'supplements'],
    () => void runSchedulerTask(() => reconcileSchedule()),
  );
  intake.addLogListener((entries) => {
    const isForToday = entries.some(({ dayKey }) => dayKey === toDayKey(device.getNow()));
    if (isForToday) void runSchedulerTask(() => clearLoggedNotifications(entries));
  });

  return {
    maxPendingCount,
    hasExactAlarmSettings,
    loadReminders: () => database.runTask(reminderTable.selectReminders),

    async saveReminder(input, reminderId) {
      const reminder = createReminder(reminderId ?? createId(), input);
      await commitChange(['reminders'], async (connection) => {
        if (reminderId) await requireReminder(connection, reminderId);
        await assertSchedulable(connection, reminder, device.getNow(), maxPendingCount);
        await reminderTable.deleteReminder(connection, reminder.id);
        await reminderTable.insertReminders(connection, [reminder]);
      });
      await requestPermissionIfUndetermined().catch(device.reportError);
      await runSchedulerTask(() => dismissAndReconcile([reminder.id]));
      return reminder;
    },

    async setReminderEnabled(reminderId, enabled) {
      await commitChange(['reminders'], async (connection) => {
        const reminder = await requireReminder(connection, reminderId);
        if (enabled)
          await assertSchedulable(connection, reminder, device.getNow(), maxPendingCount);
        else await deleteSnoozes(connection, [reminderId]);
        await reminderTable.updateReminderEnabled(connection, reminderId, enabled);
      });
      await runSchedulerTask(() => dismissAndReconcile([reminderId]));
    },

    async deleteReminder(reminderId) {
      await commitChange(['reminders'], (connection) =>
        reminderTable.deleteReminder(connection, reminderId),
      );
      await runSchedulerTask(() => reconcileSchedule());
    },

    getPermission: () => scheduler.getPermission(),
    async requestPermission() {
      const permission = await requestPermissionIfUndetermined();
      await runSchedulerTask(() => reconcileSchedule());
      return permission;
    },
    openSystemSettings: () => scheduler.openSystemSettings(),
    openExactAlarmSettings: () => scheduler.openExactAlarmSettings(),

    startResponseHandling: (afterResponses) =>
      scheduler.setResponseListener(async () => {
        await synchronizeScheduler();
        // Runs after a duplicate too, since Android's headless task may hold the second copy.
        await afterResponses().catch(device.reportError);
      }),
    handleAppActive: () => synchronizeScheduler({ shouldReschedule: scheduler.canLoseAlarms }),
    handleMinuteTick: () => synchronizeScheduler(),
    subscribeToOpenRequests: openRequests.subscribe,

    resetNotifications: () =>
      runSchedulerTask(async () => {
        openRequests.clear();
        await clearScheduler(scheduler);
        await reconcileSchedule();
      }),
  };
}
