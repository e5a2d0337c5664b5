import {
  completeOnboarding,
  createReminder,
  createSupplement,
  fillReminder,
  getButton,
  getControl,
  getField,
  getNutrientRow,
  logNutrient,
  openNutrientDetail,
  pressButton,
  saveAndClose,
  selectOption,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { changeSystemSetting } from './support/panel';

const getRequests = (page) => page.getByTestId('scheduled-request');
const getNotification = (page) => page.getByTestId('notification');

test.beforeEach(({ page }) => completeOnboarding(page));

test('Log on a one-time notification works with the app closed and turns the reminder off', async ({
  page,
}) => {
  await createSupplement(page, 'Multi', { 'Vitamin C': '90', 'Vitamin D': '25' });
  await page.clock.setSystemTime('2027-01-07T09:50:00-08:00');
  await createReminder(page, {
    target: 'Multi',
    repeat: 'One time',
    date: '2027-01-07',
    time: '9:51 am',
  });
  await pressButton(page, 'Close app');
  await expect(page.getByRole('main')).toHaveText('Modicum is closed.');

  await page.clock.fastForward('01:00');
  await pressButton(getNotification(page), 'Log');
  await expect(getNotification(page)).toBeHidden();

  await pressButton(page, 'Open app');
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('90/75 mg');
  await expect(getNutrientRow(page, 'vitamin-d')).toContainText('25/15 mcg');
  await selectTab(page, 'Reminders');
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test.describe('a daily reminder for 100 mg of vitamin C at 16:00', () => {
  test.beforeEach(({ page }) => createReminder(page, { target: 'Vitamin C', amount: '100' }));

  test('is scheduled once after a restart', async ({ page }) => {
    await page.reload();
    await expect(page.getByTestId('reminder-card')).toContainText('Every day · next today');
    await expect(getRequests(page)).toHaveCount(1);
  });

  test('is scheduled only at the new time after an edit', async ({ page }) => {
    await pressButton(page, /^Edit reminder/);
    await getField(page, 'Time').fill('17:50');
    await saveAndClose(page);
    await expect(getRequests(page)).toHaveText([/5:50:00\sPM/]);
  });

  test('comes back 15 minutes after Snooze', async ({ page }) => {
    await pressButton(page, 'Fire now');
    await pressButton(page, 'Snooze 15 min');
    await expect(getRequests(page)).toHaveCount(2);
    await page.clock.fastForward('14:00');
    await expect(getNotification(page)).toBeHidden();
    await page.clock.fastForward('01:01');
    await expect(getNotification(page)).toContainText('100 mg');
  });

  test('cancels its snooze too when switched off', async ({ page }) => {
    await pressButton(page, 'Fire now');
    await pressButton(page, 'Snooze 15 min');
    await expect(getRequests(page)).toHaveCount(2);
    await page.getByRole('switch').click();
    await expect(getRequests(page)).toHaveCount(0);
  });

  test('has its notification cleared by logging in the app', async ({ page }) => {
    await pressButton(page, 'Fire now');
    await expect(getNotification(page)).toBeVisible();
    await selectTab(page, 'Dashboard');
    await logNutrient(page, 'Vitamin C', '100');
    await expect(getNotification(page)).toBeHidden();
  });

  test('is unscheduled when deleted', async ({ page }) => {
    await pressButton(page, /^Edit reminder/);
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete reminder');
    await expect(page.getByText('No reminders yet')).toBeVisible();
    await expect(getRequests(page)).toHaveCount(0);
  });
});

test('a weekly reminder is scheduled on each chosen weekday', async ({ page }) => {
  await createReminder(page, {
    target: 'Iron',
    amount: '65',
    repeat: 'Weekly',
    weekdays: ['Monday', 'Wednesday', 'Friday'],
  });
  await expect(getRequests(page)).toContainText(['1/8/2027', '1/11/2027', '1/13/2027']);
});

test('a reminder without an amount offers only Open, which leads to Quick Log', async ({
  page,
}) => {
  await createReminder(page, { target: 'Iron' });
  await pressButton(page, 'Fire now');
  await expect(getNotification(page).getByRole('button')).toHaveText(['Open']);
  await pressButton(page, 'Open');
  await expect(getControl(page, 'heading', 'Log iron')).toBeVisible();
});

test('Open launches a closed app into Quick Log', async ({ page }) => {
  await createReminder(page, { target: 'Iron' });
  await pressButton(page, 'Close app');
  await expect(getButton(page, 'Open app')).toBeVisible();
  await pressButton(page, 'Fire now');
  await pressButton(page, 'Open');
  await expect(getControl(page, 'heading', 'Log iron')).toBeVisible();
});

test('a reminder saved without permission starts once permission is granted', async ({ page }) => {
  await selectOption(page, 'Answer to the notification prompt', 'Refuse');
  await createReminder(page, { target: 'Iron' });
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await changeSystemSetting(page, 'Current permission', 'Allowed');
  await expect(getRequests(page)).toHaveCount(1);
  await expect(getButton(page, 'Open settings')).toBeHidden();
});

test('deleting a supplement turns its reminder off and says why', async ({ page }) => {
  await createSupplement(page, 'Multi', { Zinc: '11' });
  await createReminder(page, { target: 'Multi' });
  await selectTab(page, 'Supplements');
  await pressButton(page, 'Edit Multi');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete supplement');
  await selectTab(page, 'Reminders');
  await expect(page.getByTestId('reminder-card')).toContainText(
    'Off because its supplement was deleted',
  );
  await expect(getRequests(page)).toHaveCount(0);
});

test('Remind me preselects the nutrient', async ({ page }) => {
  await openNutrientDetail(page, 'vitamin-d');
  await pressButton(page, 'Remind me');
  await expect(getControl(page, 'combobox', 'Supplement or nutrient')).toHaveValue('vitamin-d');
});

for (const [schedule, message] of [
  [{ repeat: 'Weekly' }, /at least one day/],
  [{ repeat: 'One time', date: '2027-01-06' }, /That date has passed/],
]) {
  test(`an incomplete or past "${schedule.repeat}" schedule is refused at its field`, async ({
    page,
  }) => {
    await fillReminder(page, { target: 'Iron', ...schedule });
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(message);
  });
}
