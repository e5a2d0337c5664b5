import { expect } from '@playwright/test';

/** A string name must match exactly. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export const getButton = (scope, name) => getControl(scope, 'button', name);
export const getField = (scope, name) => getControl(scope, 'textbox', name);
export const pressButton = (scope, name) => getButton(scope, name).click();
export const selectRadio = (scope, name) => getControl(scope, 'radio', name).click();
export const selectTab = (page, name) => getControl(page, 'tab', name).click();
export const selectOption = (scope, name, label) =>
  getControl(scope, 'combobox', name).selectOption({ label });

export const getSummary = (page) => page.getByTestId('summary-card');
export const getSnackbar = (page) => page.getByTestId('snackbar');
export const getNutrientRow = (page, nutrientId) => page.getByTestId(`nutrient-row-${nutrientId}`);

export async function fillDate(page, dayKey) {
  const [year, month, day] = dayKey.split('-');
  await getField(page, 'Month').fill(month);
  await getField(page, 'Day').fill(day);
  await getField(page, 'Year').fill(year);
}

export async function openTargetPreview(page, { birthDate = '1996-03-14', sex = 'Female' } = {}) {
  if (page.url() === 'about:blank') await page.goto('/');
  await pressButton(page, 'Get started');
  await fillDate(page, birthDate);
  await pressButton(page, 'Continue');
  await selectRadio(page, sex);
  await pressButton(page, 'Continue');
}

/** Defaults to a woman of 30 who skips both permissions. */
export async function completeOnboarding(
  page,
  { lifeStage, allowsHealth, allowsNotifications, ...profile } = {},
) {
  await openTargetPreview(page, profile);
  if (lifeStage) await selectRadio(page, lifeStage);
  await pressButton(page, 'Continue');
  await pressButton(page, allowsHealth ? 'Allow health access' : 'Skip');
  await expect(getButton(page, 'Allow notifications')).toBeVisible();
  await pressButton(page, allowsNotifications ? 'Allow notifications' : 'Skip');
  await expect(getSummary(page)).toBeVisible();
}

/** The nutrient's row, or its detail screen, must be showing. */
export async function openQuickLog(page, name) {
  await pressButton(page, `Log ${name}`);
  await expect(getField(page, 'Amount')).toBeFocused();
}

export async function logNutrient(page, name, amount, { options = [], time } = {}) {
  await openQuickLog(page, name);
  await getField(page, 'Amount').fill(amount);
  for (const option of options) await selectRadio(page, option);
  if (time) await getField(page, 'Time').fill(time);
  await saveAndClose(page);
}

export async function saveAndClose(page) {
  const formUrl = page.url();
  await pressButton(page, 'Save');
  await expect(page).not.toHaveURL(formUrl);
}

export async function openNutrientDetail(page, nutrientId) {
  await getNutrientRow(page, nutrientId).getByRole('button').first().click();
  await expect(page.getByTestId('week-card')).toBeVisible();
}

export async function openSettingsPage(page, title) {
  await selectTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Opens a new supplement and fills it in, without saving. */
export async function fillSupplement(page, name, amountsByNutrientName, servings = '1') {
  await selectTab(page, 'Supplements');
  await pressButton(page, 'New supplement');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Servings per log').fill(servings);
  await pressButton(page, 'Add ingredients');
  for (const nutrientName of Object.keys(amountsByNutrientName))
    await getControl(page, 'checkbox', nutrientName).click();
  await pressButton(page, 'Done');
  for (const [nutrientName, amount] of Object.entries(amountsByNutrientName))
    await getField(page, `${nutrientName} amount`).fill(amount);
}

export async function createSupplement(page, name, amountsByNutrientName, servings?) {
  await fillSupplement(page, name, amountsByNutrientName, servings);
  await saveAndClose(page);
}

/** Opens a new reminder and fills it in, without saving. */
export async function fillReminder(
  page,
  { target, amount, repeat = 'Daily', weekdays = [], date, time = '16:00' },
) {
  await selectTab(page, 'Reminders');
  await pressButton(page, 'New reminder');
  await selectOption(page, 'Supplement or nutrient', target);
  if (amount) await getField(page, 'Amount').fill(amount);
  await selectOption(page, 'Repeat', repeat);
  for (const weekday of weekdays) await getControl(page, 'checkbox', weekday).click();
  if (date) await fillDate(page, date);
  await getField(page, 'Time').fill(time);
}

export async function createReminder(page, reminder) {
  await fillReminder(page, reminder);
  await saveAndClose(page);
}

/** Backup and restore must be showing. Returns the path of the file. */
export async function saveBackup(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a backup');
  return (await download).path();
}

/** file is a path, or a Buffer of the content. */
export async function pickBackup(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  const upload =
    typeof file === 'string'
      ? file
      : { name: 'backup.json', mimeType: 'application/json', buffer: file };
  await (await fileChooser).setFiles(upload);
}
