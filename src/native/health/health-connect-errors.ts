import { HealthStoreError, type HealthFailureReason } from '@/services/ports/health-store';

// Codes from the library's ExceptionsUtils.kt. An exceeded quota arrives as SERVICE_UNAVAILABLE or
// UNDERLYING_ERROR. Every code that is not listed describes the arguments.
const REASONS_BY_CODE: Record<string, HealthFailureReason> = {
  PERMISSION_ERROR: 'denied',
  SERVICE_UNAVAILABLE: 'unavailable',
  UNDERLYING_ERROR: 'unavailable',
  IO_EXCEPTION: 'unavailable',
  SDK_VERSION_ERROR: 'unavailable',
  CLIENT_NOT_INITIALIZED: 'unavailable',
};

export function getFailureReason(error: unknown): HealthFailureReason {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return REASONS_BY_CODE[hasCode ? String(error.code) : ''] ?? 'rejected';
}

/** Converts any error of call to a HealthStoreError. */
export async function callHealthConnect<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof HealthStoreError) throw error;
    throw new HealthStoreError(getFailureReason(error), String(error), error);
  }
}
