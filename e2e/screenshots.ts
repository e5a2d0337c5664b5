import { test } from './support/fixtures';
import { runScreenTour, SCREEN_TOURS } from './support/screen-tours';

const README_SCREENSHOTS = [
  'dashboard-light',
  'nutrient-light',
  'supplement-editor-light',
  'quick-log-dark',
];
const PANEL_TOGGLE_HEIGHT = 24;
// Lets secondary queries and health sync finish.
const SETTLE_DELAY_MS = 400;
const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 876 },
];

for (const { width, height } of WINDOW_SIZES) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${width} ${colorScheme}`, () => {
      test.use({
        colorScheme,
        viewport: { width, height: height + PANEL_TOGGLE_HEIGHT },
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      });

      for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
        test(tourName, ({ page }) =>
          runScreenTour(page, visitScreens, async (screenName, currentPage) => {
            await currentPage.waitForTimeout(SETTLE_DELAY_MS);
            const name = `${screenName}-${colorScheme}`;
            const clip = { x: 0, y: PANEL_TOGGLE_HEIGHT, width, height };
            await currentPage.screenshot({ path: `dist/screenshots/${width}/${name}.png`, clip });
            if (width === 390 && README_SCREENSHOTS.includes(name)) {
              await currentPage.screenshot({ path: `docs/screenshots/${name}.png`, clip });
            }
          }),
        );
      }
    });
  }
}
