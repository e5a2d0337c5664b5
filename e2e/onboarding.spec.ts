import {
  completeOnboarding,
  fillDate,
  getButton,
  getControl,
  getField,
  getNutrientRow,
  getSummary,
  openTargetPreview,
  pressButton,
  selectRadio,
} from './support/app';
import { expect, test } from './support/fixtures';

test('a fresh install shows an empty day with the targets of a woman of 30', async ({ page }) => {
  await completeOnboarding(page);
  await expect(getSummary(page)).toContainText('0 of 27 hit');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(getNutrientRow(page, 'vitamin-c')).toContainText('0/75 mg');
});

for (const [birthDate, message] of [
  ['1997-02-29', 'That month has only 28 days'],
  ['2027-01-08', 'That date is in the future'],
  ['1906-01-07', 'That is an age over 120'],
]) {
  test(`the birth date ${birthDate} is refused with its cause`, async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Get started');
    await fillDate(page, birthDate);
    await pressButton(page, 'Continue');
    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('a birth date can be typed in one run, with separators', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Get started');
  await getField(page, 'Month').click();
  await page.keyboard.type('3/14/1996', { delay: 30 });
  await expect(page.getByText('March 14, 1996 · 30 years old')).toBeVisible();
});

test('the preview lists all 27 targets on request', async ({ page }) => {
  await openTargetPreview(page);
  await pressButton(page, 'Show all 27');
  await expect(page.getByTestId(/^preview-row-/)).toHaveCount(27);
});

test('the preview follows the life stage', async ({ page }) => {
  await openTargetPreview(page);
  await selectRadio(page, 'Pregnant');
  await expect(page.getByTestId('preview-row-iron')).toContainText('27 mg');
  await expect(page.getByTestId('preview-row-folate')).toContainText('600 mcg');
});

test('a man is offered no life stage', async ({ page }) => {
  await openTargetPreview(page, { sex: 'Male' });
  await expect(page.getByText('For men aged 19–30')).toBeVisible();
  await expect(getControl(page, 'radio', 'Pregnant')).toBeHidden();
});

test('a stored profile skips onboarding although the flag is missing', async ({ page }) => {
  await completeOnboarding(page);
  await page.evaluate(() => localStorage.removeItem('onboardingDone'));
  await page.reload();
  await expect(getSummary(page)).toBeVisible();
});

test('the flag alone does not skip onboarding', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('onboardingDone', 'true'));
  await page.goto('/');
  await expect(getButton(page, 'Get started')).toBeVisible();
});
