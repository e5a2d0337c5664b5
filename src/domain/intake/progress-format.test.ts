import { EN_US } from '../../../test/locales';
import { getNutrient } from '../nutrients';
import { formatProgressRatio } from './progress-format';

test('a ratio has a breaking space before its unit', () => {
  const progress = {
    total: 100_089.999,
    target: { amount: 75, nutrient: getNutrient('vitamin-c') },
  };
  expect(formatProgressRatio(progress, EN_US)).toBe('100,089.999/75 mg');
});
