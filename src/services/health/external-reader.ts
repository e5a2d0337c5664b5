import { HEALTH_NUTRIENT_IDS, type HealthAccess } from '@/domain/health/access';
import { haveSameAmounts, sumExternalSamples } from '@/domain/health/external-intake';
import type { ExternalSample } from '@/domain/health/sample';
import { createDayRange } from '@/domain/health/time-range';
import { listDays, type DayKey } from '@/domain/time/days';
import { replaceExternalIntakes, selectExternalIntakes } from '@/storage/external-intake-table';
import { selectProfile } from '@/storage/profile-table';
import type { SqlConnection } from '@/storage/sql-connection';

import type { HealthStore } from '../ports/health-store';
import type { ServiceContext } from '../service-context';
import type { AccessTracker } from './access-tracker';
import { callStore } from './store-call';

interface ReadRequest {
  /** Increases with each request. */
  id: number;
  firstDay: DayKey;
  lastDay: DayKey;
  /** The access that the read ran under. Undefined until its access check returns. */
  access?: HealthAccess | null;
}

/** Keeps the ExternalIntake cache current. No method rejects. */
export interface ExternalReader {
  readDays(firstDay: DayKey, lastDay: DayKey): Promise<void>;
  /** Does nothing before the first readDays, so a headless run never reads. */
  repeatLastRead(): Promise<void>;
  /** Repeats the last read if it failed or access has changed since. */
  repeatStaleRead(): Promise<void>;
  discardReadsInFlight(): void;
  hasReadFailed(): boolean;
}

export function createExternalReader(
  { database, device, changes }: ServiceContext,
  healthStore: HealthStore,
  accessTracker: AccessTracker,
  isPaused: () => boolean,
): ExternalReader {
  const savedRequestIdsByDay = new Map<DayKey, number>();
  let lastRequest: ReadRequest | undefined;
  let lastDiscardedId = 0;
  let hasReadFailed = false;

  /** Returns whether any cached amount changed. */
  async function saveSamples(
    connection: SqlConnection,
    { id, firstDay, lastDay, access }: ReadRequest,
    samples: readonly ExternalSample[],
  ): Promise<boolean> {
    if (isPaused() || id <= lastDiscardedId || access !== accessTracker.getLastAccess())
      return false;
    if (!(await selectProfile(connection))) return false;
    const dayKeys = listDays(firstDay, lastDay).filter(
      (dayKey) => id > (savedRequestIdsByDay.get(dayKey) ?? 0),
    );
    dayKeys.forEach((dayKey) => savedRequestIdsByDay.set(dayKey, id));
    const intakes = sumExternalSamples(samples, device.getNow().toISOString()).filter(
      ({ dayKey }) => dayKeys.includes(dayKey),
    );
    if (haveSameAmounts(intakes, await selectExternalIntakes(connection, dayKeys))) return false;
    await replaceExternalIntakes(connection, dayKeys, intakes);
    return true;
  }

  /** Returns false when the store failed. */
  async function runRequest(request: ReadRequest): Promise<boolean> {
    request.access = await accessTracker.checkAccess();
    if (!request.access) return false;
    if (request.access.readAccess === 'denied') return true;
    const range = createDayRange(request.firstDay, request.lastDay);
    const outcome = await callStore(device, () =>
      healthStore.querySamples(HEALTH_NUTRIENT_IDS, range),
    );
    if (!outcome.isSuccess) return false;
    const hasChanged = await database.runTransaction((connection) =>
      saveSamples(connection, request, outcome.value),
    );
    if (hasChanged) await changes.publish(['externalIntakes']);
    return true;
  }

  async function readDays(firstDay: DayKey, lastDay: DayKey): Promise<void> {
    const request = { id: (lastRequest?.id ?? 0) + 1, firstDay, lastDay };
    lastRequest = request;
    let hasFailed = true;
    try {
      hasFailed = !(await runRequest(request));
    } catch (error) {
      device.reportError(error);
    }
    if (request !== lastRequest || hasFailed === hasReadFailed) return;
    hasReadFailed = hasFailed;
    await changes.publish(['syncState']);
  }

  async function repeatLastRead(): Promise<void> {
    if (lastRequest) await readDays(lastRequest.firstDay, lastRequest.lastDay);
  }

  return {
    readDays,
    repeatLastRead,
    async repeatStaleRead() {
      const access = lastRequest?.access;
      if (access === undefined) return;
      if (hasReadFailed || access !== accessTracker.getLastAccess()) await repeatLastRead();
    },
    discardReadsInFlight() {
      lastDiscardedId = lastRequest?.id ?? 0;
    },
    hasReadFailed: () => hasReadFailed,
  };
}
