import {
  completeOnboarding,
  getButton,
  getField,
  logNutrient,
  openNutrientDetail,
  pressButton,
  saveAndClose,
  selectOption,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { loadSampleData } from './support/panel';

const getEntryRows = (page) => page.getByTestId('entry-row');

test.describe('with a weekly dose of 50,000 IU of vitamin D', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await logNutrient(page, 'Vitamin D', '50,000', { options: ['IU'], time: '8:00' });
    await openNutrientDetail(page, 'vitamin-d');
  });

  test('the day total is 1,250 mcg with the warning', async ({ page }) => {
    await expect(page.getByTestId('day-total-card')).toContainText('1,250 of 15 mcg');
    await expect(page.getByTestId('day-total-card')).toContainText('above upper limit');
  });

  test('the week averages the dose over seven days', async ({ page }) => {
    await expect(page.getByTestId('week-card')).toContainText(
      '178.6 mcg a day over 7 days · hit on 1 · 6 not logged',
    );
  });

  test('editing the amount keeps the unit and time', async ({ page }) => {
    await pressButton(page, /^Edit 1,250 mcg/);
    await getField(page, 'Amount').fill('20000');
    await saveAndClose(page);
    await expect(getEntryRows(page)).toContainText('500 mcg (20,000 IU)Quick log · 8:00 AM');
  });

  test('typing replaces the amount of an entry', async ({ page }) => {
    await pressButton(page, /^Edit 1,250 mcg/);
    await getField(page, 'Amount').click();
    await page.keyboard.type('2000');
    await expect(getField(page, 'Amount')).toHaveValue('2000');
  });

  test('an entry moved to another day shows under that day’s bar', async ({ page }) => {
    await pressButton(page, /^Edit 1,250 mcg/);
    await selectOption(page, 'Day', 'Mon, Jan 4');
    await saveAndClose(page);
    await expect(page.getByTestId('snackbar')).toHaveText('Entry saved for Monday, Jan 4');
    await expect(page.getByText('No vitamin D logged today.')).toBeVisible();
    await pressButton(page, /^Monday, Jan 4: 1,250 of 15 mcg/);
    await expect(getEntryRows(page)).toHaveCount(1);
  });

  test('Undo brings back a deleted entry', async ({ page }) => {
    await pressButton(page, /^Delete 1,250 mcg/);
    await expect(getEntryRows(page)).toHaveCount(0);
    await pressButton(page, 'Undo');
    await expect(getEntryRows(page)).toContainText('1,250 mcg (50,000 IU)');
  });
});

test('the oldest week of the history is reachable and read-only', async ({ page }) => {
  await loadSampleData(page);
  await openNutrientDetail(page, 'vitamin-c');
  await pressButton(page, 'Previous week');
  await pressButton(page, /^Saturday, Dec 26/);
  await expect(getButton(page, 'Previous week')).toBeDisabled();
  await expect(page.getByText('This day is read-only')).toBeVisible();
  await expect(getEntryRows(page)).toHaveCount(2);
  await expect(getEntryRows(page).getByRole('button')).toHaveCount(0);
});

test('the target is explained with its basis, group and next change', async ({ page }) => {
  await completeOnboarding(page);
  await selectTab(page, 'Minerals');
  await openNutrientDetail(page, 'iron');
  await expect(page.getByTestId('target-section')).toContainText(
    '18 mg a dayRDA for women aged 19–30',
  );
  await expect(page.getByTestId('lifespan-section')).toContainText(
    'Changes to 8 mg when you turn 51.',
  );
});

test('the folate limit shows in both of its units', async ({ page }) => {
  await completeOnboarding(page);
  await openNutrientDetail(page, 'folate');
  await expect(page.getByTestId('limit-section')).toContainText('1,700 mcg (1,000 mcg folic acid)');
});

test('the gauge says how much counts toward the limit when that is not the total', async ({
  page,
}) => {
  await completeOnboarding(page);
  await logNutrient(page, 'Vitamin E', '600', { options: ['Synthetic (dl-alpha)'] });
  await openNutrientDetail(page, 'vitamin-e');
  await expect(page.getByTestId('day-total-card')).toContainText(
    '1,200 mg counts toward the limit.',
  );
});
