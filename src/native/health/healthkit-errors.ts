import { HealthStoreError, type HealthFailureReason } from '@/services/ports/health-store';

// Raw values of HKError.Code.
const INVALID_ARGUMENT = 3;
const AUTHORIZATION_DENIED = 4;
const AUTHORIZATION_NOT_DETERMINED = 5;
const NO_DATA = 11;

/** Nitro passes only an NSError's description to JavaScript, so the code is read from the text. */
function parseErrorCode(error: unknown): number | null {
  const match = /com\.apple\.healthkit Code=(\d+)/.exec(String(error));
  return match ? Number(match[1]) : null;
}

function getFailureReason(code: number | null): HealthFailureReason {
  if (code === AUTHORIZATION_DENIED || code === AUTHORIZATION_NOT_DETERMINED) return 'denied';
  // The library's own argument checks throw errors without a code.
  return code === INVALID_ARGUMENT || code === null ? 'rejected' : 'unavailable';
}

export function isNoDataError(error: unknown): boolean {
  return parseErrorCode(error) === NO_DATA;
}

/** Converts any error of call to a HealthStoreError. */
export async function callHealthKit<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw new HealthStoreError(getFailureReason(parseErrorCode(error)), String(error), error);
  }
}
