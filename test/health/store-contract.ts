import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';

import { EXPECTED_TYPES, GRAMS_PER_UNIT } from './expected-types';

export const NOW = new Date('2027-01-09T00:00:00.000Z');
export const DAY = { startAt: '2027-01-07T08:00:00.000Z', endAt: '2027-01-08T08:00:00.000Z' };
export const IRON_SAMPLE = {
  syncKey: 'key-1',
  syncVersion: 1,
  nutrientId: 'iron',
  amount: 18,
  unit: 'mg',
  takenAt: '2027-01-07T16:00:00.000Z',
};
const BEFORE_DAY = '2027-01-07T07:59:59.999Z';

/**
 * The tests that every HealthStore must pass. createDriver returns:
 * - store: a new store that has not prompted yet;
 * - refusePrompt(): makes the prompt deny all writes;
 * - addExternalSample(nutrientId, grams, takenAt): adds an hour-long sample from Cronometer;
 * - listStoredSamples(): own samples as { type, unit, grams, takenAt }, in the library's terms;
 * - getNativeNames(expectedType): the { type, unit } that the library must receive.
 */
export function describeStoreContract(createDriver) {
  let driver;
  let store;

  beforeEach(() => {
    driver = createDriver();
    store = driver.store;
  });

  const listTimes = () => driver.listStoredSamples().map(({ takenAt }) => takenAt);
  const queryDay = () => store.querySamples(HEALTH_NUTRIENT_IDS, DAY);

  describe('contract: access', () => {
    test('grants nothing before the prompt', async () => {
      expect(await store.getAccess(HEALTH_NUTRIENT_IDS)).toEqual({
        availability: 'available',
        canRequest: true,
        writableNutrientIds: [],
        readAccess: 'denied',
      });
    });

    test('makes all 26 nutrients writable after an accepted prompt', async () => {
      const { writableNutrientIds } = await store.requestAccess(HEALTH_NUTRIENT_IDS);
      expect(writableNutrientIds).toEqual(EXPECTED_TYPES.map(({ nutrientId }) => nutrientId));
    });

    test('reports a refused prompt', async () => {
      driver.refusePrompt();
      expect(await store.requestAccess(HEALTH_NUTRIENT_IDS)).toMatchObject({
        canRequest: false,
        writableNutrientIds: [],
      });
    });

    test.each(['writeSample', 'deleteSample'])('denies %s without a grant', async (methodName) => {
      await expect(store[methodName](IRON_SAMPLE)).rejects.toMatchObject({ reason: 'denied' });
    });

    test('denies querySamples before the prompt', async () => {
      await expect(queryDay()).rejects.toMatchObject({ reason: 'denied' });
    });
  });

  describe('contract: samples', () => {
    beforeEach(() => store.requestAccess(HEALTH_NUTRIENT_IDS));

    test.each(EXPECTED_TYPES)('writes 2.4 $unit of $nutrientId', async (expectedType) => {
      const { nutrientId, unit } = expectedType;
      await store.writeSample({ ...IRON_SAMPLE, nutrientId, unit, amount: 2.4 });
      expect(driver.listStoredSamples()).toEqual([
        {
          ...driver.getNativeNames(expectedType),
          grams: expect.closeTo(2.4 * GRAMS_PER_UNIT[unit], 15),
          takenAt: IRON_SAMPLE.takenAt,
        },
      ]);
    });

    test.each(EXPECTED_TYPES)('reads 2.4 $unit of $nutrientId', async ({ nutrientId, unit }) => {
      const { takenAt } = IRON_SAMPLE;
      driver.addExternalSample(nutrientId, 2.4 * GRAMS_PER_UNIT[unit], takenAt);
      expect(await queryDay()).toEqual([
        { nutrientId, amount: expect.closeTo(2.4, 9), takenAt, sourceName: 'Cronometer' },
      ]);
    });

    test('keeps one sample when a write is repeated', async () => {
      await store.writeSample(IRON_SAMPLE);
      await store.writeSample(IRON_SAMPLE);
      expect(listTimes()).toEqual([IRON_SAMPLE.takenAt]);
    });

    test('replaces a sample with a higher syncVersion', async () => {
      await store.writeSample(IRON_SAMPLE);
      await store.writeSample({ ...IRON_SAMPLE, syncVersion: 2, takenAt: DAY.startAt });
      expect(listTimes()).toEqual([DAY.startAt]);
    });

    test('ignores a lower syncVersion', async () => {
      await store.writeSample({ ...IRON_SAMPLE, syncVersion: 2, takenAt: DAY.startAt });
      await store.writeSample(IRON_SAMPLE);
      expect(listTimes()).toEqual([DAY.startAt]);
    });

    test('returns a distinct id for each sample of a batch', async () => {
      const ids = await store.writeSampleBatch([IRON_SAMPLE, { ...IRON_SAMPLE, syncKey: 'key-2' }]);
      expect(new Set(ids).size).toBe(2);
    });

    test('rejects a batch that holds an invalid sample', async () => {
      const batch = [IRON_SAMPLE, { ...IRON_SAMPLE, syncKey: 'key-2', amount: -1 }];
      await expect(store.writeSampleBatch(batch)).rejects.toMatchObject({ reason: 'rejected' });
    });

    test('deletes only the sample with the given syncKey', async () => {
      await store.writeSample(IRON_SAMPLE);
      await store.writeSample({ ...IRON_SAMPLE, syncKey: 'key-2', takenAt: DAY.startAt });
      await store.deleteSample(IRON_SAMPLE);
      expect(listTimes()).toEqual([DAY.startAt]);
    });

    test('resolves the deletion of a missing sample', async () => {
      await expect(store.deleteSample(IRON_SAMPLE)).resolves.toBeUndefined();
    });

    test('deletes a range including its start and excluding its end', async () => {
      for (const takenAt of [BEFORE_DAY, DAY.startAt, DAY.endAt]) {
        await store.writeSample({ ...IRON_SAMPLE, syncKey: takenAt, takenAt });
      }
      await store.deleteSamplesInRange(HEALTH_NUTRIENT_IDS, DAY);
      expect(listTimes()).toEqual([BEFORE_DAY, DAY.endAt]);
    });

    test('reports nutrients without samples as cleared', async () => {
      expect(await store.deleteSamplesInRange(HEALTH_NUTRIENT_IDS, DAY)).toEqual(
        HEALTH_NUTRIENT_IDS,
      );
    });

    test("keeps other apps' samples in a deleted range", async () => {
      driver.addExternalSample('iron', 0.005, IRON_SAMPLE.takenAt);
      await store.deleteSamplesInRange(HEALTH_NUTRIENT_IDS, DAY);
      expect(await queryDay()).toHaveLength(1);
    });

    test('excludes own samples from a query', async () => {
      await store.writeSample(IRON_SAMPLE);
      expect(await queryDay()).toEqual([]);
    });

    test('matches a query on the start of each sample', async () => {
      for (const takenAt of [BEFORE_DAY, DAY.startAt, DAY.endAt]) {
        driver.addExternalSample('iron', 0.005, takenAt);
      }
      expect(await queryDay()).toMatchObject([{ takenAt: DAY.startAt }]);
    });
  });
}
