import { hasKnownGrant, listOtherNutrientIds, type HealthAccess } from './access';

/** Counts stop here, so that their cost does not grow with the history. It means "or more". */
export const MAX_SYNC_COUNT = 1000;

export type HealthSyncState =
  | 'checking'
  | 'unavailable'
  | 'updateRequired'
  | 'off'
  | 'failed'
  | 'partial'
  | 'waiting'
  | 'upToDate';

export interface SyncCounts {
  /** Pending entries whose takenAt has passed. */
  dueCount: number;
  /** Pending entries whose takenAt is in the future. */
  futureCount: number;
  failedCount: number;
  /** Queued deletions, including failed ones. A time range counts as one. */
  deletionCount: number;
  failedDeletionCount: number;
}

export interface SyncFacts extends SyncCounts {
  /** Null until the first access check succeeds. */
  access: HealthAccess | null;
  hasAccessCheckFailed: boolean;
  hasReadFailed: boolean;
  hasRecentExternalIntakes: boolean;
  lastSyncedAt: string | null;
}

export interface HealthSyncStatus extends SyncFacts {
  state: HealthSyncState;
  storeName: string;
}

export function getSyncState(facts: SyncFacts): HealthSyncState {
  const { access } = facts;
  if (facts.hasAccessCheckFailed) return 'failed';
  if (!access) return 'checking';
  if (access.availability !== 'available') return access.availability;
  // On HealthKit, other apps' amounts are the only evidence of a read-only grant.
  if (!hasKnownGrant(access) && !facts.hasRecentExternalIntakes) return 'off';
  if (facts.failedCount + facts.failedDeletionCount > 0 || facts.hasReadFailed) return 'failed';
  const deniedNutrientIds = listOtherNutrientIds(access.writableNutrientIds);
  if (deniedNutrientIds.length > 0 || access.readAccess === 'denied') return 'partial';
  return facts.dueCount + facts.futureCount + facts.deletionCount > 0 ? 'waiting' : 'upToDate';
}
