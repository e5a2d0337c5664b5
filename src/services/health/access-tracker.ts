import { hasKnownGrant, HEALTH_NUTRIENT_IDS, type HealthAccess } from '@/domain/health/access';
import { deleteAllExternalIntakes, hasExternalIntakes } from '@/storage/external-intake-table';
import { replaceProfile, selectProfile } from '@/storage/profile-table';
import type { SqlConnection } from '@/storage/sql-connection';
import { createTaskQueue } from '@/storage/task-queue';

import type { ChangeTopic } from '../change-notifier';
import type { HealthStore } from '../ports/health-store';
import type { ServiceContext } from '../service-context';
import { callStore } from './store-call';

export interface AccessTracker {
  /** Queries the store and saves the consequences. Returns null when the query fails. */
  checkAccess(): Promise<HealthAccess | null>;
  /** Returns the same object until access changes. */
  getLastAccess(): HealthAccess | null;
  hasCheckFailed(): boolean;
}

/** Returns the topics that changed. */
async function saveAccess(connection: SqlConnection, access: HealthAccess): Promise<ChangeTopic[]> {
  const profile = await selectProfile(connection);
  if (!profile) return [];
  const topics: ChangeTopic[] = [];
  const healthAuthorized = hasKnownGrant(access);
  if (healthAuthorized !== profile.healthAuthorized) {
    await replaceProfile(connection, { ...profile, healthAuthorized });
    topics.push('profile');
  }
  // HealthKit never reports readAccess as denied, so losing every write grant clears the cache too.
  const isRevoked = profile.healthAuthorized && !healthAuthorized;
  if ((isRevoked || access.readAccess === 'denied') && (await hasExternalIntakes(connection))) {
    await deleteAllExternalIntakes(connection);
    topics.push('externalIntakes');
  }
  return topics;
}

export function createAccessTracker(
  { database, device, changes }: ServiceContext,
  healthStore: HealthStore,
): AccessTracker {
  // Checks run in order, so an older result cannot replace a newer one.
  const enqueueCheck = createTaskQueue();
  let lastAccess: HealthAccess | null = null;
  let hasCheckFailed = false;

  async function runCheck(): Promise<ChangeTopic[]> {
    const outcome = await callStore(device, () => healthStore.getAccess(HEALTH_NUTRIENT_IDS));
    const hadCheckFailed = hasCheckFailed;
    hasCheckFailed = !outcome.isSuccess;
    if (!outcome.isSuccess) return hadCheckFailed ? [] : ['syncState'];

    const hasChanged = JSON.stringify(outcome.value) !== JSON.stringify(lastAccess);
    if (hasChanged) lastAccess = outcome.value;
    const topics = await database.runTransaction((connection) =>
      saveAccess(connection, outcome.value),
    );
    return hasChanged || hadCheckFailed ? [...topics, 'syncState'] : topics;
  }

  return {
    async checkAccess() {
      await changes.publish(await enqueueCheck(runCheck));
      return hasCheckFailed ? null : lastAccess;
    },
    getLastAccess: () => lastAccess,
    hasCheckFailed: () => hasCheckFailed,
  };
}
