import { createSyncFields } from '@/domain/intake/entry';
import { insertEntries } from '@/storage/entry-table';
import { queueRestoreCleanup } from '@/storage/health-cleanup';

/** The steps of a restore that concern health sync. */
export function restoreBackup({ health, context }, backupEntries) {
  const entries = backupEntries.map((entry) => ({
    ...entry,
    ...createSyncFields(entry.nutrientId, context.createId()),
  }));
  return health.runWithSyncPaused(() =>
    context.commitChange(['entries'], async (connection) => {
      await queueRestoreCleanup(connection, entries);
      await connection.execAsync('DELETE FROM IntakeEntry');
      await insertEntries(connection, entries);
    }),
  );
}

/** Empties the tables that health sync uses. Sync must be paused. */
export function wipeSyncTables({ context }) {
  return context.commitChange(['entries'], (connection) =>
    connection.execAsync(
      `DELETE FROM IntakeEntry; DELETE FROM ExternalIntake; DELETE FROM Metadata;
       DELETE FROM PendingSampleDeletion; DELETE FROM PendingRangeDeletion`,
    ),
  );
}
