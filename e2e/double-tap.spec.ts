import {
  completeOnboarding,
  createSupplement,
  fillDate,
  getButton,
  getControl,
  getField,
  getSnackbar,
  pressButton,
  selectRadio,
  selectTab,
} from './support/app';
import { pauseClock } from './support/clock';
import { expect, test } from './support/fixtures';
import { loadSampleData } from './support/panel';

/** The clock is paused, so the second tap follows at once however slow the machine is. */
async function tapTwice(control, waitForFirstResult) {
  const page = control.page();
  await control.hover();
  await pauseClock(page);
  for (const waitForResult of [waitForFirstResult, () => page.clock.runFor(1000)]) {
    await page.mouse.down();
    await page.mouse.up();
    await waitForResult();
  }
  await page.clock.resume();
}

test('a double tap on a supplement logs it once', async ({ page }) => {
  await completeOnboarding(page);
  await createSupplement(page, 'Evening', { Zinc: '11' });
  await selectTab(page, 'Dashboard');
  await tapTwice(getButton(page, 'Log Evening'), () => expect(getSnackbar(page)).toBeVisible());
  await pressButton(page, /^Day log/);
  await expect(page.getByTestId('day-log-item')).toHaveCount(1);
});

test('a double tap on Delete removes one log, which Undo brings back', async ({ page }) => {
  await loadSampleData(page);
  await pressButton(page, /^Day log/);
  const items = page.getByTestId('day-log-item');
  await tapTwice(getButton(page, /^Delete Daily multi/), () => expect(items).toHaveCount(1));
  await pressButton(page, 'Undo');
  await expect(items).toHaveCount(2);
});

test('a double tap on Save does not press the tab under it', async ({ page }) => {
  await loadSampleData(page);
  await pressButton(page, 'Log Vitamin C');
  await getField(page, 'Amount').fill('10');
  await tapTwice(getButton(page, 'Save'), () => expect(getButton(page, 'Save')).toBeHidden());
  await expect(getControl(page, 'tab', 'Dashboard')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Continue does not skip the target preview', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Get started');
  await fillDate(page, '1996-03-14');
  await pressButton(page, 'Continue');
  await selectRadio(page, 'Female');
  const heading = getControl(page, 'heading', 'Your daily targets');
  await tapTwice(getButton(page, 'Continue'), () => expect(heading).toBeVisible());
  await expect(heading).toBeVisible();
});
