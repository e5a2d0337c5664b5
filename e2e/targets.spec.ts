import {
  completeOnboarding,
  getButton,
  getControl,
  getField,
  getNutrientRow,
  logNutrient,
  openSettingsPage,
  pressButton,
  saveAndClose,
  selectRadio,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { addExternalSample } from './support/panel';

const getTargetRow = (page, nutrientId) => page.getByTestId(`target-row-${nutrientId}`);

async function openTargetEditor(page, name, segment = 'Vitamins') {
  await openSettingsPage(page, 'Targets');
  await selectTab(page, segment);
  await pressButton(page, new RegExp(`^${name},`));
}

async function saveOverride(page, name, amount, segment?) {
  await openTargetEditor(page, name, segment);
  await getField(page, 'Amount').fill(amount);
  await saveAndClose(page);
}

test.describe('a woman of 30', () => {
  test.beforeEach(({ page }) => completeOnboarding(page));

  test('an override replaces the DRI value until Reset restores it', async ({ page }) => {
    await saveOverride(page, 'Vitamin D', '50');
    await expect(getTargetRow(page, 'vitamin-d')).toContainText('50 mcg');
    await pressButton(page, 'Reset Vitamin D');
    await expect(getTargetRow(page, 'vitamin-d')).toContainText('15 mcg');
  });

  test('an override applies to the Dashboard after a restart', async ({ page }) => {
    await saveOverride(page, 'Vitamin D', '50');
    await page.goto('/');
    await expect(getNutrientRow(page, 'vitamin-d')).toContainText('0/50 mcg · your target');
  });

  test('an override of 10,000 IU saves as 250 mcg with a note about the limit', async ({
    page,
  }) => {
    await openTargetEditor(page, 'Vitamin D');
    await getField(page, 'Amount').fill('10,000');
    await selectRadio(page, 'IU');
    await expect(page.getByText('This is above the upper limit')).toBeVisible();
    await saveAndClose(page);
    await expect(getTargetRow(page, 'vitamin-d')).toContainText('250 mcg');
  });

  test('an override reopens in the unit it was typed in', async ({ page }) => {
    await openTargetEditor(page, 'Vitamin D');
    await getField(page, 'Amount').fill('2000');
    await selectRadio(page, 'IU');
    await saveAndClose(page);
    await pressButton(page, /^Vitamin D,/);
    await expect(getField(page, 'Amount')).toHaveValue('2000');
    await expect(getControl(page, 'radio', 'IU')).toBeChecked();
  });

  test('Target Edit previews the day against the typed target', async ({ page }) => {
    await logNutrient(page, 'Vitamin C', '100');
    await openTargetEditor(page, 'Vitamin C');
    await getField(page, 'Amount').fill('200');
    await expect(page.getByTestId('day-total-card')).toContainText(/50%.*100 of 200\smg/);
  });

  test('the vegetarian suggestion fills in 1.8 times the iron RDA', async ({ page }) => {
    await openTargetEditor(page, 'Iron', 'Minerals');
    await pressButton(page, /^If you are vegetarian/);
    await expect(getField(page, 'Amount')).toHaveValue('32.4');
  });

  test('the Targets list announces a birthday that changes a target', async ({ page }) => {
    await openSettingsPage(page, 'Targets');
    await expect(page.getByTestId('group-notice')).toContainText(
      'On March 14 you turn 31, and magnesium goes from 310 to 320 mg.',
    );
  });

  test('25,000 IU of beta-carotene is a hit without a warning', async ({ page }) => {
    await logNutrient(page, 'Vitamin A', '25000', { options: ['IU', 'Beta-carotene'] });
    await expect(getButton(page, 'Vitamin A, 7,500 of 700 mcg, 1,071%, hit')).toBeVisible();
  });

  test('the folate warning starts above 1,000 mcg of folic acid', async ({ page }) => {
    await logNutrient(page, 'Folate', '1000', { options: ['mcg folic acid'] });
    await expect(getButton(page, 'Folate, 1,700 of 400 mcg, 425%, hit')).toBeVisible();
    await logNutrient(page, 'Folate', '1', { options: ['mcg folic acid'] });
    await expect(getNutrientRow(page, 'folate')).toContainText('above upper limit');
  });

  test.describe('with an iron override, selecting Pregnant', () => {
    test.beforeEach(async ({ page }) => {
      await saveOverride(page, 'Iron', '20', 'Minerals');
      await pressButton(page, 'Back');
      await openSettingsPage(page, 'Profile');
      await selectRadio(page, 'Pregnant');
    });

    test('previews the targets that change and the override that stays', async ({ page }) => {
      await expect(page.getByTestId('change-row-iodine')).toContainText('150 → 220 mcg');
      await expect(page.getByTestId('change-row-iron')).toContainText(
        'Recommended 18 → 27 mg20 mg',
      );
    });

    test('flags the override until it is saved again', async ({ page }) => {
      await saveAndClose(page);
      await openSettingsPage(page, 'Targets');
      await selectTab(page, 'Minerals');
      await expect(getTargetRow(page, 'iron')).toContainText('changed from 18 to 27 mg');
      await pressButton(page, /^Iron,/);
      await saveAndClose(page);
      await expect(getTargetRow(page, 'iron')).not.toContainText('changed from');
    });
  });
});

for (const { description, profile, nutrientId, before, after } of [
  {
    description: 'a 31st birthday',
    profile: { birthDate: '1996-01-07' },
    nutrientId: 'magnesium',
    before: '0/310 mg',
    after: '0/320 mg',
  },
  {
    description: 'a 71st birthday',
    profile: { birthDate: '1956-01-07', sex: 'Male' },
    nutrientId: 'calcium',
    before: '0/1,000 mg',
    after: '0/1,200 mg',
  },
  {
    description: 'turning 6 months',
    profile: { birthDate: '2026-07-07' },
    nutrientId: 'iron',
    before: '0/0.27 mg',
    after: '0/11 mg',
  },
]) {
  test(`${description} changes ${nutrientId} on that day and not the day before`, async ({
    page,
  }) => {
    await completeOnboarding(page, profile);
    await selectTab(page, 'Minerals');
    await expect(getNutrientRow(page, nutrientId)).toContainText(after);
    await pressButton(page, 'Previous day');
    await expect(getNutrientRow(page, nutrientId)).toContainText(before);
  });
}

test('magnesium that passes its limit only with another app raises no alarm', async ({ page }) => {
  await completeOnboarding(page, { birthDate: '1991-06-01', sex: 'Male', allowsHealth: true });
  await addExternalSample(page, 'Magnesium', '320');
  await selectTab(page, 'Minerals');
  await logNutrient(page, 'Magnesium', '100');
  await expect(getNutrientRow(page, 'magnesium')).toContainText(
    'above upper limit if from supplements',
  );
  await expect(page.getByTestId('summary-card')).not.toContainText('over its limit');
});
