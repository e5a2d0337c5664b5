import type { Dose } from '../amounts/dose';
import { getNutrient } from '../nutrients';
import type { DayKey } from '../time/days';

export type SyncState = 'pending' | 'synced' | 'failed' | 'notSupported';
export type EntrySource = 'manual' | 'supplement' | 'notification';

/** dayKey is stored rather than derived, so an entry keeps its day after a time zone change. */
export interface EntryTime {
  dayKey: DayKey;
  /** UTC timestamp in Date.toISOString() format. */
  takenAt: string;
}

export interface IntakeEntry extends Dose, EntryTime {
  id: string;
  nutrientId: string;
  supplementId: string | null;
  /** The name at the time of logging. It survives a rename or deletion of the supplement. */
  supplementName: string | null;
  logGroupId: string | null;
  source: EntrySource;
  healthSampleId: string | null;
  syncState: SyncState;
  /** Identifies the entry's health sample. A deleted key is never reused. */
  syncKey: string;
  /** Incremented by each edit, so that the health store replaces the earlier sample. */
  syncVersion: number;
}

export type SyncFields = Pick<
  IntakeEntry,
  'healthSampleId' | 'syncState' | 'syncKey' | 'syncVersion'
>;

/** The cached total that one other app recorded for one nutrient on one day. */
export interface ExternalIntake {
  nutrientId: string;
  dayKey: DayKey;
  amount: number;
  sourceName: string;
  fetchedAt: string;
}

export interface IntakeRecords {
  entries: readonly IntakeEntry[];
  externalIntakes: readonly ExternalIntake[];
}

export function createSyncFields(nutrientId: string, syncKey: string): SyncFields {
  const syncState = getNutrient(nutrientId).healthTypeId === null ? 'notSupported' : 'pending';
  return { healthSampleId: null, syncState, syncKey, syncVersion: 1 };
}

export function filterRecordsByDay(records: IntakeRecords, dayKey: DayKey): IntakeRecords {
  return {
    entries: records.entries.filter((entry) => entry.dayKey === dayKey),
    externalIntakes: records.externalIntakes.filter((intake) => intake.dayKey === dayKey),
  };
}
