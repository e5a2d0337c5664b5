import { createDose } from '@/domain/amounts/dose';
import type { Backup } from '@/domain/backup/backup';
import type { IntakeEntry } from '@/domain/intake/entry';
import { createNutrientEntry, createSupplementEntries } from '@/domain/intake/entry-factory';
import { createEntryTime } from '@/domain/intake/logging-window';
import { getNutrient } from '@/domain/nutrients';
import { createReminder } from '@/domain/reminders/reminder-factory';
import type { Supplement } from '@/domain/supplements/supplement';
import { addDays, createDayKey, parseDayKey, toDayKey, type DayKey } from '@/domain/time/days';

import { D3_DROPS, DAILY_MULTI, ZINC_MAGNESIUM } from './sample-supplements';

export const SAMPLE_SIZES = [
  { name: 'two weeks', entryCount: 393 },
  { name: 'one year', entryCount: 11_000 },
  { name: 'ten years', entryCount: 110_000 },
] as const;

export type SampleSize = (typeof SAMPLE_SIZES)[number];

const QUICK_LOGS = [
  { nutrientId: 'iron', stepAmount: 4, time: '13:00' },
  { nutrientId: 'calcium', stepAmount: 150, time: '13:05' },
  { nutrientId: 'potassium', stepAmount: 700, time: '13:10' },
  { nutrientId: 'vitamin-c', stepAmount: 25, time: '16:20' },
  { nutrientId: 'vitamin-k', stepAmount: 20, time: '19:00' },
  { nutrientId: 'phosphorus', stepAmount: 200, time: '19:05' },
  { nutrientId: 'calcium', stepAmount: 200, time: '19:10' },
  { nutrientId: 'fluoride', stepAmount: 0.5, time: '21:45' },
];

const UNLOGGED_DAY_INTERVAL = 35;
const DAYS_UNTIL_BIRTHDAY = 66;

/** Today holds only the morning's supplements, and one day in 35 holds nothing. */
function createDayEntries(today: DayKey, daysAgo: number): IntakeEntry[] {
  if (daysAgo % UNLOGGED_DAY_INTERVAL === 4) return [];
  const dayKey = addDays(today, -daysAgo);
  let idCount = 0;
  const createId = (): string =>
    `${Date.parse(dayKey).toString(36)}-${String(idCount++).padStart(12, '0')}`;
  const logSupplement = (supplement: Supplement, time: string): IntakeEntry[] =>
    createSupplementEntries(supplement, {
      time: createEntryTime(dayKey, time),
      source: 'supplement',
      createId,
    });

  const morningEntries = [
    ...logSupplement(DAILY_MULTI, '08:04'),
    ...logSupplement(D3_DROPS, '08:05'),
  ];
  if (daysAgo === 0) return morningEntries;

  const quickEntries = QUICK_LOGS.map(({ nutrientId, stepAmount, time }, index) => {
    const dose = createDose(
      getNutrient(nutrientId),
      stepAmount * (1 + ((daysAgo * 3 + index) % 4)),
    );
    return createNutrientEntry(
      { ...dose, nutrientId },
      { time: createEntryTime(dayKey, time), source: 'manual', createId },
    );
  });
  return [...morningEntries, ...quickEntries, ...logSupplement(ZINC_MAGNESIUM, '21:30')];
}

function createEntries(today: DayKey, entryCount: number): IntakeEntry[] {
  const newestFirst: IntakeEntry[] = [];
  for (let daysAgo = 0; newestFirst.length < entryCount; daysAgo += 1) {
    newestFirst.push(...createDayEntries(today, daysAgo).reverse());
  }
  return newestFirst.slice(0, entryCount).reverse();
}

/** A woman of 30 with three supplements, one override and a history that ends on the day of now. */
export function createSampleBackup(
  { entryCount }: Pick<SampleSize, 'entryCount'>,
  now: Date,
): Backup {
  const today = toDayKey(now);
  const timestamp = now.toISOString();
  const birthday = parseDayKey(addDays(today, DAYS_UNTIL_BIRTHDAY));
  const birthDate = createDayKey({ ...birthday, year: birthday.year - 31 });
  const defaults = { targetType: 'supplement' as const, dose: null, weekdays: [], date: null };
  return {
    exportedAt: timestamp,
    profile: {
      id: 'sample',
      birthDate,
      sex: 'female',
      lifeStage: 'standard',
      theme: 'system',
      createdAt: timestamp,
    },
    overrides: [
      {
        ...createDose(getNutrient('vitamin-d'), 50),
        nutrientId: 'vitamin-d',
        driAmount: 15,
        updatedAt: timestamp,
      },
    ],
    supplements: [DAILY_MULTI, D3_DROPS, ZINC_MAGNESIUM],
    reminders: [
      createReminder('morning', {
        ...defaults,
        targetId: DAILY_MULTI.id,
        kind: 'daily',
        time: '08:00',
      }),
      createReminder('midday', {
        ...defaults,
        targetType: 'nutrient',
        targetId: 'iron',
        dose: createDose(getNutrient('iron'), 18),
        kind: 'weekly',
        weekdays: [1, 3, 5],
        time: '13:00',
      }),
      createReminder('evening', {
        ...defaults,
        targetId: ZINC_MAGNESIUM.id,
        kind: 'once',
        date: addDays(today, -2),
        time: '21:30',
      }),
    ],
    entries: createEntries(today, entryCount),
  };
}
