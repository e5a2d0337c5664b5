import type {
  NotificationAction,
  NotificationRequest,
  PendingRequest,
} from '@/domain/reminders/notification';
import type { DayKey } from '@/domain/time/days';

/** 'undetermined' means that the system prompt can be shown. Android allows two prompts. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PresentedNotification {
  identifier: string;
  title: string;
  body: string;
  /** UTC timestamp in Date.toISOString() format. */
  deliveredAt: string;
}

/** A tap on a notification. Timestamps are UTC in Date.toISOString() format. */
export interface NotificationResponse {
  /** Identifies this item in the queue. One tap can be queued more than once. */
  queueId: string;
  identifier: string;
  action: NotificationAction;
  deliveredAt: string;
  respondedAt: string;
  /** The day of respondedAt in the time zone that applied at the tap. */
  dayKey: DayKey;
}

/** Holds each response until it is acknowledged, so that a failed attempt can be retried. */
export interface ResponseQueue {
  /** Returns unacknowledged responses, oldest first. */
  listResponses(): Promise<NotificationResponse[]>;
  acknowledgeResponse(queueId: string): Promise<void>;
  /**
   * Calls listener whenever a response is queued, and at once if any may already be queued.
   * A headless task stays alive until the listener's promise resolves. listener must not reject.
   */
  setResponseListener(listener: () => Promise<void>): void;
}

export interface NotificationScheduler extends ResponseQueue {
  maxPendingCount: number;
  /** Whether a request can be listed as pending after the system has dropped its alarm. */
  canLoseAlarms: boolean;
  hasExactAlarmSettings: boolean;

  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;

  listPendingRequests(): Promise<PendingRequest[]>;
  /** Replaces any pending request that has the same identifier. */
  scheduleRequest(request: NotificationRequest): Promise<void>;
  cancelRequest(identifier: string): Promise<void>;

  listPresentedNotifications(): Promise<PresentedNotification[]>;
  dismissNotification(identifier: string): Promise<void>;
}
