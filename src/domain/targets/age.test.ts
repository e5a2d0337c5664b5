import * as fc from 'fast-check';

import { dayKeyArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { addDays } from '../time/days';
import { calculateAgeYears, formatAge, getFirstDayOfAge } from './age';

test.each([
  ['1996-03-14', '2027-03-13', '30 years'],
  ['1996-03-14', '2027-03-14', '31 years'],
  ['1996-02-29', '2027-02-28', '30 years'],
  ['1996-02-29', '2027-03-01', '31 years'],
  ['1996-02-29', '2028-02-28', '31 years'],
  ['1996-02-29', '2028-02-29', '32 years'],
  ['2026-08-31', '2026-08-21', '0 months'],
  ['2026-08-31', '2026-08-31', '0 months'],
  ['2026-08-31', '2026-10-01', '1 month'],
  ['2026-08-31', '2027-02-28', '5 months'],
  ['2026-08-31', '2027-03-01', '6 months'],
  ['2026-08-31', '2027-08-30', '11 months'],
  ['2026-08-31', '2027-08-31', '1 year'],
])('a person born on %s is, on %s, %s old', (birthDate, dayKey, expected) => {
  expect(formatAge(calculateAgeYears(birthDate, dayKey))).toBe(expected);
});

test.each([
  ['1996-02-29', 31, '2027-03-01'],
  ['2024-02-29', 4, '2028-02-29'],
  ['2026-08-31', 0.5, '2027-03-01'],
  ['1956-12-31', 71, '2027-12-31'],
])('a person born on %s reaches age %d on %s', (birthDate, ageYears, expected) => {
  expect(getFirstDayOfAge(birthDate, ageYears)).toBe(expected);
});

test('calculateAgeYears first reaches an age on getFirstDayOfAge', () => {
  const ageArbitrary = fc.constantFrom(0.5, 1, 4, 9, 14, 19, 31, 51, 71);
  const property = fc.property(dayKeyArbitrary, ageArbitrary, (birthDate, ageYears) => {
    const firstDay = getFirstDayOfAge(birthDate, ageYears);
    expect(calculateAgeYears(birthDate, firstDay)).toBe(ageYears);
    expect(calculateAgeYears(birthDate, addDays(firstDay, -1))).toBeLessThan(ageYears);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
