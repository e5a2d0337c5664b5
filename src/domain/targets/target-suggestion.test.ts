import { createDemographics, createOverride, getTarget } from '../../../test/target-fixtures';
import { findTargetSuggestion } from './target-suggestion';

test.each([
  ['vitamin-c', 'female', 30, 'standard', 110],
  ['vitamin-c', 'male', 30, 'standard', 125],
  ['vitamin-c', 'female', 14, 'standard', 100],
  ['vitamin-c', 'female', 30, 'pregnancy', 120],
  ['iron', 'female', 30, 'standard', 32.4],
  ['iron', 'male', 30, 'standard', 14.4],
  ['iron', 'female', 14, 'standard', 27],
  ['iron', 'female', 30, 'lactation', 16.2],
])(
  'the %s suggestion for %s, %d, %s is %d mg',
  (nutrientId, sex, ageYears, lifeStage, expected) => {
    const target = getTarget(nutrientId, createDemographics(sex, ageYears, lifeStage));
    expect(findTargetSuggestion(target).dose.amount).toBe(expected);
  },
);

test.each(['vitamin-c', 'iron'])('offers no %s suggestion under 14', (nutrientId) => {
  expect(findTargetSuggestion(getTarget(nutrientId, createDemographics('male', 13)))).toBeNull();
});

test('offers no iron suggestion in pregnancy, where 48.6 mg exceeds the limit', () => {
  const target = getTarget('iron', createDemographics('female', 30, 'pregnancy'));
  expect(findTargetSuggestion(target)).toBeNull();
});

test('offers no suggestion for a nutrient without an adjustment', () => {
  expect(findTargetSuggestion(getTarget('zinc', createDemographics('male', 30)))).toBeNull();
});

test('does not compound a suggestion that was saved as the override', () => {
  const overrides = [createOverride('vitamin-c', 110, 75)];
  const target = getTarget('vitamin-c', createDemographics('female', 30), { overrides });
  expect(findTargetSuggestion(target).dose.amount).toBe(110);
});
