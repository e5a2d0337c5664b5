import { readFile } from 'node:fs/promises';

import {
  completeOnboarding,
  getButton,
  getControl,
  getNutrientRow,
  getSnackbar,
  logNutrient,
  openSettingsPage,
  pickBackup,
  pressButton,
  saveBackup,
  selectOption,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { changeSystemSetting, loadSampleData } from './support/panel';

async function deleteAllData(page, { removesSamples = false } = {}) {
  await openSettingsPage(page, 'Delete all data');
  if (removesSamples) await getControl(page, 'checkbox', /^Also remove/).click();
  await pressButton(page, 'Delete everything');
}

async function readTabTexts(page) {
  await page.goto('/');
  const texts = [];
  for (const [tab, loadedText] of [
    ['Dashboard', 'Vitamin B12'],
    ['Supplements', 'D3 drops'],
    ['Reminders', 'finished'],
    ['Settings', 'Health access off'],
  ]) {
    await selectTab(page, tab);
    await expect(page.getByRole('main')).toContainText(loadedText);
    texts.push(await page.getByRole('main').innerText());
  }
  return texts;
}

test('backup, Delete all data and restore bring back the same screens', async ({ page }) => {
  await loadSampleData(page);
  const expectedTexts = await readTabTexts(page);
  await openSettingsPage(page, 'Backup and restore');
  const backupPath = await saveBackup(page);
  await pressButton(page, 'Back');
  await deleteAllData(page);

  await pickBackup(page, backupPath);
  await expect(page.getByTestId('backup-contents')).toContainText('Entries393');
  await pressButton(page, 'Restore');
  await expect(getSnackbar(page)).toContainText('Backup restored');
  expect(await readTabTexts(page)).toEqual(expectedTexts);
});

test('a backup with one bad record names it and changes nothing', async ({ page }) => {
  await loadSampleData(page);
  const expectedTexts = await readTabTexts(page);
  await openSettingsPage(page, 'Backup and restore');
  const backup = JSON.parse(await readFile(await saveBackup(page), 'utf8'));
  backup.profile.sex = 'male';
  backup.entries[200].amount = -1;

  await pickBackup(page, Buffer.from(JSON.stringify(backup)));
  await expect(page.getByRole('alert')).toContainText(
    'entry 201 has a missing or invalid “amount”',
  );
  expect(await readTabTexts(page)).toEqual(expectedTexts);
});

test('Delete all data cancels notifications', async ({ page }) => {
  await loadSampleData(page);
  await changeSystemSetting(page, 'Current permission', 'Allowed');
  await expect(page.getByTestId('scheduled-request')).toHaveCount(4);
  await deleteAllData(page);
  await expect(page.getByTestId('scheduled-request')).toHaveCount(0);
});

test('onboarding after Delete all data starts from nothing', async ({ page }) => {
  await loadSampleData(page);
  await pressButton(page, 'Previous day');
  await deleteAllData(page);
  await completeOnboarding(page);
  await expect(page.getByTestId('viewed-day')).toContainText('Today');
  await expect(getButton(page, 'Vitamin D, 0 of 15 mcg, 0%')).toBeVisible();
});

test.describe('with a health sample', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page, { allowsHealth: true });
    await logNutrient(page, 'Vitamin C', '100');
    await expect(page.getByTestId('health-sample')).toHaveCount(1);
  });

  for (const [removesSamples, expectedCount] of [
    [false, 1],
    [true, 0],
  ]) {
    test(`Delete all data ${removesSamples ? 'removes it on request' : 'keeps it by default'}`, async ({
      page,
    }) => {
      await deleteAllData(page, { removesSamples });
      await expect(getButton(page, 'Get started')).toBeVisible();
      await page.clock.runFor(1000);
      await expect(page.getByTestId('health-sample')).toHaveCount(expectedCount);
    });
  }

  test('a failed removal lets the user keep their data', async ({ page }) => {
    await selectOption(page, 'Failing calls', 'Deletions');
    await deleteAllData(page, { removesSamples: true });
    await expect(page.getByText('Modicum could not remove 1 sample')).toBeVisible();
    await pressButton(page, 'Keep my data');
    await selectTab(page, 'Dashboard');
    await expect(getNutrientRow(page, 'vitamin-c')).toContainText('100/75 mg');
  });
});
