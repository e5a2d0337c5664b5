import { z, type ZodType } from 'zod';

import { validateBirthDate } from '../targets/profile';
import type { DayKey } from '../time/days';
import { UserError } from '../user-error';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup';
import {
  entrySchema,
  envelopeSchema,
  overrideSchema,
  reminderSchema,
  supplementSchema,
} from './backup-schemas';

const FOREIGN_FILE_MESSAGE = 'That file is not a Modicum backup.';

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });

function createRecordError(subject: string, problem: string): UserError {
  return new UserError(`That backup cannot be restored: ${subject} ${problem}.`);
}

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new UserError('That file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    if (!json.includes(BACKUP_FORMAT))
      throw new UserError(
        'That file is not a Modicum backup, or only part of one. A backup is a UTF-8 JSON file.',
      );
    throw new UserError(
      'That backup is cut off or damaged. Copy the file again, or use another backup.',
    );
  }
}

function parseRecord<Output>(schema: ZodType<Output>, record: unknown, subject: string): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw createRecordError(
    subject,
    fieldPath ? `has a missing or invalid “${fieldPath}”` : 'is invalid',
  );
}

function assertUnique<Item>(items: readonly Item[], key: keyof Item & string, noun: string): void {
  const seenValues = new Set<unknown>();
  items.forEach((item, index) => {
    if (seenValues.has(item[key]))
      throw createRecordError(`${noun} ${index + 1}`, `repeats another’s “${key}”`);
    seenValues.add(item[key]);
  });
}

function parseList<Output>(
  schema: ZodType<Output>,
  records: unknown[],
  key: keyof Output & string,
  noun: string,
): Output[] {
  const items = records.map((record, index) => parseRecord(schema, record, `${noun} ${index + 1}`));
  assertUnique(items, key, noun);
  return items;
}

function assertSupplementsExist({ supplements, entries }: Backup): void {
  const supplementIds = new Set(supplements.map(({ id }) => id));
  const index = entries.findIndex(
    ({ supplementId }) => supplementId !== null && !supplementIds.has(supplementId),
  );
  if (index >= 0)
    throw createRecordError(`entry ${index + 1}`, 'names a supplement that is not in the file');
}

/** Checks the whole file. Throws a UserError that names the first problem. */
export function parseBackup(text: string, today: DayKey): Backup {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) throw new UserError(FOREIGN_FILE_MESSAGE);
  if (parseRecord(versionSchema, json, 'the file').version > BACKUP_VERSION) {
    throw new UserError(
      'That backup was made by a newer version of Modicum. Update the app, then try again.',
    );
  }

  const envelope = parseRecord(envelopeSchema, json, 'the file');
  if (!validateBirthDate(envelope.profile.birthDate, today).isValid) {
    throw createRecordError('the profile', 'has an impossible birth date');
  }
  const backup = {
    ...envelope,
    overrides: parseList(overrideSchema, envelope.overrides, 'nutrientId', 'target'),
    supplements: parseList(supplementSchema, envelope.supplements, 'id', 'supplement'),
    reminders: parseList(reminderSchema, envelope.reminders, 'id', 'reminder'),
    entries: parseList(entrySchema, envelope.entries, 'id', 'entry'),
  };
  assertUnique(
    backup.supplements.flatMap(({ ingredients }) => ingredients),
    'id',
    'ingredient',
  );
  assertSupplementsExist(backup);
  return backup;
}
