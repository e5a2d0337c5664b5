import type { NotificationRequest } from '@/domain/reminders/notification';
import { findNextOccurrence } from '@/domain/reminders/trigger';
import type {
  NotificationPermission,
  NotificationResponse,
} from '@/services/ports/notification-scheduler';

export interface FakePendingRequest {
  request: NotificationRequest;
  /** Fixed when scheduled, as an Android alarm is, so it does not follow a time zone change. */
  nextFireAt: string;
}

export interface FakeNotification extends NotificationRequest {
  deliveredAt: string;
}

/** Immutable and JSON-serialisable. */
export interface FakeSchedulerState {
  permission: NotificationPermission;
  promptAnswer: 'granted' | 'denied';
  pendingRequests: FakePendingRequest[];
  notifications: FakeNotification[];
  responses: NotificationResponse[];
  nextQueueId: number;
}

export const INITIAL_STATE: FakeSchedulerState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  pendingRequests: [],
  notifications: [],
  responses: [],
  nextQueueId: 1,
};

export function removeRequest(state: FakeSchedulerState, identifier: string): FakeSchedulerState {
  const pendingRequests = state.pendingRequests.filter(
    ({ request }) => request.identifier !== identifier,
  );
  return { ...state, pendingRequests };
}

export function upsertRequest(
  state: FakeSchedulerState,
  request: NotificationRequest,
  nextOccurrence: Date,
): FakeSchedulerState {
  const { pendingRequests } = removeRequest(state, request.identifier);
  const nextFireAt = nextOccurrence.toISOString();
  return { ...state, pendingRequests: [...pendingRequests, { request, nextFireAt }] };
}

export function removeNotification(
  state: FakeSchedulerState,
  identifier: string,
): FakeSchedulerState {
  const notifications = state.notifications.filter((item) => item.identifier !== identifier);
  return { ...state, notifications };
}

/** Advances or removes request, and presents it if permission is granted. */
export function deliverRequest(
  state: FakeSchedulerState,
  request: NotificationRequest,
  now: Date,
): FakeSchedulerState {
  const { identifier, trigger } = request;
  const nextOccurrence = trigger.type === 'once' ? null : findNextOccurrence([trigger], now);
  const nextState = nextOccurrence
    ? upsertRequest(state, request, nextOccurrence)
    : removeRequest(state, identifier);
  if (state.permission !== 'granted') return nextState;

  const { notifications } = removeNotification(state, identifier);
  return {
    ...nextState,
    notifications: [...notifications, { ...request, deliveredAt: now.toISOString() }],
  };
}
