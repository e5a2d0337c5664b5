import {
  CATEGORY_ACTIONS,
  serializeRequest,
  type NotificationAction,
} from '@/domain/reminders/notification';
import { findNextOccurrence } from '@/domain/reminders/trigger';
import { toDayKey } from '@/domain/time/days';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '@/services/ports/notification-scheduler';

import {
  deliverRequest,
  INITIAL_STATE,
  removeNotification,
  removeRequest,
  upsertRequest,
  type FakeSchedulerState,
} from './fake-scheduler-state';

const MAX_PENDING_COUNT = 64;

export interface FakeSchedulerOptions {
  getNow(): Date;
  initialState?: FakeSchedulerState;
  hasExactAlarmSettings?: boolean;
  onOpenSettings?(page: 'system' | 'exactAlarm'): void;
}

export interface FakeScheduler extends NotificationScheduler {
  /** Returns the same object until the state changes. */
  getState(): FakeSchedulerState;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  setPermission(permission: NotificationPermission): void;
  setPromptAnswer(promptAnswer: FakeSchedulerState['promptAnswer']): void;
  /** The fake has no timer of its own, so its owner calls this as the clock advances. */
  deliverDueRequests(): void;
  fireRequest(identifier: string): void;
  /** Queues a response. Resolves once the response listener, if one is set, has handled it. */
  pressAction(identifier: string, action: NotificationAction): Promise<void>;
  /** Simulates a terminated iOS app: responses stay queued until a listener is set again. */
  removeResponseListener(): void;
}

export function createFakeScheduler({
  getNow,
  initialState = INITIAL_STATE,
  hasExactAlarmSettings = false,
  onOpenSettings,
}: FakeSchedulerOptions): FakeScheduler {
  const subscribers = new Set<() => void>();
  let responseListener: (() => Promise<void>) | null = null;
  let state = initialState;

  function setState(nextState: FakeSchedulerState): void {
    state = nextState;
    subscribers.forEach((subscriber) => subscriber());
  }

  return {
    maxPendingCount: MAX_PENDING_COUNT,
    canLoseAlarms: false,
    hasExactAlarmSettings,

    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined')
        setState({ ...state, permission: state.promptAnswer });
      return state.permission;
    },
    openSystemSettings: async () => onOpenSettings?.('system'),
    openExactAlarmSettings: async () => onOpenSettings?.('exactAlarm'),

    listPendingRequests: async () =>
      state.pendingRequests.map(({ request }) => ({
        identifier: request.identifier,
        serializedRequest: serializeRequest(request),
      })),
    async scheduleRequest(request) {
      const errorPrefix = `Cannot schedule identifier=${request.identifier}`;
      if (state.permission !== 'granted') {
        throw new Error(`${errorPrefix}: permission=${state.permission}`);
      }
      const nextOccurrence = findNextOccurrence([request.trigger], getNow());
      if (!nextOccurrence) throw new Error(`${errorPrefix}: fireAt is not in the future`);
      const nextState = upsertRequest(state, request, nextOccurrence);
      if (nextState.pendingRequests.length > MAX_PENDING_COUNT) {
        throw new Error(`${errorPrefix}: exceeds maxPendingCount=${MAX_PENDING_COUNT}`);
      }
      setState(nextState);
    },
    cancelRequest: async (identifier) => setState(removeRequest(state, identifier)),

    listPresentedNotifications: async () => state.notifications,
    dismissNotification: async (identifier) => setState(removeNotification(state, identifier)),

    listResponses: async () => state.responses,
    async acknowledgeResponse(queueId) {
      setState({ ...state, responses: state.responses.filter((item) => item.queueId !== queueId) });
    },
    setResponseListener(listener) {
      responseListener = listener;
      if (state.responses.length > 0) void listener();
    },
    removeResponseListener() {
      responseListener = null;
    },

    getState: () => state,
    subscribe(listener) {
      subscribers.add(listener);
      return () => void subscribers.delete(listener);
    },
    setPermission: (permission) => setState({ ...state, permission }),
    setPromptAnswer: (promptAnswer) => setState({ ...state, promptAnswer }),

    deliverDueRequests() {
      const now = getNow();
      for (const { request, nextFireAt } of state.pendingRequests) {
        if (new Date(nextFireAt) <= now) setState(deliverRequest(state, request, now));
      }
    },

    fireRequest(identifier) {
      const pending = state.pendingRequests.find(
        ({ request }) => request.identifier === identifier,
      );
      if (!pending) throw new Error(`No pending request has identifier=${identifier}`);
      setState(deliverRequest(state, pending.request, getNow()));
    },

    async pressAction(identifier, action) {
      const notification = state.notifications.find((item) => item.identifier === identifier);
      if (!notification) throw new Error(`No notification has identifier=${identifier}`);
      // A tap on the body is 'open' in every category.
      if (action !== 'open' && !CATEGORY_ACTIONS[notification.category].includes(action)) {
        throw new Error(`category=${notification.category} has no action=${action}`);
      }
      const now = getNow();
      const response = {
        queueId: String(state.nextQueueId),
        identifier,
        action,
        deliveredAt: notification.deliveredAt,
        respondedAt: now.toISOString(),
        dayKey: toDayKey(now),
      };
      setState({
        ...removeNotification(state, identifier),
        responses: [...state.responses, response],
        nextQueueId: state.nextQueueId + 1,
      });
      await responseListener?.();
    },
  };
}
