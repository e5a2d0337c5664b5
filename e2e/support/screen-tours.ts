import { expect } from '@playwright/test';

import {
  completeOnboarding,
  fillDate,
  fillReminder,
  fillSupplement,
  getButton,
  getField,
  logNutrient,
  openNutrientDetail,
  openSettingsPage,
  pickBackup,
  pressButton,
  saveAndClose,
  saveBackup,
  selectOption,
  selectRadio,
  selectTab,
} from './app';
import { addExternalSample, changeSystemSetting, loadSampleData } from './panel';

const LONGEST_NAME = 'Extra strength slow-release prenatal multivitamin + minerals';

async function visitOnboarding(page, inspectScreen) {
  await page.goto('/');
  await inspectScreen('welcome', 'Get started');
  await pressButton(page, 'Get started');
  await fillDate(page, '1996-02-30');
  await inspectScreen('birth-date-error', 'only 29 days');
  await fillDate(page, '1996-03-14');
  await inspectScreen('birth-date', '30 years old');
  await pressButton(page, 'Continue');
  await selectRadio(page, 'Female');
  await inspectScreen('sex', 'biological sex');
  await pressButton(page, 'Continue');
  await inspectScreen('target-preview', 'Your daily targets');
  await pressButton(page, 'Continue');
  await inspectScreen('health-step', 'Allow health access');
  await pressButton(page, 'Skip');
  await inspectScreen('notification-step', 'Allow notifications');
}

async function visitEmptyStates(page, inspectScreen) {
  await completeOnboarding(page);
  await inspectScreen('dashboard-empty', 'Nothing logged yet');
  await pressButton(page, 'Log a nutrient');
  await getField(page, 'Amount').fill('5000');
  await inspectScreen('quick-log-unit-question', 'Does your label say IU?');
  await pressButton(page, 'Close');
  await selectTab(page, 'Supplements');
  await inspectScreen('supplements-empty', 'No supplements yet');
  await selectTab(page, 'Reminders');
  await inspectScreen('reminders-empty', 'No reminders yet');
  await selectTab(page, 'Settings');
  await inspectScreen('settings-health-off', 'Health access off');
  await page.goto('/no-such-page');
  await inspectScreen('not-found', 'Nothing here');
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await inspectScreen('database-error', 'open somewhere else', secondTab);
}

async function visitDashboard(page, inspectScreen) {
  await loadSampleData(page);
  await inspectScreen('dashboard', 'Day log');
  await logNutrient(page, 'Vitamin D', '2000', { options: ['IU'] });
  await logNutrient(page, 'Vitamin C', '2500');
  await inspectScreen('dashboard-warning', 'above upper limit');
  await pressButton(page, 'Log Vitamin D');
  await pressButton(page, '2,000 IU');
  await inspectScreen('quick-log', '2,000 IU = 50 mcg');
  await pressButton(page, 'Close');
  await pressButton(page, /^Day log/);
  await inspectScreen('day-log', '20 ingredients');
  await pressButton(page, /^Move Daily multi/);
  await inspectScreen('move-log', 'Move this log');
  await pressButton(page, 'Close');
  await pressButton(page, /^Edit Vitamin C/);
  await getField(page, 'Amount').fill('99999.999');
  await inspectScreen('edit-entry', 'Edit vitamin C');
  await saveAndClose(page);
  await pressButton(page, 'Close');
  await pressButton(page, /^Show names/);
  await inspectScreen('summary-names', 'Hide names');
  await pressButton(page, 'Vitamin C, hit');
  await inspectScreen('nutrient-largest-amount', 'Entries today');
}

async function visitTargets(page, inspectScreen) {
  await loadSampleData(page);
  await changeSystemSetting(page, 'Current grant', 'Allowed');
  await addExternalSample(page, 'Iron', '3');
  await selectTab(page, 'Minerals');
  await openNutrientDetail(page, 'iron');
  await inspectScreen('nutrient', 'Food Diary');
  await page.getByText('Source: National Academies').scrollIntoViewIfNeeded();
  await inspectScreen('nutrient-explanation', 'About iron');
  await pressButton(page, 'Back');
  await selectTab(page, 'Settings');
  await inspectScreen('settings', 'Up to date');
  await openSettingsPage(page, 'Targets');
  await inspectScreen('targets', 'you turn 31');
  await pressButton(page, /^Vitamin D/);
  await getField(page, 'Amount').fill('10000');
  await selectRadio(page, 'IU');
  await inspectScreen('target-edit', 'You can still save it');
  await pressButton(page, 'Back');
  await inspectScreen('discard-dialog', 'Discard your changes?');
  await pressButton(page, 'Discard');
  await expect(getButton(page, 'Save')).toBeHidden();
  await pressButton(page, 'Back');
  await openSettingsPage(page, 'Profile');
  await selectRadio(page, 'Pregnant');
  await inspectScreen('profile', 'Targets that change');
}

async function visitEditors(page, inspectScreen) {
  await loadSampleData(page);
  await selectTab(page, 'Supplements');
  await inspectScreen('supplements', '20 ingredients');
  await pressButton(page, 'Edit Zinc + magnesium');
  await inspectScreen('supplement-editor', 'One log gives you');
  await pressButton(page, 'Add ingredients');
  await inspectScreen('ingredient-picker', 'Tick everything');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await selectTab(page, 'Reminders');
  await changeSystemSetting(page, 'Current permission', 'Allowed');
  await inspectScreen('reminders', 'Every day');
  await fillSupplement(page, LONGEST_NAME, {
    'Pantothenic acid': '',
    'Vitamin E': '99999.999',
    Folate: '1.250',
  });
  await pressButton(page, 'Save');
  await inspectScreen('supplement-editor-errors', 'Enter an amount');
  await getField(page, 'Pantothenic acid amount').fill('5');
  await pressButton(page, '1250 mcg');
  await saveAndClose(page);
  await inspectScreen('supplements-longest-name', '3 ingredients');
  await fillReminder(page, {
    target: 'Vitamin D',
    amount: '25',
    repeat: 'Weekly',
    weekdays: ['Monday'],
  });
  await inspectScreen('reminder-editor', 'Amount (optional)');
  await selectOption(page, 'Supplement or nutrient', LONGEST_NAME);
  await selectOption(page, 'Repeat', 'One time');
  await fillDate(page, '2027-01-01');
  await pressButton(page, 'Save');
  await inspectScreen('reminder-editor-error', 'records 1 serving');
  await fillDate(page, '2027-02-01');
  await saveAndClose(page);
  await changeSystemSetting(page, 'Current permission', 'Refused');
  await inspectScreen('reminders-denied', 'Notifications are off');
}

async function visitDataScreens(page, inspectScreen) {
  await loadSampleData(page);
  await openSettingsPage(page, 'Backup and restore');
  await inspectScreen('backup', 'not encrypted');
  await pickBackup(page, await saveBackup(page));
  await inspectScreen('restore-dialog', 'Restore this backup?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openSettingsPage(page, 'About and privacy');
  await inspectScreen('about', 'not medical advice');
  await pressButton(page, 'Back');
  await openSettingsPage(page, 'Delete all data');
  await inspectScreen('delete-dialog', 'Delete all data?');
  await page.getByRole('checkbox', { name: 'Also remove' }).click();
  await pressButton(page, 'Delete everything');
  await inspectScreen('samples-remain-dialog', 'Some samples were not removed');
}

export const SCREEN_TOURS = {
  onboarding: visitOnboarding,
  'empty and error states': visitEmptyStates,
  dashboard: visitDashboard,
  targets: visitTargets,
  editors: visitEditors,
  data: visitDataScreens,
};

/** Runs one of SCREEN_TOURS, and calls onScreen(name, page) once each screen has rendered. */
export function runScreenTour(page, visitScreens, onScreen) {
  return visitScreens(page, async (name, expectedText, currentPage = page) => {
    await expect(
      currentPage.getByText(expectedText).filter({ visible: true }).first(),
    ).toBeVisible();
    await onScreen(name, currentPage);
  });
}
