import {
  completeOnboarding,
  getButton,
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
import { addExternalSample, changeSystemSetting } from './support/panel';

const getSamples = (page) => page.getByTestId('health-sample');

async function expectHealthStatus(page, text) {
  await selectTab(page, 'Settings');
  await expect(page.getByTestId('health-section')).toContainText(text);
}

test('with access refused, an entry is saved locally and Settings says that access is off', async ({
  page,
}) => {
  await page.goto('/');
  await selectOption(page, 'Answer to the health prompt', 'Refuse');
  await completeOnboarding(page, { allowsHealth: true });
  await selectTab(page, 'Minerals');
  await logNutrient(page, 'Zinc', '5');
  await expect(getNutrientRow(page, 'zinc')).toContainText('5/8 mg');
  await expectHealthStatus(page, 'Health access off');
});

test('an entry made while access was off is sent once it is allowed', async ({ page }) => {
  await completeOnboarding(page);
  await logNutrient(page, 'Vitamin B12', '2.4');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Allow health access');
  await expect(getSamples(page)).toContainText('Vitamin B12 2.4 mcg · Modicum');
});

test.describe('with access granted', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page, { allowsHealth: true });
    await selectTab(page, 'Minerals');
  });

  test('an entry becomes one sample and is marked synced', async ({ page }) => {
    await logNutrient(page, 'Iron', '18');
    await expect(getSamples(page)).toContainText('Iron 18 mg · Modicum');
    await expectHealthStatus(page, 'Up to date');
  });

  test('another app’s amount adds to ours, and our own sample is not counted again', async ({
    page,
  }) => {
    await logNutrient(page, 'Calcium', '200');
    await expect(getSamples(page)).toHaveCount(1);
    await addExternalSample(page, 'Calcium', '300');
    await expect(getNutrientRow(page, 'calcium')).toContainText('500/1,000 mg');
  });

  test('an edit replaces the sample', async ({ page }) => {
    await logNutrient(page, 'Iron', '18');
    await expect(getSamples(page)).toHaveCount(1);
    await openNutrientDetail(page, 'iron');
    await pressButton(page, /^Edit 18 mg/);
    await getField(page, 'Amount').fill('9');
    await saveAndClose(page);
    await expect(getSamples(page)).toHaveText([/^Iron 9 mg/]);
  });

  test('logging does not wait for a slow store', async ({ page }) => {
    await selectOption(page, 'Delay', '10 seconds');
    await logNutrient(page, 'Iron', '18');
    await openNutrientDetail(page, 'iron');
    await expect(page.getByTestId('entry-row')).toContainText('waiting to sync');
  });

  test('fluoride is marked as not supported', async ({ page }) => {
    await logNutrient(page, 'Fluoride', '1');
    await openNutrientDetail(page, 'fluoride');
    await expect(page.getByTestId('entry-row')).toContainText('not supported');
  });

  test.describe('after a failed write', () => {
    test.beforeEach(async ({ page }) => {
      await selectOption(page, 'Failing calls', 'Writes');
      await logNutrient(page, 'Iron', '18');
      await expectHealthStatus(page, 'Sync failed');
      await selectOption(page, 'Failing calls', 'None');
    });

    test('Resync sends the entry', async ({ page }) => {
      await pressButton(page, 'Resync');
      await expect(getSamples(page)).toHaveCount(1);
    });

    test('the next launch sends the entry', async ({ page }) => {
      await page.reload();
      await expect(getSamples(page)).toHaveCount(1);
    });
  });

  test.describe('and 300 mg of calcium from another app', () => {
    test.beforeEach(async ({ page }) => {
      await addExternalSample(page, 'Calcium', '300');
      await expect(getNutrientRow(page, 'calcium')).toContainText('300/1,000 mg');
    });

    test('the amount shows its source', async ({ page }) => {
      await openNutrientDetail(page, 'calcium');
      await expect(page.getByTestId('external-row')).toContainText('300 mgFood Diary');
    });

    test('a failed read keeps the cached amount', async ({ page }) => {
      await changeSystemSetting(page, 'Failing calls', 'Reads');
      await expectHealthStatus(page, 'Could not read');
      await selectTab(page, 'Dashboard');
      await expect(getNutrientRow(page, 'calcium')).toContainText('300/1,000 mg');
    });

    test('revoking access leaves only own entries', async ({ page }) => {
      await changeSystemSetting(page, 'Current grant', 'Refused');
      await expect(getButton(page, 'Calcium, 0 of 1,000 mg, 0%')).toBeVisible();
    });
  });

  for (const [setting, value, expectedText] of [
    ['Current grant', 'Allowed in part', 'Partly allowedModicum is not allowed to write iron.'],
    ['Availability', 'Missing or outdated', 'Get Health Connect'],
    ['Behaves as', 'iOS', 'Apple Health does not tell apps whether they may read'],
  ]) {
    test(`Settings explains the state "${value}"`, async ({ page }) => {
      await changeSystemSetting(page, setting, value);
      await expectHealthStatus(page, expectedText);
    });
  }
});
