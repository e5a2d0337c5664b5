export type DatabaseFailureReason = 'locked' | 'corrupt' | 'newerVersion' | 'unknown';

export class DatabaseOpenError extends Error {
  override name = 'DatabaseOpenError';
  readonly reason: DatabaseFailureReason;

  constructor(reason: DatabaseFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** expo-sqlite exposes no SQLite result code, so the reason is read from the message. */
export function toDatabaseOpenError(error: unknown): DatabaseOpenError {
  if (error instanceof DatabaseOpenError) return error;
  const message = String(error);
  if (/not a database|malformed/i.test(message)) return new DatabaseOpenError('corrupt', message);
  if (/is locked/i.test(message)) return new DatabaseOpenError('locked', message);
  return new DatabaseOpenError('unknown', message);
}
