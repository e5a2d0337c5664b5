import { serializeRequest, type NotificationRequest, type PendingRequest } from './notification';
import { findNextOccurrence } from './trigger';

// Android can deliver an inexact alarm up to an hour late.
const MAX_DELIVERY_DELAY_MS = 3_600_000;

export interface DiffOptions {
  now: Date;
  hasPermission: boolean;
  maxPendingCount: number;
  /** Also schedules requests that are already pending and unchanged. */
  shouldReschedule: boolean;
}

export interface ScheduleDiff {
  identifiersToCancel: string[];
  /** Each replaces any pending request that has its identifier. */
  requestsToSchedule: NotificationRequest[];
}

/** Rescheduling such a request would skip the occurrence that is due. */
function mayBeAwaitingDelivery({ trigger }: NotificationRequest, now: Date): boolean {
  if (trigger.type === 'once') return new Date(trigger.fireAt) <= now;
  const occurrence = findNextOccurrence([trigger], new Date(now.getTime() - MAX_DELIVERY_DELAY_MS));
  return occurrence !== null && occurrence <= now;
}

export function calculateScheduleDiff(
  plannedRequests: readonly NotificationRequest[],
  pendingRequests: readonly PendingRequest[],
  { now, hasPermission, maxPendingCount, shouldReschedule }: DiffOptions,
): ScheduleDiff {
  const pendingByIdentifier = new Map(
    pendingRequests.map(({ identifier, serializedRequest }) => [identifier, serializedRequest]),
  );
  const isPending = (request: NotificationRequest) =>
    pendingByIdentifier.get(request.identifier) === serializeRequest(request);

  // A restored backup can exceed maxPendingCount, in which case the earliest requests are kept.
  const expectedRequests = plannedRequests
    .map((request) => ({ request, occurrence: findNextOccurrence([request.trigger], now) }))
    .filter(({ request, occurrence }) => isPending(request) || (hasPermission && occurrence))
    .sort(
      (first, second) => (first.occurrence ?? now).getTime() - (second.occurrence ?? now).getTime(),
    )
    .slice(0, maxPendingCount)
    .map(({ request }) => request);
  const expectedIdentifiers = new Set(expectedRequests.map(({ identifier }) => identifier));

  return {
    identifiersToCancel: [...pendingByIdentifier.keys()].filter(
      (identifier) => !expectedIdentifiers.has(identifier),
    ),
    requestsToSchedule: expectedRequests.filter(
      (request) =>
        !isPending(request) ||
        (shouldReschedule && hasPermission && !mayBeAwaitingDelivery(request, now)),
    ),
  };
}
