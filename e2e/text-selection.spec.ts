import { completeOnboarding, fillDate, getField, pressButton, selectTab } from './support/app';
import { pauseClock } from './support/clock';
import { expect, test } from './support/fixtures';

/** Simulates a busy device, where the first keys arrive before the timers that the focus set. */
async function typeAroundTimers(page, fieldName, { textBeforeTimers, textAfterTimers }) {
  await pauseClock(page);
  await getField(page, fieldName).click();
  await page.keyboard.type(textBeforeTimers);
  await page.clock.runFor(100);
  await page.keyboard.type(textAfterTimers);
}

test.describe('the birth date', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Get started');
  });

  test('keeps a digit typed straight after the focus moves', async ({ page }) => {
    await typeAroundTimers(page, 'Month', { textBeforeTimers: '3/1', textAfterTimers: '4/1996' });
    await expect(page.getByText('March 14, 1996')).toBeVisible();
  });

  test('is replaced by typing another over it', async ({ page }) => {
    await fillDate(page, '1996-03-14');
    await getField(page, 'Month').click();
    await page.keyboard.type('11251980');
    await expect(page.getByText('November 25, 1980')).toBeVisible();
  });
});

test('the time keeps a digit typed straight after the focus', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Log Vitamin C');
  await expect(getField(page, 'Amount')).toBeFocused();
  await typeAroundTimers(page, 'Time', { textBeforeTimers: '1', textAfterTimers: '2:30' });
  await expect(getField(page, 'Time')).toHaveValue('12:30');
});

test('the servings keep a digit typed straight after the focus', async ({ page }) => {
  await completeOnboarding(page);
  await selectTab(page, 'Supplements');
  await pressButton(page, 'New supplement');
  await typeAroundTimers(page, 'Servings per log', {
    textBeforeTimers: '1',
    textAfterTimers: '.5',
  });
  await expect(getField(page, 'Servings per log')).toHaveValue('1.5');
});
