import { expect } from '@playwright/test';

import { getButton, pressButton, selectOption } from './app';

const getPanel = (page) => page.getByRole('complementary', { name: 'Dev panel' });
export const returnToForeground = (page) => pressButton(page, 'Return to foreground');

/** Runs action with the panel unfolded, at any window width. */
export async function runInPanel(page, action) {
  await expect(getPanel(page)).toBeVisible();
  const toggle = getButton(page, 'Dev panel');
  const isFolded = await toggle.isVisible();
  if (isFolded) await toggle.click();
  await action();
  if (isFolded) await toggle.click();
}

export async function loadSampleData(page, sizeName = 'two weeks') {
  if (page.url() === 'about:blank') await page.goto('/');
  await runInPanel(page, async () => {
    await pressButton(page, `Load ${sizeName}`);
    await expect(getPanel(page).getByRole('status')).toContainText('Loaded', { timeout: 60_000 });
  });
}

export function addExternalSample(page, nutrientName, amount) {
  return runInPanel(page, async () => {
    await selectOption(page, 'Sample nutrient', nutrientName);
    await page.getByLabel('Sample amount').fill(amount);
    await pressButton(page, 'Add sample');
    await returnToForeground(page);
  });
}

/** Changes a stand-in as the phone's settings would, then returns to the app. */
export function changeSystemSetting(page, name, label) {
  return runInPanel(page, async () => {
    await selectOption(page, name, label);
    await returnToForeground(page);
  });
}
