import {
  completeOnboarding,
  getButton,
  getField,
  getNutrientRow,
  getSnackbar,
  getSummary,
  logNutrient,
  pressButton,
  saveAndClose,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => completeOnboarding(page));

test('logging 100 mg of vitamin C hits its target', async ({ page }) => {
  await logNutrient(page, 'Vitamin C', '100');
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('100/75 mg');
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('hit');
  await expect(getSummary(page)).toContainText('1 of 27 hit');
});

test('an entry is still there after a restart', async ({ page }) => {
  await logNutrient(page, 'Vitamin C', '74.7');
  await page.reload();
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('74.7/75 mg99%');
});

test('an amount of 0 or below disables Save and says why', async ({ page }) => {
  await pressButton(page, 'Log Vitamin C');
  for (const amount of ['0', '-5']) {
    await getField(page, 'Amount').fill(amount);
    await expect(page.getByText('Enter an amount above 0')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
  }
});

test('2,500 mg of vitamin C shows the upper-limit warning on its row', async ({ page }) => {
  await logNutrient(page, 'Vitamin C', '2,500');
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('2,500/75 mg');
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('above upper limit');
});

test('the summary names a nutrient over its limit in the other segment', async ({ page }) => {
  await selectTab(page, 'Minerals');
  await logNutrient(page, 'Zinc', '50');
  await selectTab(page, 'Vitamins');
  await expect(getSummary(page)).toContainText('Zinc is over its limit');
});

test('a recent amount fills the field and previews the resulting total', async ({ page }) => {
  await logNutrient(page, 'Vitamin D', '1000', { options: ['IU'] });
  await pressButton(page, 'Log Vitamin D');
  await pressButton(page, '1,000 IU');
  await expect(page.getByTestId('resulting-total')).toContainText('50/15 mcg');
});

test('answering the unit question converts the amount', async ({ page }) => {
  await pressButton(page, 'Log Vitamin D');
  await getField(page, 'Amount').fill('5000');
  await pressButton(page, 'Yes, 5000 IU');
  await saveAndClose(page);
  await expect(getNutrientRow(page, 'vitamin-d')).toContainText('125/15 mcg');
});

test('Undo removes the entry', async ({ page }) => {
  await logNutrient(page, 'Vitamin C', '100');
  await pressButton(page, 'Undo');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('a past day is logged at the same clock time, and the bar names it', async ({ page }) => {
  await pressButton(page, 'Previous day');
  await expect(page.getByTestId('viewed-day')).toContainText('Yesterday');
  await logNutrient(page, 'Vitamin C', '100');
  await expect(getSnackbar(page)).toContainText('for yesterday');
  await pressButton(page, /^Day log/);
  await expect(page.getByTestId('day-log-item')).toContainText(/9:4\d\sAM/);
});

test('Save stays in view in the space that a keyboard leaves', async ({ page }) => {
  await pressButton(page, 'Log Vitamin E');
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Amount')).toBeInViewport({ ratio: 1 });
});

test('dragging the sheet down dismisses it', async ({ page }) => {
  await pressButton(page, 'Log Vitamin C');
  await page.getByRole('heading', { name: 'Log vitamin C' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 5 });
  await page.mouse.up();
  await expect(getButton(page, 'Save')).toBeHidden();
});
