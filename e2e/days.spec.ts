import {
  completeOnboarding,
  createReminder,
  getButton,
  getField,
  getNutrientRow,
  getSnackbar,
  logNutrient,
  openQuickLog,
  pressButton,
  saveAndClose,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { returnToForeground } from './support/panel';

const getViewedDay = (page) => page.getByTestId('viewed-day');

async function stepBack(page, stepCount) {
  // Hovering waits until the button receives taps; forcing then presses it even when disabled.
  await getButton(page, 'Previous day').hover();
  for (let index = 0; index < stepCount; index += 1)
    await getButton(page, 'Previous day').click({ force: true });
}

test('the date switcher stops 10 days back', async ({ page }) => {
  await completeOnboarding(page);
  await stepBack(page, 11);
  await expect(getViewedDay(page)).toContainText('Monday, Dec 28');
  await expect(getButton(page, 'Previous day')).toBeDisabled();
});

test('the date switcher offers no future day', async ({ page }) => {
  await completeOnboarding(page);
  await expect(getButton(page, 'Next day')).toBeDisabled();
});

test('today follows midnight', async ({ page }) => {
  await completeOnboarding(page);
  await logNutrient(page, 'Vitamin C', '100');
  await page.clock.fastForward('14:20:00');
  await expect(getViewedDay(page)).toHaveText('TodayFriday, Jan 8');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('today follows a return to the foreground', async ({ page }) => {
  await completeOnboarding(page);
  await page.clock.setSystemTime('2027-01-10T08:00:00-08:00');
  await returnToForeground(page);
  await expect(getViewedDay(page)).toHaveText('TodaySunday, Jan 10');
});

test('a past day is left when the app returns on a later day', async ({ page }) => {
  await completeOnboarding(page);
  await stepBack(page, 2);
  await page.clock.setSystemTime('2027-01-08T08:00:00-08:00');
  await returnToForeground(page);
  await expect(getViewedDay(page)).toHaveText('TodayFriday, Jan 8');
});

test('a past day is left when the screens are remounted', async ({ page }) => {
  await completeOnboarding(page);
  await stepBack(page, 2);
  await expect(getViewedDay(page)).toContainText('Jan 5');
  await pressButton(page, 'Remount screens');
  await expect(getViewedDay(page)).toHaveText('TodayThursday, Jan 7');
});

test('a time typed before midnight is saved on the day it was typed for', async ({ page }) => {
  await completeOnboarding(page);
  await openQuickLog(page, 'Vitamin C');
  await getField(page, 'Amount').fill('100');
  await getField(page, 'Time').fill('22:00');
  await page.clock.fastForward('14:20:00');
  await saveAndClose(page);
  await expect(getSnackbar(page)).toContainText('for yesterday');
});

test('saving is refused once the day has left the 10-day window', async ({ page }) => {
  await completeOnboarding(page);
  await stepBack(page, 10);
  await expect(getViewedDay(page)).toContainText('10 days ago');
  await openQuickLog(page, 'Vitamin C');
  await getField(page, 'Amount').fill('100');
  await getField(page, 'Time').fill('22:00');
  await page.clock.fastForward('14:20:00');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Only today and the 10 days before it');
});

test.describe('flying west over midnight', () => {
  // Chromium accepts one time zone override at a time, so these tests set their own.
  test.use({ timezoneId: '', startTime: '2027-01-08T00:30:00+08:00' });

  test.beforeEach(async ({ page, context }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Singapore' });
    await completeOnboarding(page);
    await logNutrient(page, 'Vitamin C', '100');
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await returnToForeground(page);
  });

  test('today moves back a day', async ({ page }) => {
    await expect(getViewedDay(page)).toHaveText('TodayThursday, Jan 7');
  });

  test('the Dashboard names what was already logged for the later day', async ({ page }) => {
    await expect(page.getByRole('main')).toContainText(
      'Already logged for Friday, Jan 8Before your date moved back, you logged Vitamin C.',
    );
  });

  test('an entry keeps the day it was logged for', async ({ page }) => {
    await page.clock.fastForward('08:00:00');
    await expect(getViewedDay(page)).toHaveText('TodayFriday, Jan 8');
    await expect(getNutrientRow(page, 'vitamin-c')).toContainText('100/75 mg');
  });
});

test.describe('a Log tap that is handled only after flying west over midnight', () => {
  test.use({
    timezoneId: '',
    startTime: '2027-01-08T00:30:00+08:00',
    expectedError: /disk is full/,
  });

  test('is named on the Dashboard as logged for the later day', async ({ page, context }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Singapore' });
    await completeOnboarding(page);
    await createReminder(page, { target: 'Iron', amount: '18' });
    await selectTab(page, 'Dashboard');
    // The failed write keeps the response queued, as iOS does while the app is closed.
    await page.getByLabel('Disk is full').check();
    await pressButton(page, 'Fire now');
    await pressButton(page.getByTestId('notification'), 'Log');

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await returnToForeground(page);
    await expect(getViewedDay(page)).toHaveText('TodayThursday, Jan 7');
    await page.getByLabel('Disk is full').uncheck();
    await returnToForeground(page);

    await expect(page.getByRole('main')).toContainText('Already logged for Friday, Jan 8');
  });
});
