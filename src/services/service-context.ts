import { createDatabase, type Database } from '@/storage/database';
import type { SqlConnection } from '@/storage/sql-connection';
import type { SqlTask } from '@/storage/transaction';

import { createChangeNotifier, type ChangeNotifier, type ChangeTopic } from './change-notifier';
import type { Device, FlagStorage } from './ports/device';

export interface CoreDependencies {
  device: Device;
  flags: FlagStorage;
  openConnection(): Promise<SqlConnection>;
}

/** What all services share. */
export interface ServiceContext {
  device: Device;
  flags: FlagStorage;
  database: Database;
  changes: ChangeNotifier;
  createId(): string;
  /** Runs task in a transaction and publishes topics after the commit. */
  commitChange<Result>(topics: readonly ChangeTopic[], task: SqlTask<Result>): Promise<Result>;
}

export function createServiceContext({
  device,
  flags,
  openConnection,
}: CoreDependencies): ServiceContext {
  const database = createDatabase(openConnection);
  const changes = createChangeNotifier(device.reportError);
  return {
    device,
    flags,
    database,
    changes,
    // The time prefix keeps new ids on adjacent index pages, so inserts stay fast in a large table.
    createId: () => `${device.getNow().getTime().toString(36)}-${device.createUuid().slice(-12)}`,
    async commitChange(topics, task) {
      const result = await database.runTransaction(task);
      await changes.publish(topics);
      return result;
    },
  };
}
