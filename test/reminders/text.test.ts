import { createNotificationContent } from '@/domain/reminders/notification-content';
import { createReminder } from '@/domain/reminders/reminder-factory';
import { formatReminderSchedule, formatReminderTarget } from '@/domain/reminders/reminder-format';

import { createNutrientDose, createSupplementInput } from '../core-services';
import { EN_US } from '../locales';
import { createReminderInput, ZINC_MAGNESIUM } from './fixtures';

const THURSDAY_MORNING = new Date('2027-01-07T09:41');
const SUPPLEMENTS = [
  { id: 'minerals', ...ZINC_MAGNESIUM },
  {
    id: 'multi',
    ...createSupplementInput('Daily multi', { iron: 8, zinc: 5, iodine: 150, calcium: 200 }),
  },
];

const buildReminder = (overrides) => createReminder('id', createReminderInput(overrides));
const createSupplementTarget = (targetId) => ({ targetType: 'supplement', targetId });
const formatSchedule = (reminder) =>
  formatReminderSchedule(reminder, SUPPLEMENTS, THURSDAY_MORNING, EN_US);

test.each([
  ['Every day · next today', {}],
  ['Every day · next tomorrow', { time: '09:41' }],
  ['Every day · next today', { kind: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7] }],
  ['Mon, Wed, Fri · next tomorrow', { kind: 'weekly', weekdays: [1, 3, 5] }],
  ['Sun · next on Jan 10', { kind: 'weekly', weekdays: [7] }],
  ['Thu · next on Jan 14', { kind: 'weekly', weekdays: [4], time: '08:00' }],
  ['Once, tomorrow', { kind: 'once', date: '2027-01-08' }],
  ['Once, on Jan 5 · finished', { kind: 'once', date: '2027-01-05' }],
  ['Off because its supplement was deleted', createSupplementTarget('missing')],
])('formats the schedule "%s"', (expected, overrides) => {
  expect(formatSchedule(buildReminder(overrides))).toBe(expected);
});

test('a disabled reminder has no next occurrence in its schedule text', () => {
  expect(formatSchedule({ ...buildReminder({}), enabled: false })).toBe('Every day · off');
});

test.each([
  ['Iron, 18\u00a0mg', {}],
  ['Iron', { dose: null }],
  ['Daily multi', createSupplementTarget('multi')],
  ['Deleted supplement', createSupplementTarget('missing')],
])('formats the target "%s"', (expected, overrides) => {
  expect(formatReminderTarget(buildReminder(overrides), SUPPLEMENTS, EN_US)).toBe(expected);
});

test.each([
  ['Iron', 'Log records 18\u00a0mg.', {}],
  [
    'Vitamin D',
    'Log records 25\u00a0mcg (1,000\u00a0IU).',
    { targetId: 'vitamin-d', dose: createNutrientDose('vitamin-d', 1000, 'IU') },
  ],
  [
    'Zinc + magnesium',
    'Log records 2 servings: zinc 22\u00a0mg and magnesium 200\u00a0mg.',
    createSupplementTarget('minerals'),
  ],
  ['Daily multi', 'Log records 1 serving: 4 ingredients.', createSupplementTarget('multi')],
])('the notification for %s reads "%s"', (title, body, overrides) => {
  const content = createNotificationContent(buildReminder(overrides), SUPPLEMENTS, EN_US);
  expect(content).toEqual({ title, body, category: 'loggable' });
});

test('a nutrient reminder without an amount offers only Open', () => {
  const content = createNotificationContent(buildReminder({ dose: null }), SUPPLEMENTS, EN_US);
  expect(content.category).toBe('openOnly');
});
