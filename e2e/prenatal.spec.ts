import {
  completeOnboarding,
  fillSupplement,
  getField,
  getNutrientRow,
  getSummary,
  openNutrientDetail,
  pressButton,
  saveAndClose,
  selectRadio,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';

// Name, typed text, and the expected total and target in pregnancy.
const VITAMINS = [
  ['Vitamin A', '770', '770', '770 mcg'],
  ['Vitamin C', '85', '85', '85 mg'],
  ['Vitamin D', '1.000', '25', '15 mcg'],
  ['Vitamin E', '13,5', '13,5', '15 mg'],
  ['Vitamin K', '90 µg', '90', '90 mcg'],
  ['Thiamin', '1,4', '1,4', '1,4 mg'],
  ['Riboflavin', '1.4', '1,4', '1,4 mg'],
  ['Niacin', '18', '18', '18 mg'],
  ['Pantothenic acid', '6', '6', '6 mg'],
  ['Vitamin B6', '1,9', '1,9', '1,9 mg'],
  ['Biotin', '30', '30', '30 mcg'],
  ['Folate', '0,8', '1.360', '600 mcg'],
  ['Vitamin B12', '2,6', '2,6', '2,6 mcg'],
];
const MINERALS = [
  ['Calcium', '250', '250', '1.000 mg'],
  ['Copper', '1', '1.000', '1.000 mcg'],
  ['Iodine', '150', '150', '220 mcg'],
  ['Iron', '27', '27', '27 mg'],
  ['Magnesium', '45', '45', '350 mg'],
  ['Selenium', '60', '60', '60 mcg'],
  ['Zinc', '11', '11', '11 mg'],
];

const toNutrientId = (name) => name.toLowerCase().replace(' ', '-');

test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });
test.beforeEach(({ page }) => completeOnboarding(page, { lifeStage: 'Pregnant' }));

test('rows, detail screens and summary agree on a 20-ingredient label typed in German', async ({
  page,
}) => {
  await fillSupplement(page, 'Pränatal', Object.fromEntries([...VITAMINS, ...MINERALS]));
  await selectRadio(page.getByTestId('ingredient-row-vitamin-d'), 'IU');
  await selectRadio(page.getByTestId('ingredient-row-folate'), 'mg folic acid');
  await pressButton(page, 'Yes, 1 mg');
  await saveAndClose(page);
  await pressButton(page, 'Log Pränatal');
  await selectTab(page, 'Dashboard');

  await expect(getSummary(page)).toContainText('16 of 27 hit');
  for (const [segment, lines] of Object.entries({ Vitamins: VITAMINS, Minerals: MINERALS })) {
    await selectTab(page, segment);
    for (const [name, , total, target] of lines) {
      await expect(getNutrientRow(page, toNutrientId(name))).toContainText(`${total}/${target}`);
      await openNutrientDetail(page, toNutrientId(name));
      await expect(page.getByTestId('day-total-card')).toContainText(`${total} of ${target}`);
      await pressButton(page, 'Back');
    }
  }
});

test('an American 5,000 asks which number is meant', async ({ page }) => {
  await pressButton(page, 'Log Biotin');
  await getField(page, 'Amount').fill('5,000');
  await expect(page.getByText('Do you mean 5 or 5000?')).toBeVisible();
  await pressButton(page, '5000 mcg');
  await expect(page.getByTestId('resulting-total')).toContainText('5.000/30 mcg');
});

test('the time field uses the 24-hour clock', async ({ page }) => {
  await pressButton(page, 'Log Biotin');
  await expect(getField(page, 'Time')).toHaveValue(/^18:4\d$/);
});
