import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
  saveQuantitySample,
  type FilterForSamples,
  type QuantityTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createNoAccess, type HealthAccess } from '@/domain/health/access';
import {
  getHealthTypeId,
  UNKNOWN_SOURCE_NAME,
  type ExternalSample,
  type OwnSample,
  type SampleReference,
} from '@/domain/health/sample';
import { isInRange, type TimeRange } from '@/domain/health/time-range';
import { getNutrient } from '@/domain/nutrients';
import { capitalizeText } from '@/domain/text';
import type { HealthStore } from '@/services/ports/health-store';

import { callHealthKit, isNoDataError } from './healthkit-errors';

type DietaryType = Extract<
  QuantityTypeIdentifierWriteable,
  `HKQuantityTypeIdentifierDietary${string}`
>;

// The library's typed HKSyncIdentifier and HKSyncVersion keys do not deduplicate.
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';
const HEALTH_APP_URL = 'x-apple-health://';

function getDietaryType(nutrientId: string): DietaryType {
  const suffix = capitalizeText(getHealthTypeId(nutrientId));
  return `HKQuantityTypeIdentifierDietary${suffix}` as DietaryType;
}

function createAuthorizationRequest(nutrientIds: readonly string[]) {
  const types = nutrientIds.map(getDietaryType);
  return { toShare: types, toRead: types };
}

/** Without strictStartDate, a sample that spans midnight matches both days. */
function createDateFilter({ startAt, endAt }: TimeRange): FilterForSamples {
  return {
    date: { startDate: new Date(startAt), endDate: new Date(endAt), strictStartDate: true },
  };
}

async function getAccess(nutrientIds: readonly string[]): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return createNoAccess('unavailable');
  const status = await getRequestStatusForAuthorization(createAuthorizationRequest(nutrientIds));
  const hasPrompted = status === AuthorizationRequestStatus.unnecessary;
  return {
    availability: 'available',
    canRequest: !hasPrompted,
    writableNutrientIds: nutrientIds.filter(
      (id) => authorizationStatusFor(getDietaryType(id)) === AuthorizationStatus.sharingAuthorized,
    ),
    // A query before the prompt fails, so 'denied' keeps the service from making one.
    readAccess: hasPrompted ? 'unknown' : 'denied',
  };
}

async function requestAccess(nutrientIds: readonly string[]): Promise<HealthAccess> {
  // requestAuthorization resolves to true even after a refusal, so its result is ignored.
  if (isHealthDataAvailable()) await requestAuthorization(createAuthorizationRequest(nutrientIds));
  return getAccess(nutrientIds);
}

async function writeSample(sample: OwnSample): Promise<string> {
  const type = getDietaryType(sample.nutrientId);
  const date = new Date(sample.takenAt);
  const saved = await saveQuantitySample(type, sample.unit, sample.amount, date, date, {
    [SYNC_IDENTIFIER_KEY]: sample.syncKey,
    [SYNC_VERSION_KEY]: sample.syncVersion,
  });
  if (!saved) throw new Error(`saveQuantitySample failed for syncKey=${sample.syncKey}`);
  return saved.uuid;
}

/** The library has no call that saves several quantity samples. */
async function writeSampleBatch(samples: readonly OwnSample[]): Promise<string[]> {
  const sampleIds = [];
  for (const sample of samples) sampleIds.push(await writeSample(sample));
  return sampleIds;
}

/** HealthKit deletes only samples that this app saved, whatever filter matches. */
async function deleteMatchingSamples(nutrientId: string, filter: FilterForSamples): Promise<void> {
  try {
    await deleteObjects(getDietaryType(nutrientId), filter);
  } catch (error) {
    if (!isNoDataError(error)) throw error;
  }
}

async function deleteSample({ nutrientId, syncKey }: SampleReference): Promise<void> {
  // A metadata filter without a value matches every sample that has the key.
  if (!syncKey) throw new Error(`Expected a non-empty syncKey for nutrientId=${nutrientId}`);
  await deleteMatchingSamples(nutrientId, {
    metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: syncKey },
  });
}

async function deleteSamplesInRange(
  nutrientIds: readonly string[],
  range: TimeRange,
): Promise<string[]> {
  const results = await Promise.allSettled(
    nutrientIds.map((id) => deleteMatchingSamples(id, createDateFilter(range))),
  );
  return nutrientIds.filter((_, index) => results[index]?.status === 'fulfilled');
}

async function queryNutrient(nutrientId: string, range: TimeRange): Promise<ExternalSample[]> {
  const ownBundleId = currentAppSource().bundleIdentifier;
  const samples = await queryQuantitySamples(getDietaryType(nutrientId), {
    // A limit of 0 returns every match.
    limit: 0,
    unit: getNutrient(nutrientId).unit,
    filter: createDateFilter(range),
  });
  return samples
    .filter(({ sourceRevision }) => sourceRevision.source.bundleIdentifier !== ownBundleId)
    .map(({ quantity, startDate, sourceRevision }) => ({
      nutrientId,
      amount: quantity,
      takenAt: startDate.toISOString(),
      sourceName: sourceRevision.source.name || UNKNOWN_SOURCE_NAME,
    }))
    .filter(({ takenAt }) => isInRange(takenAt, range));
}

async function querySamples(
  nutrientIds: readonly string[],
  range: TimeRange,
): Promise<ExternalSample[]> {
  return (await Promise.all(nutrientIds.map((id) => queryNutrient(id, range)))).flat();
}

export function createHealthKitStore(): HealthStore {
  return {
    displayName: 'Apple Health',
    getAccess: (nutrientIds) => callHealthKit(() => getAccess(nutrientIds)),
    requestAccess: (nutrientIds) => callHealthKit(() => requestAccess(nutrientIds)),
    openSettings: () => callHealthKit(() => Linking.openURL(HEALTH_APP_URL)),
    writeSample: (sample) => callHealthKit(() => writeSample(sample)),
    writeSampleBatch: (samples) => callHealthKit(() => writeSampleBatch(samples)),
    deleteSample: (reference) => callHealthKit(() => deleteSample(reference)),
    deleteSamplesInRange,
    querySamples: (nutrientIds, range) => callHealthKit(() => querySamples(nutrientIds, range)),
  };
}
