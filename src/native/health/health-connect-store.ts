import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { createNoAccess, type HealthAccess, type HealthAvailability } from '@/domain/health/access';
import type { HealthStore } from '@/services/ports/health-store';

import { callHealthConnect } from './health-connect-errors';
import {
  deleteSample,
  deleteSamplesInRange,
  querySamples,
  writeSample,
  writeSampleBatch,
} from './health-connect-samples';

const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

async function getAvailability(): Promise<HealthAvailability> {
  const status = await callHealthConnect(() => getSdkStatus());
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
}

async function openSettings(): Promise<void> {
  if ((await getAvailability()) === 'available') openHealthConnectSettings();
  else await Linking.openURL(INSTALL_URL);
}

export function createHealthConnectStore(): HealthStore {
  let isInitialized = false;
  // Android silently stops prompting after two refusals, so one prompt is offered per launch.
  let hasPrompted = false;

  function callClient<Result>(call: () => Promise<Result>): Promise<Result> {
    return callHealthConnect(async () => {
      if (!isInitialized) isInitialized = await initialize();
      return call();
    });
  }

  async function getAccess(nutrientIds: readonly string[]): Promise<HealthAccess> {
    const availability = await getAvailability();
    if (availability !== 'available') return createNoAccess(availability);
    const accessTypes = (await callClient(getGrantedPermissions))
      .filter(({ recordType }) => recordType === 'Nutrition')
      .map(({ accessType }) => accessType);
    const canRead = accessTypes.includes('read');
    const canWrite = accessTypes.includes('write');
    return {
      availability,
      canRequest: !hasPrompted && !(canRead && canWrite),
      writableNutrientIds: canWrite ? nutrientIds : [],
      readAccess: canRead ? 'granted' : 'denied',
    };
  }

  async function requestAccess(nutrientIds: readonly string[]): Promise<HealthAccess> {
    // Without Health Connect, requestPermission would open the Play Store.
    if ((await getAvailability()) === 'available') {
      await callClient(() =>
        requestPermission([
          { accessType: 'read', recordType: 'Nutrition' },
          { accessType: 'write', recordType: 'Nutrition' },
        ]),
      );
      hasPrompted = true;
    }
    return getAccess(nutrientIds);
  }

  return {
    displayName: 'Health Connect',
    getAccess,
    requestAccess,
    openSettings: () => callHealthConnect(openSettings),
    writeSample: (sample) => callClient(() => writeSample(sample)),
    writeSampleBatch: (samples) => callClient(() => writeSampleBatch(samples)),
    deleteSample: (reference) => callClient(() => deleteSample(reference)),
    deleteSamplesInRange: (nutrientIds, range) =>
      callClient(() => deleteSamplesInRange(nutrientIds, range)),
    querySamples: (nutrientIds, range) => callClient(() => querySamples(nutrientIds, range)),
  };
}
