import { Linking } from 'react-native';

import { HEALTH_NUTRIENT_IDS, listOtherNutrientIds } from '@/domain/health/access';

import { EXPECTED_TYPES, getExpectedType } from '../../../test/health/expected-types';
import {
  healthKitState,
  listOwnHealthKitSamples,
  resetHealthKit,
} from '../../../test/health/healthkit-double';
import { DAY, describeStoreContract, IRON_SAMPLE } from '../../../test/health/store-contract';
import { createNativeHealthStore } from './native-health-store.ios';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('../../../test/health/healthkit-double').healthKitModule,
);

beforeEach(resetHealthKit);

describeStoreContract(() => ({
  store: createNativeHealthStore(),
  getNativeNames: ({ healthKitType, unit }) => ({ type: healthKitType, unit }),
  refusePrompt() {
    healthKitState.deniedTypes = EXPECTED_TYPES.map(({ healthKitType }) => healthKitType);
  },
  addExternalSample(nutrientId, grams, takenAt) {
    healthKitState.samples.push({
      type: getExpectedType(nutrientId).healthKitType,
      grams,
      startDate: new Date(takenAt),
      endDate: new Date(Date.parse(takenAt) + 3_600_000),
      metadata: {},
      source: { name: 'Cronometer', bundleIdentifier: 'test.cronometer' },
    });
  },
  listStoredSamples: () =>
    listOwnHealthKitSamples().map(({ type, unit, grams, startDate }) => ({
      type,
      unit,
      grams,
      takenAt: startDate.toISOString(),
    })),
}));

describe('HealthKit adapter', () => {
  const store = createNativeHealthStore();

  beforeEach(() => store.requestAccess(HEALTH_NUTRIENT_IDS));

  test('never reports read access as granted', async () => {
    expect(await store.getAccess(HEALTH_NUTRIENT_IDS)).toMatchObject({ readAccess: 'unknown' });
  });

  test('reports a device without health data as unavailable', async () => {
    healthKitState.isAvailable = false;
    expect((await store.requestAccess(HEALTH_NUTRIENT_IDS)).availability).toBe('unavailable');
  });

  test('omits a denied nutrient from writableNutrientIds', async () => {
    healthKitState.deniedTypes = ['HKQuantityTypeIdentifierDietaryIron'];
    const { writableNutrientIds } = await store.getAccess(HEALTH_NUTRIENT_IDS);
    expect(listOtherNutrientIds(writableNutrientIds)).toEqual(['iron']);
  });

  test('omits a denied nutrient from the result of a range deletion', async () => {
    healthKitState.deniedTypes = ['HKQuantityTypeIdentifierDietaryIron'];
    expect(await store.deleteSamplesInRange(['iron', 'zinc'], DAY)).toEqual(['zinc']);
  });

  test('rejects a deletion without a syncKey, which would match every sample', async () => {
    await store.writeSample(IRON_SAMPLE);
    await expect(store.deleteSample({ nutrientId: 'iron' })).rejects.toThrow('syncKey');
    expect(listOwnHealthKitSamples()).toHaveLength(1);
  });

  test('reports a query on a locked phone as unavailable', async () => {
    healthKitState.isLocked = true;
    await expect(store.querySamples(['iron'], DAY)).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });

  test('opens the Health app for settings', async () => {
    await store.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});
