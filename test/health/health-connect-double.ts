import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const OWN_PACKAGE_NAME = 'test.modicum';

const PAGE_SIZE = 1000;
const GRAMS_PER_UNIT = { milligrams: 1e-3, micrograms: 1e-6 };
const RECORD_PARSER_SOURCE = readFileSync(
  'node_modules/react-native-health-connect/android/src/main/java/dev/matinzd/healthconnect/records/ReactNutritionRecord.kt',
  'utf8',
);
// The library ignores any field that its Kotlin parser does not name.
const MASS_FIELDS = [...RECORD_PARSER_SOURCE.matchAll(/getMap\("(\w+)"\)\?\.let \{ getMass/g)].map(
  (match) => match[1],
);

export const healthConnectState = {};

export function resetHealthConnect(now) {
  Object.assign(healthConnectState, {
    now,
    sdkStatus: 3,
    isInitialized: false,
    promptResponse: ['read', 'write'],
    grantedAccessTypes: [],
    exhaustedQuotas: [],
    records: [],
  });
}

function createError(code) {
  return Object.assign(new Error(`Health Connect failed with code=${code}`), { code });
}

function listPermissions() {
  if (!healthConnectState.isInitialized) throw createError('CLIENT_NOT_INITIALIZED');
  return healthConnectState.grantedAccessTypes.map((accessType) => ({
    accessType,
    recordType: 'Nutrition',
  }));
}

function assertAllowed(accessType) {
  if (!listPermissions().some((permission) => permission.accessType === accessType)) {
    throw createError('PERMISSION_ERROR');
  }
  if (healthConnectState.exhaustedQuotas.includes(accessType))
    throw createError('UNDERLYING_ERROR');
}

function parseRecord({ startTime, endTime, metadata, ...fields }) {
  const masses = MASS_FIELDS.filter((field) => fields[field]).map((field) => {
    const { value, unit } = fields[field];
    return { field, unit, grams: value * (GRAMS_PER_UNIT[unit] ?? 1) };
  });
  const isValid =
    Date.parse(startTime) < Date.parse(endTime) &&
    new Date(startTime) <= healthConnectState.now &&
    masses.every(({ grams }) => grams >= 0 && grams <= 100);
  if (!isValid) throw createError('ARGUMENT_VALIDATION_ERROR');
  return { startTime, masses, metadata: { ...metadata, dataOrigin: OWN_PACKAGE_NAME } };
}

function serializeRecord({ startTime, masses, metadata }) {
  const fields = MASS_FIELDS.map((field) => {
    const grams = masses.find((mass) => mass.field === field)?.grams ?? 0;
    return [field, { inGrams: grams, inMilligrams: grams / 1e-3, inMicrograms: grams / 1e-6 }];
  });
  return { ...Object.fromEntries(fields), startTime: startTime.replace('.000Z', 'Z'), metadata };
}

function isInFilter(record, { startTime, endTime }) {
  const time = Date.parse(record.startTime);
  return time >= Date.parse(startTime) && time < Date.parse(endTime);
}

function findOwnRecord(clientRecordId) {
  return listOwnRecords().find(({ metadata }) => metadata.clientRecordId === clientRecordId);
}

function removeRecords(records) {
  healthConnectState.records = healthConnectState.records.filter((item) => !records.includes(item));
}

function upsertRecord(record) {
  const stored = findOwnRecord(record.metadata.clientRecordId);
  if (!stored || record.metadata.clientRecordVersion > stored.metadata.clientRecordVersion) {
    removeRecords([stored]);
    healthConnectState.records.push(record);
  }
  return randomUUID();
}

export function listOwnRecords() {
  return healthConnectState.records.filter(
    ({ metadata }) => metadata.dataOrigin === OWN_PACKAGE_NAME,
  );
}

/** Replaces the react-native-health-connect module. */
export const healthConnectModule = {
  MealType: { UNKNOWN: 0 },
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  openHealthConnectSettings: jest.fn(),
  getSdkStatus: async () => healthConnectState.sdkStatus,
  getGrantedPermissions: async () => listPermissions(),

  async initialize() {
    if (healthConnectState.sdkStatus !== 3) throw createError('SERVICE_UNAVAILABLE');
    healthConnectState.isInitialized = true;
    return true;
  },

  async requestPermission(permissions) {
    healthConnectState.grantedAccessTypes = permissions
      .filter(({ recordType }) => recordType === 'Nutrition')
      .map(({ accessType }) => accessType)
      .filter((accessType) => healthConnectState.promptResponse.includes(accessType));
    return listPermissions();
  },

  async insertRecords(records) {
    if (records.length === 0) throw new Error('records is empty');
    assertAllowed('write');
    return records.map(parseRecord).map(upsertRecord);
  },

  async deleteRecordsByUuids(_recordType, _recordIds, clientRecordIds) {
    assertAllowed('write');
    const records = clientRecordIds.map(findOwnRecord);
    if (records.includes(undefined)) throw createError('UNDERLYING_ERROR');
    removeRecords(records);
  },

  async deleteRecordsByTimeRange(_recordType, filter) {
    assertAllowed('write');
    removeRecords(listOwnRecords().filter((record) => isInFilter(record, filter)));
  },

  async readRecords(_recordType, { timeRangeFilter, pageToken }) {
    assertAllowed('read');
    const matches = healthConnectState.records.filter((item) => isInFilter(item, timeRangeFilter));
    const endIndex = Number(pageToken ?? 0) + PAGE_SIZE;
    return {
      records: matches.slice(endIndex - PAGE_SIZE, endIndex).map(serializeRecord),
      pageToken: endIndex < matches.length ? String(endIndex) : '',
    };
  },
};
