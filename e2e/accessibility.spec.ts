import { AxeBuilder } from '@axe-core/playwright';

import {
  completeOnboarding,
  getButton,
  getControl,
  getField,
  getNutrientRow,
  logNutrient,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { runScreenTour, SCREEN_TOURS } from './support/screen-tours';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe in the ${colorScheme} theme`, () => {
    test.use({
      colorScheme,
      viewport: { width: 390, height: 844 },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
      test(`reports no violation: ${tourName}`, ({ page }) =>
        runScreenTour(page, visitScreens, async (screenName, currentPage) => {
          const { violations } = await new AxeBuilder({ page: currentPage })
            .setLegacyMode()
            .analyze();
          const descriptions = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
          expect.soft(descriptions, screenName).toEqual([]);
        }));
    }
  });
}

test.describe('with a keyboard', () => {
  test.beforeEach(({ page }) => completeOnboarding(page));

  test('a nutrient can be logged', async ({ page }) => {
    await getButton(page, 'Log Vitamin C').press('Enter');
    await expect(getField(page, 'Amount')).toBeFocused();
    await page.keyboard.type('100\n');
    await expect(getNutrientRow(page, 'vitamin-c')).toContainText('100/75 mg');
  });

  test('a sheet holds the focus', async ({ page }) => {
    await getButton(page, 'Log Vitamin C').press('Enter');
    await expect(getField(page, 'Amount')).toBeFocused();
    for (let index = 0; index < 10; index += 1) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test('Escape closes a sheet and returns the focus', async ({ page }) => {
    await getButton(page, 'Log Vitamin C').press('Enter');
    await expect(getField(page, 'Amount')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Log Vitamin C')).toBeFocused();
  });

  test('Space selects an option', async ({ page }) => {
    await selectTab(page, 'Settings');
    await getControl(page, 'radio', 'Dark').press('Space');
    await expect(getControl(page, 'radio', 'Dark')).toBeChecked();
  });
});

test('the ring has a spoken equivalent', async ({ page }) => {
  await completeOnboarding(page);
  await logNutrient(page, 'Vitamin C', '100');
  await expect(getControl(page, 'img', '1 of 27 hit')).toBeVisible();
});
