import * as fc from 'fast-check';

import { createEntryTime, isInLoggingWindow } from '@/domain/intake/logging-window';
import { addDays, toDayKey } from '@/domain/time/days';

import { FULL_GRANT, NO_GRANT } from '../../dev/health/memory-health-state';
import { FEMALE_AGED_30 } from '../core-dependencies';
import { createNutrientDose } from '../core-services';
import { createGrantWithout } from './sync-fixture';

const MILLISECONDS_PER_HOUR = 3_600_000;

const amount = fc.integer({ min: 1, max: 999_999 }).map((thousandths) => thousandths / 1000);
const entryIndex = fc.nat(20);
const entryTime = {
  dayOffset: fc.constantFrom(0, -1, -10),
  time: fc.constantFrom('00:00', '08:00', '23:59'),
};

const getToday = ({ dependencies }) => toDayKey(dependencies.device.getNow());

export function advanceClock({ dependencies }, hourCount) {
  dependencies.setNow(dependencies.device.getNow().getTime() + hourCount * MILLISECONDS_PER_HOUR);
}

function filterEditableEntries(simulation, entries) {
  return entries.filter(({ dayKey }) => isInLoggingWindow(dayKey, getToday(simulation)));
}

async function findEditableEntry(simulation, index) {
  const entries = filterEditableEntries(simulation, await simulation.app.loadEntries());
  return entries[index % entries.length];
}

/** Kept samples at the times of the backup's entries would duplicate them, so they must go. */
function releaseKeptSamples({ store, backupEntries, keptSyncKeys }) {
  const times = backupEntries
    .filter(({ syncState }) => syncState !== 'notSupported')
    .map(({ takenAt }) => takenAt);
  for (const { takenAt, syncKey } of store.listOwnSamples()) {
    if (times.includes(takenAt)) keptSyncKeys.delete(syncKey);
  }
}

/** Each command has a relative weight, arbitraries for its arguments, and run(simulation, args). */
export const SYNC_COMMANDS = {
  log: {
    weight: 8,
    args: {
      nutrientId: fc.constantFrom('iron', 'zinc', 'biotin', 'fluoride'),
      amount,
      ...entryTime,
    },
    run: (simulation, args) =>
      simulation.app.logEntry(
        args.nutrientId,
        args.amount,
        args.time,
        addDays(getToday(simulation), args.dayOffset),
      ),
  },
  editAmount: {
    weight: 3,
    args: { entryIndex, amount },
    async run(simulation, args) {
      const entry = await findEditableEntry(simulation, args.entryIndex);
      if (!entry) return;
      const dose = createNutrientDose(entry.nutrientId, args.amount);
      await simulation.app.intake.editEntry(entry.id, { dose });
    },
  },
  editTime: {
    weight: 3,
    args: { entryIndex, ...entryTime },
    async run(simulation, args) {
      const entry = await findEditableEntry(simulation, args.entryIndex);
      const time = createEntryTime(addDays(getToday(simulation), args.dayOffset), args.time);
      if (entry) await simulation.app.intake.editEntry(entry.id, { time });
    },
  },
  delete: {
    weight: 3,
    args: { entryIndex },
    async run(simulation, args) {
      const entry = await findEditableEntry(simulation, args.entryIndex);
      if (entry) simulation.deletedEntries = await simulation.app.intake.deleteEntries([entry.id]);
    },
  },
  undo: {
    weight: 3,
    args: {},
    run(simulation) {
      const entries = filterEditableEntries(simulation, simulation.deletedEntries.splice(0));
      return simulation.app.intake.restoreEntries(entries);
    },
  },
  setFailures: {
    weight: 2,
    args: {
      failingOperations: fc.subarray(['write', 'delete']),
      rejectedNutrientIds: fc.subarray(['zinc']),
    },
    run: ({ store }, settings) => store.updateSettings(settings),
  },
  setGrant: {
    weight: 1,
    args: { grant: fc.constantFrom(FULL_GRANT, NO_GRANT, createGrantWithout('iron')) },
    run: ({ store }, settings) => store.updateSettings(settings),
  },
  advanceClock: {
    weight: 1,
    args: { hourCount: fc.constantFrom(1, 24, 24 * 20) },
    run: (simulation, { hourCount }) => advanceClock(simulation, hourCount),
  },
  startSync: {
    weight: 2,
    args: { methodName: fc.constantFrom('syncDueEntries', 'resync') },
    run: ({ app }, { methodName }) => void app.health[methodName](),
  },
  restart: { weight: 2, args: {}, run: (simulation) => simulation.restartApp() },
  backUp: {
    weight: 2,
    args: {},
    async run(simulation) {
      simulation.backupText = await simulation.app.exportBackupText();
      simulation.backupEntries = await simulation.app.loadEntries();
    },
  },
  restore: {
    weight: 1,
    args: {},
    async run(simulation) {
      if (!simulation.backupEntries) return;
      await simulation.runUntilSettled(simulation.app.restoreBackupText(simulation.backupText));
      releaseKeptSamples(simulation);
      simulation.deletedEntries = [];
    },
  },
  deleteAll: {
    weight: 1,
    args: { removesSamples: fc.boolean() },
    async run(simulation, { removesSamples }) {
      const { app, store, keptSyncKeys } = simulation;
      simulation.deletedEntries = [];
      const { status } = await simulation.runUntilSettled(
        app.deletion.deleteAllData({ removesSamples }),
      );
      if (status !== 'deleted') return;
      if (removesSamples) keptSyncKeys.clear();
      else store.listOwnSamples().forEach(({ syncKey }) => keptSyncKeys.add(syncKey));
      await app.profile.saveDemographics(FEMALE_AGED_30);
    },
  },
};
