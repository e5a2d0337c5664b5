import {
  changeDraftTarget,
  createNewReminderDraft,
  createReminderDraft,
  parseReminderDraft,
} from '@/domain/reminders/reminder-draft';
import { createReminder } from '@/domain/reminders/reminder-factory';
import { createDateDraft, EMPTY_DATE_DRAFT } from '@/domain/time/date-draft';

import { createNutrientDose } from '../core-services';
import { DE_DE, EN_US } from '../locales';
import { createReminderInput } from './fixtures';

const NOW = new Date('2027-01-07T09:41');
const IRON = { targetType: 'nutrient', targetId: 'iron' };
const NO_ERRORS = { target: null, dose: null, weekdays: null, time: null, date: null };

const buildDraft = (overrides) => ({ ...createNewReminderDraft(IRON, NOW, EN_US), ...overrides });
const buildDoseDraft = (text) => ({ text, unit: 'mg', form: null });
const parseDraft = (overrides) => parseReminderDraft(buildDraft(overrides), [], NOW, EN_US);

test('a new draft is daily at 08:00 with no amount', () => {
  expect(parseDraft({}).input).toEqual(createReminderInput({ dose: null, time: '08:00' }));
});

test('the default one-time date is that of the next 08:00', () => {
  expect(parseDraft({ kind: 'once' }).input.date).toBe('2027-01-08');
});

test.each([
  ['target', 'Choose a nutrient or a supplement', { target: null }],
  [
    'target',
    'That supplement has been deleted. Choose another',
    { target: { targetType: 'supplement', targetId: 'missing' } },
  ],
  ['dose', 'Enter an amount above 0', { dose: buildDoseDraft('0') }],
  ['dose', 'Choose which amount you mean', { dose: buildDoseDraft('1.000') }],
  ['weekdays', 'Choose at least one day', { kind: 'weekly' }],
  ['time', 'The hour can be 23 at most', { time: { text: '25:00', period: null } }],
  [
    'time',
    'That time has passed. Choose a later one',
    { kind: 'once', date: createDateDraft('2027-01-07') },
  ],
  [
    'date',
    'That date has passed. Choose today or later',
    { kind: 'once', date: createDateDraft('2027-01-06') },
  ],
  ['date', 'Enter the month, day and year', { kind: 'once', date: EMPTY_DATE_DRAFT }],
])('the %s field reports "%s"', (fieldName, message, overrides) => {
  expect(parseDraft(overrides)).toEqual({
    input: null,
    errors: { ...NO_ERRORS, [fieldName]: message },
  });
});

test('a daily draft ignores its hidden date', () => {
  expect(parseDraft({ date: EMPTY_DATE_DRAFT }).errors).toEqual(NO_ERRORS);
});

test("changing the nutrient clears the amount and uses the new nutrient's unit", () => {
  const draft = changeDraftTarget(buildDraft({ dose: buildDoseDraft('18') }), {
    ...IRON,
    targetId: 'iodine',
  });
  expect(draft.dose).toEqual({ text: '', unit: 'mcg', form: null });
});

test.each([EN_US, DE_DE])('an unedited draft saves the same reminder in $languageTag', (locale) => {
  const dose = createNutrientDose('vitamin-a', 2500.5, 'IU', 'beta-carotene');
  const reminder = createReminder(
    'id',
    createReminderInput({
      targetId: 'vitamin-a',
      dose,
      kind: 'once',
      date: '2027-02-01',
      time: '00:30',
    }),
  );
  const { input } = parseReminderDraft(createReminderDraft(reminder, NOW, locale), [], NOW, locale);
  expect(createReminder('id', input)).toEqual(reminder);
});
