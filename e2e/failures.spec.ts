import {
  completeOnboarding,
  getButton,
  getField,
  getNutrientRow,
  getSummary,
  logNutrient,
  pressButton,
  saveAndClose,
} from './support/app';
import { expect, test } from './support/fixtures';

/** Overwrites bytes of the stored SQLite file, from a page of the same origin that runs no app. */
async function patchDatabaseFile(page, offset, bytes) {
  await page.goto('/metadata.json');
  await page.evaluate(
    async ({ offset, bytes }) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const content = new TextDecoder('latin1').decode(
          await (await handle.getFile()).arrayBuffer(),
        );
        const headerIndex = content.indexOf('SQLite format 3');
        if (headerIndex < 0) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({
          type: 'write',
          position: headerIndex + offset,
          data: new Uint8Array(bytes),
        });
        await stream.close();
      }
    },
    { offset, bytes },
  );
}

test.beforeEach(({ page }) => completeOnboarding(page));

test('a second tab is refused until the first one closes', async ({ page, context }) => {
  await logNutrient(page, 'Vitamin C', '100');
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Modicum is open somewhere else')).toBeVisible();
  await page.close();
  await expect(async () => {
    await pressButton(secondTab, 'Try again');
    await expect(getNutrientRow(secondTab, 'vitamin-c')).toContainText('100/75 mg');
  }).toPass();
});

for (const { description, offset, damagedBytes, originalBytes, title } of [
  {
    description: 'a newer user_version',
    offset: 63,
    damagedBytes: [99],
    originalBytes: [1],
    title: 'Update Modicum',
  },
  {
    description: 'an invalid page size',
    offset: 16,
    damagedBytes: [0, 3],
    originalBytes: [16, 0],
    title: 'Your data file is damaged',
  },
]) {
  test(`a database with ${description} is explained and never replaced`, async ({ page }) => {
    await logNutrient(page, 'Vitamin C', '100');
    await expect(() => patchDatabaseFile(page, offset, damagedBytes)).toPass();
    await page.goto('/');
    await pressButton(page, 'Try again');
    await expect(page.getByText(title)).toBeVisible();

    await expect(() => patchDatabaseFile(page, offset, originalBytes)).toPass();
    await page.goto('/');
    await expect(getNutrientRow(page, 'vitamin-c')).toContainText('100/75 mg');
  });
}

for (const path of ['/no-such-page', '/nutrient/sodium', '/supplement/missing']) {
  test(`${path} offers a way back`, async ({ page }) => {
    await page.goto(path);
    await pressButton(page, 'Back to Modicum');
    await expect(getSummary(page)).toBeVisible();
  });
}

test.describe('with a full disk', () => {
  test.use({ expectedError: /disk is full/ });

  test('a failed save says so and keeps what was typed for a retry', async ({ page }) => {
    await page.getByLabel('Disk is full').check();
    await pressButton(page, 'Log Vitamin C');
    await getField(page, 'Amount').fill('100');
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('Could not save');

    await page.getByLabel('Disk is full').uncheck();
    await saveAndClose(page);
    await expect(getButton(page, 'Vitamin C, 100 of 75 mg, 133%, hit')).toBeVisible();
  });
});

test.describe('with a crash during render', () => {
  test.use({ expectedError: /Injected failure/ });

  test('the screen offers a way back', async ({ page }) => {
    await page.evaluate(() => {
      // Nutrient Detail is the first screen to request short weekday names.
      Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
        construct(DateTimeFormat, [locale, options]) {
          if (options?.weekday === 'short') throw new Error('Injected failure');
          return new DateTimeFormat(locale, options);
        },
      });
    });
    await pressButton(page, /^Vitamin C,/);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await pressButton(page, 'Back to Modicum');
    await expect(getSummary(page)).toBeVisible();
  });
});
