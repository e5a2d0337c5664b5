import type { LocaleSettings } from '../locale';
import { getInlineName, getNutrient } from '../nutrients';
import { formatCount, formatList } from '../text';
import { formatDayPhrase, formatTimestamp } from '../time/date-format';
import { toDayKey, type DayKey } from '../time/days';
import { listOtherNutrientIds } from './access';
import { MAX_SYNC_COUNT, type HealthSyncStatus } from './sync-status';

const MAX_NAMED_NUTRIENT_COUNT = 4;

export type HealthRemedy = 'requestAccess' | 'openSettings' | 'install';

export interface StatusSummary {
  title: string;
  detail: string;
  /** The action, besides Resync, that helps in this state. */
  remedy?: HealthRemedy;
}

function formatChangeCount(count: number): string {
  return count >= MAX_SYNC_COUNT
    ? `${MAX_SYNC_COUNT} or more changes`
    : formatCount(count, 'change');
}

function describeFailure({
  failedCount,
  failedDeletionCount,
  hasReadFailed,
  storeName,
}: HealthSyncStatus): string {
  const count = failedCount + failedDeletionCount;
  if (count > 0)
    return `${formatChangeCount(count)} could not be sent to ${storeName}. Everything is saved here.`;
  if (hasReadFailed)
    return `Could not read from ${storeName}. Amounts from other apps may be out of date.`;
  return `${storeName} did not answer. Everything is saved here.`;
}

function describePartialAccess({ access }: HealthSyncStatus): string {
  const deniedNames = listOtherNutrientIds(access?.writableNutrientIds ?? []).map((id) =>
    getInlineName(getNutrient(id)),
  );
  const sentences: string[] = [];
  if (deniedNames.length > 0) {
    const subject =
      deniedNames.length > MAX_NAMED_NUTRIENT_COUNT
        ? `${deniedNames.length} nutrients`
        : formatList(deniedNames);
    sentences.push(`Modicum is not allowed to write ${subject}.`);
  }
  if (access?.readAccess === 'denied')
    sentences.push('Reading is off, so other apps’ amounts are not counted.');
  return sentences.join(' ');
}

function describeWaiting({
  dueCount,
  deletionCount,
  futureCount,
  storeName,
}: HealthSyncStatus): string {
  const count = dueCount + deletionCount;
  if (count > 0) return `${formatChangeCount(count + futureCount)} still to send to ${storeName}.`;
  return `${formatCount(futureCount, 'entry', 'entries')} for later will be sent once that time has passed.`;
}

function describeLastSync(
  { lastSyncedAt, storeName }: HealthSyncStatus,
  today: DayKey,
  locale: LocaleSettings,
): string {
  if (lastSyncedAt === null) return `What you log is sent to ${storeName}.`;
  return `Last synced ${formatDayPhrase(toDayKey(new Date(lastSyncedAt)), today, locale)} at ${formatTimestamp(lastSyncedAt, locale)}`;
}

export function summarizeStatus(
  status: HealthSyncStatus,
  today: DayKey,
  locale: LocaleSettings,
): StatusSummary {
  const { storeName } = status;
  const accessRemedy = status.access?.canRequest ? 'requestAccess' : 'openSettings';
  switch (status.state) {
    case 'checking':
      return { title: 'Checking…', detail: `Asking ${storeName} what Modicum may do.` };
    case 'unavailable':
      return {
        title: 'Health access off',
        detail: `${storeName} is not available on this phone. Progress uses your own entries only.`,
      };
    case 'updateRequired':
      return {
        title: 'Health access off',
        detail: `${storeName} is missing or needs an update.`,
        remedy: 'install',
      };
    case 'off':
      return {
        title: 'Health access off',
        detail: `Nothing is sent to ${storeName}, and progress uses your own entries only.`,
        remedy: accessRemedy,
      };
    case 'failed':
      return { title: 'Sync failed', detail: describeFailure(status) };
    case 'partial':
      return {
        title: 'Partly allowed',
        detail: describePartialAccess(status),
        remedy: accessRemedy,
      };
    case 'waiting':
      return { title: 'Waiting to sync', detail: describeWaiting(status) };
    case 'upToDate':
      return { title: 'Up to date', detail: describeLastSync(status, today, locale) };
  }
}
