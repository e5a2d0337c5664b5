import {
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
  type Backup,
  type BackupReminder,
} from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/backup-parser';
import { createSyncFields } from '@/domain/intake/entry';
import { getReminderDose, isTargetDeleted, type Reminder } from '@/domain/reminders/reminder';
import { createReminder } from '@/domain/reminders/reminder-factory';
import { toDayKey } from '@/domain/time/days';
import { UserError } from '@/domain/user-error';
import { clearTablesForRestore } from '@/storage/clear-tables';
import { insertEntries, selectBackupEntries } from '@/storage/entry-table';
import { queueRestoreCleanup } from '@/storage/health-cleanup';
import { insertOverrides, selectOverrides } from '@/storage/override-table';
import { replaceProfile, requireProfile, selectProfile } from '@/storage/profile-table';
import { insertReminders, selectReminders } from '@/storage/reminder-table';
import type { SqlConnection } from '@/storage/sql-connection';
import { insertSupplements, selectSupplements } from '@/storage/supplement-table';

import { CHANGE_TOPICS } from './change-notifier';
import type { HealthSyncService } from './health/health-sync-service';
import type { FileAccess } from './ports/file-access';
import type { ReminderService } from './reminders/reminder-service';
import type { ServiceContext } from './service-context';

const BYTES_PER_MEGABYTE = 1_000_000;
const ENTRY_BATCH_SIZE = 2000;

export interface DataServiceDependencies {
  files: FileAccess;
  health: HealthSyncService;
  reminders: ReminderService;
}

export interface BackupService {
  shareBackup(): Promise<void>;
  /** Asks for a file and checks all of it. Resolves with null when the user cancels. */
  pickBackup(): Promise<Backup | null>;
  /** Replaces all data in one transaction. onProgress receives a fraction from 0 to 1. */
  restoreBackup(backup: Backup, onProgress?: (fraction: number) => void): Promise<void>;
}

async function selectBackup(connection: SqlConnection, now: Date): Promise<Backup> {
  const { healthAuthorized, ...profile } = await requireProfile(connection);
  const reminders = await selectReminders(connection);
  return {
    exportedAt: now.toISOString(),
    profile,
    overrides: await selectOverrides(connection),
    supplements: await selectSupplements(connection),
    reminders: reminders.map(({ notificationIds, ...reminder }) => reminder),
    entries: await selectBackupEntries(connection),
  };
}

function toReminder(record: BackupReminder, { supplements }: Backup): Reminder {
  const reminder = createReminder(record.id, { ...record, dose: getReminderDose(record) });
  return { ...reminder, enabled: record.enabled && !isTargetDeleted(record, supplements) };
}

export function createBackupService(
  { database, device, createId, commitChange }: ServiceContext,
  { files, health, reminders }: DataServiceDependencies,
): BackupService {
  async function replaceAllData(
    connection: SqlConnection,
    backup: Backup,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const healthAuthorized = (await selectProfile(connection))?.healthAuthorized ?? false;
    await queueRestoreCleanup(connection, backup.entries);
    await clearTablesForRestore(connection);

    await replaceProfile(connection, { ...backup.profile, healthAuthorized });
    await insertOverrides(connection, backup.overrides);
    await insertSupplements(connection, backup.supplements);
    await insertReminders(
      connection,
      backup.reminders.map((record) => toReminder(record, backup)),
    );

    const syncKeyPrefix = createId();
    for (let startIndex = 0; startIndex < backup.entries.length; startIndex += ENTRY_BATCH_SIZE) {
      const entries = backup.entries
        .slice(startIndex, startIndex + ENTRY_BATCH_SIZE)
        .map((entry, index) => ({
          ...entry,
          ...createSyncFields(entry.nutrientId, `${syncKeyPrefix}-${startIndex + index}`),
        }));
      await insertEntries(connection, entries);
      onProgress?.((startIndex + entries.length) / backup.entries.length);
    }
  }

  return {
    async shareBackup() {
      const now = device.getNow();
      const backup = await database.runTask((connection) => selectBackup(connection, now));
      await files.shareJsonFile(`modicum-backup-${toDayKey(now)}.json`, serializeBackup(backup));
    },

    async pickBackup() {
      try {
        const file = await files.pickFile();
        if (!file) return null;
        if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
          throw new UserError(
            `That file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a backup.`,
          );
        }
        return parseBackup(await file.readText(), toDayKey(device.getNow()));
      } finally {
        await files.deleteTemporaryFiles().catch(device.reportError);
      }
    },

    async restoreBackup(backup, onProgress) {
      await health.runWithSyncPaused(() =>
        commitChange(CHANGE_TOPICS, (connection) => replaceAllData(connection, backup, onProgress)),
      );
      await reminders.resetNotifications();
      // A restore on a new phone skips onboarding, where the permission is normally requested.
      if (backup.reminders.some(({ enabled }) => enabled)) {
        await reminders.requestPermission().catch(device.reportError);
      }
    },
  };
}
