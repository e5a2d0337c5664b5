import { FULL_GRANT, NO_GRANT } from '../../../dev/health/memory-health-state';
import { TODAY } from '../../../test/core-dependencies';
import { createSyncFixture, holdNextCall } from '../../../test/health/sync-fixture';

const FIRST_DAY = '2027-01-01';

let app;
let health;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSyncFixture();
  ({ health, store } = app);
});

function addCalcium(amount, takenAt = `${TODAY}T08:00`, sourceName = 'Cronometer') {
  store.addExternalSample({ nutrientId: 'calcium', amount, takenAt, sourceName });
}

const refreshWeek = () => health.refreshExternalIntakes(FIRST_DAY, TODAY);
const loadIntakes = async () => (await app.intake.loadRecords(FIRST_DAY, TODAY)).externalIntakes;

/** Returns a function that delivers the read's answer and waits until it is handled. */
async function startHeldRead() {
  const query = holdNextCall(store, 'querySamples');
  const refresh = refreshWeek();
  await query.started;
  return () => {
    query.release();
    return refresh;
  };
}

describe('totals', () => {
  test('sums samples by source', async () => {
    addCalcium(100);
    addCalcium(200);
    addCalcium(50, `${TODAY}T09:00`, 'YAZIO');
    await refreshWeek();
    expect(await loadIntakes()).toMatchObject([
      { sourceName: 'Cronometer', amount: 300 },
      { sourceName: 'YAZIO', amount: 50 },
    ]);
  });

  test.each([
    [[0.0004, 0.0004], [0.001]],
    [[0.5, 0.5005], [1.001]],
    [[0.0004], []],
    [[NaN, -1, 2], [2]],
  ])('caches samples of %j as %j', async (amounts, expectedAmounts) => {
    amounts.forEach((amount) => addCalcium(amount));
    await refreshWeek();
    expect((await loadIntakes()).map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  test.each(['America/Los_Angeles', 'Asia/Singapore'])(
    'splits days at midnight in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      addCalcium(100, '2027-01-06T23:59:59.999');
      addCalcium(200, `${TODAY}T00:00`);
      await refreshWeek();
      expect(await loadIntakes()).toMatchObject([
        { dayKey: '2027-01-06', amount: 100 },
        { dayKey: TODAY, amount: 200 },
      ]);
    },
  );
});

describe('the cache', () => {
  beforeEach(() => {
    addCalcium(300);
    return refreshWeek();
  });

  test('publishes nothing when no amount changed', async () => {
    const listener = jest.fn();
    app.changes.subscribe(['externalIntakes', 'syncState', 'profile'], listener);
    await refreshWeek();
    expect(listener).not.toHaveBeenCalled();
  });

  test('drops an amount that the other app deleted', async () => {
    store.clearExternalSamples();
    await refreshWeek();
    expect(await loadIntakes()).toEqual([]);
  });

  test('survives a failed read', async () => {
    store.updateSettings({ failingOperations: ['query'] });
    await refreshWeek();
    expect(await loadIntakes()).toMatchObject([{ amount: 300 }]);
  });

  test.each([false, true])(
    'is cleared on revocation with hidesReadAccess=%s',
    async (hidesReadAccess) => {
      store.updateSettings({ grant: NO_GRANT, hidesReadAccess });
      await health.syncDueEntries();
      expect(await loadIntakes()).toEqual([]);
    },
  );

  test.each([
    ['a failed read', { failingOperations: ['query'] }],
    ['a new grant', { grant: NO_GRANT }],
  ])('is refreshed by the next pass after %s', async (_, settings) => {
    store.updateSettings(settings);
    addCalcium(100);
    await refreshWeek();
    store.updateSettings({ failingOperations: [], grant: FULL_GRANT });
    await health.syncDueEntries();
    await jest.runAllTimersAsync();
    expect(await loadIntakes()).toMatchObject([{ amount: 400 }]);
  });
});

describe('a late answer', () => {
  beforeEach(() => addCalcium(300));

  test('fills only the days that no newer answer covered', async () => {
    addCalcium(50, `${FIRST_DAY}T08:00`);
    const finishRead = await startHeldRead();
    addCalcium(100);
    await health.refreshExternalIntakes(TODAY, TODAY);
    await finishRead();
    expect(await loadIntakes()).toMatchObject([{ amount: 50 }, { amount: 400 }]);
  });

  test('is discarded after access is revoked', async () => {
    const finishRead = await startHeldRead();
    store.updateSettings({ grant: NO_GRANT });
    await health.syncDueEntries();
    await jest.runAllTimersAsync();
    await finishRead();
    expect(await loadIntakes()).toEqual([]);
  });

  test('is discarded while sync is paused', async () => {
    const finishRead = await startHeldRead();
    const intakes = await health.runWithSyncPaused(() => finishRead().then(loadIntakes));
    expect(intakes).toEqual([]);
  });

  test('is discarded after a pause has ended', async () => {
    const finishRead = await startHeldRead();
    await health.runWithSyncPaused(async () =>
      store.updateSettings({ failingOperations: ['query'] }),
    );
    await finishRead();
    expect(await loadIntakes()).toEqual([]);
  });
});
