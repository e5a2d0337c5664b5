import { applicationId } from 'expo-application';
import {
  deleteRecordsByTimeRange,
  deleteRecordsByUuids,
  insertRecords,
  readRecords,
} from 'react-native-health-connect';

import { listOtherNutrientIds } from '@/domain/health/access';
import type { ExternalSample, OwnSample, SampleReference } from '@/domain/health/sample';
import { addMilliseconds, isInRange, type TimeRange } from '@/domain/health/time-range';
import { MILLISECONDS_PER_DAY } from '@/domain/time/time-zone';
import { HealthStoreError } from '@/services/ports/health-store';

import { getFailureReason } from './health-connect-errors';
import {
  toExternalSamples,
  toNutritionRecord,
  type NutritionResult,
} from './health-connect-records';

// After an unsynced edit, a record's startTime differs from its entry's takenAt.
const LOOKUP_MARGIN_MS = 30 * MILLISECONDS_PER_DAY;

function toTimeRangeFilter({ startAt, endAt }: TimeRange) {
  return { operator: 'between', startTime: startAt, endTime: endAt } as const;
}

function isOwnRecord(record: NutritionResult): boolean {
  return record.metadata?.dataOrigin === applicationId;
}

async function readAllPages(range: TimeRange): Promise<NutritionResult[]> {
  const timeRangeFilter = toTimeRangeFilter(range);
  let page = await readRecords('Nutrition', { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is undefined, null or '', depending on the Health Connect version.
  while (page.pageToken) {
    page = await readRecords('Nutrition', { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function hasOwnRecord({ syncKey, takenAt }: SampleReference): Promise<boolean> {
  try {
    const records = await readAllPages({
      startAt: addMilliseconds(takenAt, -LOOKUP_MARGIN_MS),
      endAt: addMilliseconds(takenAt, LOOKUP_MARGIN_MS),
    });
    return records.filter(isOwnRecord).some(({ metadata }) => metadata?.clientRecordId === syncKey);
  } catch (error) {
    if (getFailureReason(error) !== 'denied') throw error;
    throw new HealthStoreError('rejected', `Cannot look up syncKey=${syncKey} without read access`);
  }
}

export function writeSampleBatch(samples: readonly OwnSample[]): Promise<string[]> {
  return insertRecords(samples.map(toNutritionRecord));
}

export async function writeSample(sample: OwnSample): Promise<string> {
  const [sampleId] = await writeSampleBatch([sample]);
  if (!sampleId) throw new Error(`insertRecords returned no id for syncKey=${sample.syncKey}`);
  return sampleId;
}

export async function deleteSample(reference: SampleReference): Promise<void> {
  try {
    await deleteRecordsByUuids('Nutrition', [], [reference.syncKey]);
  } catch (error) {
    // A missing record can fail with the same code as an outage. Only a read tells them apart.
    if (getFailureReason(error) === 'denied' || (await hasOwnRecord(reference))) throw error;
  }
}

export async function deleteSamplesInRange(
  nutrientIds: readonly string[],
  range: TimeRange,
): Promise<string[]> {
  const omittedIds = listOtherNutrientIds(nutrientIds);
  if (omittedIds.length > 0) {
    throw new Error(`A range deletion covers all nutrients, but nutrientIds omits ${omittedIds}`);
  }
  await deleteRecordsByTimeRange('Nutrition', toTimeRangeFilter(range));
  return [...nutrientIds];
}

export async function querySamples(
  nutrientIds: readonly string[],
  range: TimeRange,
): Promise<ExternalSample[]> {
  return (await readAllPages(range))
    .filter((record) => !isOwnRecord(record))
    .flatMap((record) => toExternalSamples(record, nutrientIds))
    .filter(({ takenAt }) => isInRange(takenAt, range));
}
