import {
  completeOnboarding,
  createSupplement,
  getButton,
  getField,
  openSettingsPage,
  pressButton,
  saveAndClose,
  selectTab,
} from './support/app';
import { pauseClock } from './support/clock';
import { expect, test } from './support/fixtures';

/** Drops the messages to the SQLite worker, so that the next write stays in flight. */
function stallDatabase(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
}

// The clock is paused, so the first log's Undo cannot expire.
test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await createSupplement(page, 'Evening', { Zinc: '11' });
  await openSettingsPage(page, 'Targets');
  await pressButton(page, /^Vitamin C,/);
  await getField(page, 'Amount').fill('200');
  await saveAndClose(page);
  await pressButton(page, 'Back');
  await selectTab(page, 'Dashboard');
  await pauseClock(page);
  await pressButton(page, 'Log Evening');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.clock.runFor(1000);
});

test('the previous Undo is removed as soon as another log starts', async ({ page }) => {
  await stallDatabase(page);
  await pressButton(page, 'Log Evening');
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('the previous Undo is removed as soon as a deletion starts', async ({ page }) => {
  await pressButton(page, /^Day log/);
  await expect(getButton(page.getByRole('dialog'), 'Undo')).toBeVisible();
  await page.clock.runFor(1000);
  await stallDatabase(page);
  await pressButton(page, /^Delete Evening/);
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('the previous Undo is removed as soon as a target reset starts', async ({ page }) => {
  await openSettingsPage(page, 'Targets');
  await expect(page.getByTestId('group-notice')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await stallDatabase(page);
  await pressButton(page, 'Reset Vitamin C');
  await expect(getButton(page, 'Undo')).toBeHidden();
});
