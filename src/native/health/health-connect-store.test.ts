import { Linking } from 'react-native';

import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';

import { getExpectedType } from '../../../test/health/expected-types';
import {
  healthConnectModule,
  healthConnectState,
  listOwnRecords,
  resetHealthConnect,
} from '../../../test/health/health-connect-double';
import { DAY, describeStoreContract, IRON_SAMPLE, NOW } from '../../../test/health/store-contract';
import { createNativeHealthStore } from './native-health-store.android';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('expo-application', () => ({
  applicationId: jest.requireActual('../../../test/health/health-connect-double').OWN_PACKAGE_NAME,
}));
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('../../../test/health/health-connect-double').healthConnectModule,
);

function addExternalRecord(
  gramsByField,
  startTime = DAY.startAt,
  dataOrigin = 'com.cronometer.android.gold',
) {
  const masses = Object.entries(gramsByField).map(([field, grams]) => ({ field, grams }));
  healthConnectState.records.push({ startTime, masses, metadata: { dataOrigin } });
}

beforeEach(() => resetHealthConnect(NOW));

describeStoreContract(() => ({
  store: createNativeHealthStore(),
  getNativeNames: ({ healthConnectField, unit }) => ({
    type: healthConnectField,
    unit: unit === 'mg' ? 'milligrams' : 'micrograms',
  }),
  refusePrompt() {
    healthConnectState.promptResponse = [];
  },
  addExternalSample: (nutrientId, grams, takenAt) =>
    addExternalRecord({ [getExpectedType(nutrientId).healthConnectField]: grams }, takenAt),
  listStoredSamples: () =>
    listOwnRecords().flatMap(({ masses, startTime }) =>
      masses.map(({ field, unit, grams }) => ({ type: field, unit, grams, takenAt: startTime })),
    ),
}));

describe('Health Connect availability', () => {
  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
  ])('reports SDK status %i as %s without prompting', async (sdkStatus, availability) => {
    healthConnectState.sdkStatus = sdkStatus;
    const access = await createNativeHealthStore().requestAccess(HEALTH_NUTRIENT_IDS);
    expect(access).toMatchObject({ availability, canRequest: false });
    expect(healthConnectState.grantedAccessTypes).toEqual([]);
  });

  test('opens the Play Store when an update is required', async () => {
    healthConnectState.sdkStatus = 2;
    await createNativeHealthStore().openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });

  test('opens the Health Connect settings when it is available', async () => {
    await createNativeHealthStore().openSettings();
    expect(healthConnectModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Health Connect adapter', () => {
  let store;

  beforeEach(async () => {
    store = createNativeHealthStore();
    await store.requestAccess(HEALTH_NUTRIENT_IDS);
  });

  const queryDay = () => store.querySamples(HEALTH_NUTRIENT_IDS, DAY);

  test('reports a read-only grant', async () => {
    healthConnectState.grantedAccessTypes = ['read'];
    expect(await store.getAccess(HEALTH_NUTRIENT_IDS)).toMatchObject({
      readAccess: 'granted',
      writableNutrientIds: [],
    });
  });

  test('reads every page', async () => {
    for (let index = 0; index < 2001; index += 1) addExternalRecord({ iron: 0.001 });
    expect(await queryDay()).toHaveLength(2001);
  });

  test('names an unknown package "Another app"', async () => {
    addExternalRecord({ iron: 0.001 }, DAY.startAt, 'test.unknown');
    expect(await queryDay()).toMatchObject([{ sourceName: 'Another app' }]);
  });

  test('converts folicAcid to DFE when a record has no folate', async () => {
    addExternalRecord({ folicAcid: 400e-6 });
    expect(await queryDay()).toMatchObject([{ nutrientId: 'folate', amount: expect.closeTo(680) }]);
  });

  test('ignores folicAcid when a record has folate', async () => {
    addExternalRecord({ folate: 500e-6, folicAcid: 200e-6 });
    expect(await queryDay()).toMatchObject([{ nutrientId: 'folate', amount: expect.closeTo(500) }]);
  });

  test.each(['writeSample', 'deleteSample'])(
    'reports %s over quota as unavailable',
    async (methodName) => {
      await store.writeSample(IRON_SAMPLE);
      healthConnectState.exhaustedQuotas = ['write'];
      await expect(store[methodName](IRON_SAMPLE)).rejects.toMatchObject({ reason: 'unavailable' });
    },
  );

  test('reports a failed deletion that no read can confirm as rejected', async () => {
    healthConnectState.grantedAccessTypes = ['write'];
    await expect(store.deleteSample(IRON_SAMPLE)).rejects.toMatchObject({ reason: 'rejected' });
  });

  test('rejects a range deletion for a subset of the nutrients', async () => {
    await store.writeSample(IRON_SAMPLE);
    await expect(store.deleteSamplesInRange(['zinc'], DAY)).rejects.toThrow('all nutrients');
    expect(listOwnRecords()).toHaveLength(1);
  });
});
