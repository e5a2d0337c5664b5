import {
  completeOnboarding,
  createSupplement,
  fillSupplement,
  getButton,
  getField,
  getNutrientRow,
  getSnackbar,
  openNutrientDetail,
  pressButton,
  saveAndClose,
  selectOption,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';

async function showMinerals(page) {
  await selectTab(page, 'Dashboard');
  await selectTab(page, 'Minerals');
}

test.beforeEach(({ page }) => completeOnboarding(page));

test.describe('logging', () => {
  test.beforeEach(async ({ page }) => {
    await createSupplement(page, 'Evening', { Zinc: '11', Magnesium: '100' }, '2');
    await showMinerals(page);
  });

  test('one tap logs every ingredient times the servings, and Undo removes them all', async ({
    page,
  }) => {
    await pressButton(page, 'Log Evening');
    await expect(getNutrientRow(page, 'zinc')).toContainText('22/8 mg');
    await expect(getNutrientRow(page, 'magnesium')).toContainText('200/310 mg');
    await pressButton(page, 'Undo');
    await expect(page.getByText('Nothing logged yet')).toBeVisible();
  });

  test('Undo works after a change of tab', async ({ page }) => {
    await pressButton(page, 'Log Evening');
    await selectTab(page, 'Supplements');
    await expect(page.getByTestId('supplement-card')).toContainText('Logged today at 9:4');
    await pressButton(page, 'Undo');
    await expect(page.getByTestId('supplement-card')).not.toContainText('Logged');
  });

  test('Undo expires after 5 seconds', async ({ page }) => {
    await pressButton(page, 'Log Evening');
    await expect(getSnackbar(page)).toBeVisible();
    await page.clock.fastForward(5000);
    await expect(getSnackbar(page)).toBeHidden({ timeout: 2000 });
  });

  test('a deliberate second log says that it is the second', async ({ page }) => {
    await pressButton(page, 'Log Evening');
    await expect(getSnackbar(page)).toBeVisible();
    await page.clock.fastForward(1000);
    await pressButton(page, 'Log Evening');
    await expect(getSnackbar(page)).toContainText('Logged Evening a second time');
    await expect(getNutrientRow(page, 'zinc')).toContainText('44/8 mg');
  });

  test('the day log deletes a whole supplement in one step', async ({ page }) => {
    await pressButton(page, 'Log Evening');
    await pressButton(page, /^Day log/);
    await pressButton(page, /^Delete Evening/);
    await expect(page.getByText('No logs on this day')).toBeVisible();
  });

  test('the day log moves a whole supplement in one step', async ({ page }) => {
    await pressButton(page, 'Log Evening');
    await pressButton(page, /^Day log/);
    await pressButton(page, /^Move Evening/);
    await selectOption(page, 'Day', 'Yesterday');
    await saveAndClose(page);
    await pressButton(page, 'Close');
    await pressButton(page, 'Previous day');
    await expect(getNutrientRow(page, 'zinc')).toContainText('22/8 mg');
    await expect(getNutrientRow(page, 'magnesium')).toContainText('200/310 mg');
  });

  test('history keeps its amount and name after the supplement is edited and deleted', async ({
    page,
  }) => {
    await pressButton(page, 'Log Evening');
    await selectTab(page, 'Supplements');
    await pressButton(page, 'Edit Evening');
    await getField(page, 'Name').fill('Night');
    await getField(page, 'Zinc amount').fill('25');
    await saveAndClose(page);
    await pressButton(page, 'Edit Night');
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete supplement');
    await showMinerals(page);
    await openNutrientDetail(page, 'zinc');
    await expect(page.getByTestId('entry-row')).toContainText('22 mgEvening');
  });
});

test.describe('the editor', () => {
  test('previews fractional servings against the target', async ({ page }) => {
    await fillSupplement(page, 'Iron', { Iron: '65' }, '.5');
    await expect(page.getByTestId('preview-row-iron')).toHaveText('Iron32.5 mg · 180% of target');
  });

  test('flags an ingredient that alone passes its limit', async ({ page }) => {
    await fillSupplement(page, 'Iron', { Iron: '65' });
    await expect(page.getByTestId('preview-row-iron')).toContainText('above upper limit');
  });

  test('refuses a supplement without a name or ingredients', async ({ page }) => {
    await fillSupplement(page, '   ', {});
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toContainText([
      'Enter a name',
      'Add at least one ingredient',
    ]);
  });

  test('moves from amount to amount with Enter', async ({ page }) => {
    await fillSupplement(page, 'Multi', { 'Vitamin D': '', Zinc: '' });
    await getField(page, 'Vitamin D amount').press('Enter');
    await expect(getField(page, 'Zinc amount')).toBeFocused();
  });

  test('refuses a nutrient that is listed twice', async ({ page }) => {
    await fillSupplement(page, 'Multi', { Iron: '5', Zinc: '5' });
    await selectOption(page, 'Ingredient: Zinc', 'Iron');
    await expect(page.getByRole('alert')).toContainText('Iron is already listed');
  });

  test('keeps unsaved changes when leaving is cancelled', async ({ page }) => {
    await fillSupplement(page, 'Multi', { Iron: '5' });
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(getField(page, 'Iron amount')).toHaveValue('5');
  });

  test('stores a name in any script as plain text', async ({ page }) => {
    const name = `亜鉛 <b>"1"</b>'); --`;
    await createSupplement(page, name, { Zinc: '5' });
    await page.reload();
    await expect(getButton(page, `Log ${name}`)).toBeVisible();
  });
});
