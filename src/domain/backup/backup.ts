import type { IntakeEntry, SyncFields } from '../intake/entry';
import type { Reminder } from '../reminders/reminder';
import type { Supplement } from '../supplements/supplement';
import type { Profile } from '../targets/profile';
import type { TargetOverride } from '../targets/target';

export const BACKUP_FORMAT = 'modicum-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

// A backup omits what belongs to one phone: health access, sync state and notification ids.
export type BackupProfile = Omit<Profile, 'healthAuthorized'>;
export type BackupEntry = Omit<IntakeEntry, keyof SyncFields>;
export type BackupReminder = Omit<Reminder, 'notificationIds'>;

export interface Backup {
  exportedAt: string;
  profile: BackupProfile;
  overrides: TargetOverride[];
  supplements: Supplement[];
  reminders: BackupReminder[];
  entries: BackupEntry[];
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}
