import type { HealthAccess } from '@/domain/health/access';
import type { ExternalSample, OwnSample, SampleReference } from '@/domain/health/sample';
import type { TimeRange } from '@/domain/health/time-range';

/**
 * 'denied': a permission is missing. 'rejected': the store refused these arguments, so other calls
 * can succeed. 'unavailable': the whole store is failing, as with an exceeded quota or a locked phone.
 */
export type HealthFailureReason = 'denied' | 'rejected' | 'unavailable';

export class HealthStoreError extends Error {
  override name = 'HealthStoreError';
  readonly reason: HealthFailureReason;

  constructor(reason: HealthFailureReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}

/** HealthKit or Health Connect. Expected failures reject with a HealthStoreError. */
export interface HealthStore {
  readonly displayName: string;
  /** Never prompts. */
  getAccess(nutrientIds: readonly string[]): Promise<HealthAccess>;
  /** Shows the system prompt if it can. Foreground only. */
  requestAccess(nutrientIds: readonly string[]): Promise<HealthAccess>;
  /** Opens where access is changed, or the install page when availability is 'updateRequired'. */
  openSettings(): Promise<void>;
  /**
   * Returns the sample id. Replaces a sample with the same syncKey and a lower syncVersion, so a
   * repeated write is harmless. takenAt must not be in the future, nor syncKey a deleted one.
   */
  writeSample(sample: OwnSample): Promise<string>;
  /** Returns ids in the order of samples. After a failure, any subset may have been written. */
  writeSampleBatch(samples: readonly OwnSample[]): Promise<string[]>;
  /** Also resolves when the sample does not exist. */
  deleteSample(reference: SampleReference): Promise<void>;
  /**
   * Deletes this app's samples that start in range, and returns the nutrientIds that succeeded.
   * Health Connect has one record type and one write grant, so it requires all nutrients at once.
   */
  deleteSamplesInRange(nutrientIds: readonly string[], range: TimeRange): Promise<string[]>;
  /** Returns other apps' samples that start in range. */
  querySamples(nutrientIds: readonly string[], range: TimeRange): Promise<ExternalSample[]>;
}
