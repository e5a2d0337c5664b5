import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { GRAMS_PER_UNIT } from './expected-types';

const OWN_SOURCE = { name: 'Modicum', bundleIdentifier: 'test.modicum' };
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';
const LIBRARY_TYPES_SOURCE = readFileSync(
  'node_modules/@kingstinct/react-native-healthkit/src/generated/healthkit.generated.ts',
  'utf8',
);

export const healthKitState = {};

export function resetHealthKit() {
  Object.assign(healthKitState, {
    isAvailable: true,
    isLocked: false,
    promptedTypes: [],
    deniedTypes: [],
    samples: [],
  });
}

function createError(code) {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "(null)"`);
}

function authorizationStatusFor(type) {
  if (!LIBRARY_TYPES_SOURCE.includes(`'${type}'`)) throw new Error(`Unknown type: ${type}`);
  if (!healthKitState.promptedTypes.includes(type)) return 0;
  return healthKitState.deniedTypes.includes(type) ? 1 : 2;
}

function assertWritable(type) {
  const status = authorizationStatusFor(type);
  if (status !== 2) throw createError(status === 0 ? 5 : 4);
}

function matchesFilter(sample, { date, metadata }) {
  if (date) {
    const lowerEdge = date.strictStartDate ? sample.startDate : sample.endDate;
    if (lowerEdge < date.startDate || sample.startDate >= date.endDate) return false;
  }
  if (!metadata) return true;
  const value = sample.metadata[metadata.withMetadataKey];
  return metadata.value === undefined ? value !== undefined : value === metadata.value;
}

function removeSamples(samples) {
  healthKitState.samples = healthKitState.samples.filter((sample) => !samples.includes(sample));
}

/** Replaces the @kingstinct/react-native-healthkit module. */
export const healthKitModule = {
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  authorizationStatusFor,
  isHealthDataAvailable: () => healthKitState.isAvailable,
  currentAppSource: () => OWN_SOURCE,

  async getRequestStatusForAuthorization({ toShare }) {
    return toShare.some((type) => authorizationStatusFor(type) === 0) ? 1 : 2;
  },

  async requestAuthorization({ toShare, toRead }) {
    if (!healthKitState.isAvailable) throw createError(1);
    healthKitState.promptedTypes = toShare.filter((type) => toRead.includes(type));
    return true;
  },

  async saveQuantitySample(type, unit, value, startDate, endDate, metadata) {
    assertWritable(type);
    if (!(value >= 0) || !(startDate <= endDate)) throw createError(3);
    const syncKey = metadata[SYNC_IDENTIFIER_KEY];
    const stored = healthKitState.samples.find(
      (sample) => syncKey && sample.metadata[SYNC_IDENTIFIER_KEY] === syncKey,
    );
    if (!stored || metadata[SYNC_VERSION_KEY] > stored.metadata[SYNC_VERSION_KEY]) {
      removeSamples([stored]);
      const grams = value * GRAMS_PER_UNIT[unit];
      healthKitState.samples.push({
        type,
        unit,
        grams,
        startDate,
        endDate,
        metadata,
        source: OWN_SOURCE,
      });
    }
    return { uuid: randomUUID() };
  },

  async deleteObjects(type, filter) {
    assertWritable(type);
    if (healthKitState.isLocked) throw createError(6);
    const matches = listOwnHealthKitSamples().filter(
      (sample) => sample.type === type && matchesFilter(sample, filter),
    );
    if (matches.length === 0) throw createError(11);
    removeSamples(matches);
    return matches.length;
  },

  async queryQuantitySamples(type, { limit, unit = 'g', filter }) {
    if (authorizationStatusFor(type) === 0) throw createError(5);
    if (healthKitState.isLocked) throw createError(6);
    return healthKitState.samples
      .filter((sample) => sample.type === type && matchesFilter(sample, filter))
      .slice(0, limit > 0 ? limit : undefined)
      .map(({ grams, startDate, endDate, source }) => ({
        quantity: grams / GRAMS_PER_UNIT[unit],
        startDate,
        endDate,
        sourceRevision: { source },
      }));
  },
};

export function listOwnHealthKitSamples() {
  return healthKitState.samples.filter(({ source }) => source === OWN_SOURCE);
}
