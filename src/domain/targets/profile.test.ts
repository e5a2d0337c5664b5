import { createDemographics, VIEWED_DAY } from '../../../test/target-fixtures';
import {
  canSelectLifeStage,
  clearInapplicableLifeStage,
  parseBirthDate,
  validateBirthDate,
} from './profile';

describe('birth date', () => {
  test.each(['2027-01-07', '1996-02-29', '1906-01-08'])('accepts %s', (birthDate) => {
    expect(validateBirthDate(birthDate, '2027-01-07')).toEqual({ isValid: true, value: birthDate });
  });

  test.each([
    ['2027-01-08', 'That date is in the future'],
    ['1906-01-07', 'That is an age over 120. Check the year'],
    ['1997-02-29', 'That date does not exist'],
    ['1996-3-14', 'That date does not exist'],
  ])('rejects %s with "%s"', (birthDate, message) => {
    expect(validateBirthDate(birthDate, '2027-01-07')).toEqual({ isValid: false, message });
  });

  test.each([
    ['1997', 'That month has only 28 days'],
    ['2028', 'That date is in the future'],
  ])('rejects a typed 29 February %s with "%s"', (year, message) => {
    const draft = { year, month: '2', day: '29' };
    expect(parseBirthDate(draft, '2027-01-07')).toEqual({ isValid: false, message });
  });
});

describe('life stage', () => {
  test.each([
    ['female', 13, false],
    ['female', 14, true],
    ['female', 50, true],
    ['female', 51, false],
    ['male', 30, false],
  ])('canSelectLifeStage for a new %s profile aged %d is %s', (sex, ageYears, expected) => {
    expect(canSelectLifeStage(createDemographics(sex, ageYears), null, VIEWED_DAY)).toBe(expected);
  });

  test.each([
    ['male', 30, 'standard'],
    ['female', 13, 'standard'],
    ['female', 51, 'standard'],
    ['female', 40, 'pregnancy'],
  ])('editing a pregnant profile to %s, %d gives %s', (sex, ageYears, expected) => {
    const stored = createDemographics('female', 30, 'pregnancy');
    const edited = createDemographics(sex, ageYears, 'pregnancy');
    expect(clearInapplicableLifeStage(edited, stored, VIEWED_DAY).lifeStage).toBe(expected);
  });

  test('a stage that is still set at 51 survives an unchanged save', () => {
    const stored = createDemographics('female', 51, 'pregnancy');
    expect(clearInapplicableLifeStage(stored, stored, VIEWED_DAY).lifeStage).toBe('pregnancy');
  });

  test('a stage cannot be selected again at 51 after it was cleared', () => {
    const stored = createDemographics('female', 51);
    expect(canSelectLifeStage(stored, stored, VIEWED_DAY)).toBe(false);
  });
});
