import { amountSchema } from '@/domain/amounts/amount-schema';
import type { Dose } from '@/domain/amounts/dose';
import {
  createSyncFields,
  type EntrySource,
  type EntryTime,
  type IntakeEntry,
  type IntakeRecords,
} from '@/domain/intake/entry';
import { createNutrientEntry, createSupplementEntries } from '@/domain/intake/entry-factory';
import { assertInLoggingWindow } from '@/domain/intake/logging-window';
import type { NutrientDose } from '@/domain/supplements/supplement';
import type { DayKey } from '@/domain/time/days';
import { UserError } from '@/domain/user-error';
import { requireValid, validateWithSchema } from '@/domain/validation';
import * as entryTable from '@/storage/entry-table';
import type { SqlConnection } from '@/storage/sql-connection';
import { selectSupplement, selectSupplements } from '@/storage/supplement-table';

import type { ServiceContext } from './service-context';

const RECENT_DOSE_COUNT = 3;

export type LogSubject =
  { type: 'nutrient'; dose: NutrientDose } | { type: 'supplement'; supplementId: string };

/** An omitted field stays exactly as stored. */
export interface EntryEdit {
  dose?: Dose;
  time?: EntryTime;
}

export interface IntakeService {
  loadRecords(firstDay: DayKey, lastDay: DayKey): Promise<IntakeRecords>;
  loadEarliestDay(): Promise<DayKey | null>;
  loadRecentDoses(nutrientId: string): Promise<Dose[]>;
  logNutrient(dose: NutrientDose, time: EntryTime): Promise<IntakeEntry[]>;
  logSupplement(supplementId: string, time: EntryTime): Promise<IntakeEntry[]>;
  /**
   * The logging step itself, for a caller that owns the transaction and publishes 'entries'.
   * Returns no entries when the supplement does not exist.
   */
  insertLog(
    connection: SqlConnection,
    subject: LogSubject,
    time: EntryTime,
    source: EntrySource,
  ): Promise<IntakeEntry[]>;
  /** Calls listener after each committed logNutrient or logSupplement. */
  addLogListener(listener: (entries: readonly IntakeEntry[]) => void): void;
  editEntry(entryId: string, edit: EntryEdit): Promise<void>;
  moveEntries(entryIds: readonly string[], time: EntryTime): Promise<void>;
  /** Returns the deleted entries, for restoreEntries. */
  deleteEntries(entryIds: readonly string[]): Promise<IntakeEntry[]>;
  restoreEntries(entries: readonly IntakeEntry[]): Promise<void>;
}

export function createIntakeService({
  database,
  device,
  createId,
  commitChange,
}: ServiceContext): IntakeService {
  const logListeners: ((entries: readonly IntakeEntry[]) => void)[] = [];

  const insertLog: IntakeService['insertLog'] = async (connection, subject, time, source) => {
    const options = { time, source, createId };
    let entries: IntakeEntry[];
    if (subject.type === 'nutrient') {
      entries = [createNutrientEntry(subject.dose, options)];
    } else {
      const supplement = await selectSupplement(connection, subject.supplementId);
      entries = supplement ? createSupplementEntries(supplement, options) : [];
    }
    await entryTable.insertEntries(connection, entries);
    return entries;
  };

  async function commitLog(
    subject: LogSubject,
    time: EntryTime,
    source: EntrySource,
  ): Promise<IntakeEntry[]> {
    assertInLoggingWindow(time.dayKey, device.getNow());
    const entries = await commitChange(['entries'], (connection) =>
      insertLog(connection, subject, time, source),
    );
    if (entries.length === 0) throw new UserError('That supplement has been deleted.');
    logListeners.forEach((listener) => listener(entries));
    return entries;
  }

  async function selectEditableEntries(
    connection: SqlConnection,
    entryIds: readonly string[],
  ): Promise<IntakeEntry[]> {
    const entries = await entryTable.selectEntriesById(connection, entryIds);
    if (entries.length === 0) throw new UserError('That entry has already been deleted.');
    entries.forEach((entry) => assertInLoggingWindow(entry.dayKey, device.getNow()));
    return entries;
  }

  return {
    insertLog,
    loadRecords: (firstDay, lastDay) =>
      database.runTask((connection) =>
        entryTable.selectIntakeRecords(connection, firstDay, lastDay),
      ),
    loadEarliestDay: () => database.runTask(entryTable.selectEarliestDay),
    loadRecentDoses: (nutrientId) =>
      database.runTask((connection) =>
        entryTable.selectRecentDoses(connection, nutrientId, RECENT_DOSE_COUNT),
      ),
    logNutrient: (dose, time) => commitLog({ type: 'nutrient', dose }, time, 'manual'),
    logSupplement: (supplementId, time) =>
      commitLog({ type: 'supplement', supplementId }, time, 'supplement'),
    addLogListener: (listener) => void logListeners.push(listener),

    editEntry: (entryId, { dose, time }) =>
      commitChange(['entries'], async (connection) => {
        await selectEditableEntries(connection, [entryId]);
        if (dose) {
          requireValid(validateWithSchema(amountSchema, dose.amount));
          await entryTable.updateEntryDose(connection, entryId, dose);
        }
        if (time) {
          assertInLoggingWindow(time.dayKey, device.getNow());
          await entryTable.updateEntryTimes(connection, [entryId], time);
          // All entries of a log group share one time, so an entry moved alone leaves its group.
          await entryTable.detachFromLogGroup(connection, entryId);
        }
      }),

    moveEntries: (entryIds, time) =>
      commitChange(['entries'], async (connection) => {
        await selectEditableEntries(connection, entryIds);
        assertInLoggingWindow(time.dayKey, device.getNow());
        await entryTable.updateEntryTimes(connection, entryIds, time);
      }),

    deleteEntries: (entryIds) =>
      commitChange(['entries'], async (connection) => {
        const entries = await selectEditableEntries(connection, entryIds);
        await entryTable.deleteEntries(connection, entryIds);
        return entries;
      }),

    restoreEntries: (entries) =>
      commitChange(['entries'], async (connection) => {
        entries.forEach((entry) => assertInLoggingWindow(entry.dayKey, device.getNow()));
        const supplements = await selectSupplements(connection);
        const restoredEntries = entries.map((entry) => ({
          ...entry,
          // The old syncKey is queued for deletion, and a health store may ignore a reused key.
          ...createSyncFields(entry.nutrientId, createId()),
          supplementId: supplements.find(({ id }) => id === entry.supplementId)?.id ?? null,
        }));
        await entryTable.insertEntries(connection, restoredEntries);
      }),
  };
}
