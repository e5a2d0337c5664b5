import { completeOnboarding, selectRadio, selectTab } from './support/app';
import { expect, test } from './support/fixtures';
import { runScreenTour, SCREEN_TOURS } from './support/screen-tours';

const LIGHT_PAGE = 'rgb(246, 242, 233)';
const DARK_PAGE = 'rgb(23, 22, 18)';
const LIGHT_SURFACES = [
  LIGHT_PAGE,
  'rgb(255, 253, 248)',
  'rgb(235, 229, 214)',
  'rgb(255, 255, 255)',
];

function listBackgroundColors(page) {
  return page
    .locator(':is(main, [aria-modal]), :is(main, [aria-modal]) div')
    .evaluateAll((elements) =>
      elements.map((element) => getComputedStyle(element).backgroundColor),
    );
}

for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
  test(`every screen turns dark when the system does: ${tourName}`, ({ page }) =>
    runScreenTour(page, visitScreens, async (screenName, currentPage) => {
      await currentPage.emulateMedia({ colorScheme: 'dark' });
      await expect(async () => {
        const colors = await listBackgroundColors(currentPage);
        expect(colors, screenName).toContain(DARK_PAGE);
        expect(
          colors.filter((color) => LIGHT_SURFACES.includes(color)),
          screenName,
        ).toEqual([]);
      }).toPass({ timeout: 10_000 });
      await currentPage.emulateMedia({ colorScheme: 'light' });
    }));
}

test('a chosen theme overrides the system and survives a restart', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await completeOnboarding(page);
  await selectTab(page, 'Settings');
  await selectRadio(page, 'Light');
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAGE);
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAGE);
});
