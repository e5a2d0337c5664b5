import {
  completeOnboarding,
  fillDate,
  fillSupplement,
  getField,
  openQuickLog,
  pressButton,
  selectTab,
} from './support/app';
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

test.describe('the time', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await openQuickLog(page, 'Vitamin C');
  });

  test('keeps a digit typed straight after the focus', async ({ page }) => {
    await typeAroundTimers(page, 'Time', { textBeforeTimers: '1', textAfterTimers: '2:30' });
    await expect(getField(page, 'Time')).toHaveValue('12:30');
  });

  test('stays selected when the minute changes', async ({ page }) => {
    await getField(page, 'Time').click();
    await page.clock.runFor('01:00');
    await page.keyboard.type('830');
    await expect(getField(page, 'Time')).toHaveValue('830');
  });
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

test('typing replaces the next ingredient amount after Enter', async ({ page }) => {
  await completeOnboarding(page);
  await fillSupplement(page, 'Evening', { Magnesium: '100', Zinc: '11' });
  await getField(page, 'Magnesium amount').press('Enter');
  await page.keyboard.type('5');
  await expect(getField(page, 'Zinc amount')).toHaveValue('5');
});
