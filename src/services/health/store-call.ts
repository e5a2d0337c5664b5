import type { Device } from '../ports/device';
import { HealthStoreError, type HealthFailureReason } from '../ports/health-store';

export type StoreOutcome<Value> =
  { isSuccess: true; value: Value } | { isSuccess: false; reason: HealthFailureReason };

/** Never rejects. Reports an unexpected error, and the native cause of any failure but a denial. */
export async function callStore<Value>(
  device: Device,
  call: () => Promise<Value>,
): Promise<StoreOutcome<Value>> {
  try {
    return { isSuccess: true, value: await call() };
  } catch (error) {
    if (error instanceof HealthStoreError) {
      if (error.cause && error.reason !== 'denied') device.reportError(error.cause);
      return { isSuccess: false, reason: error.reason };
    }
    device.reportError(error);
    return { isSuccess: false, reason: 'unavailable' };
  }
}
