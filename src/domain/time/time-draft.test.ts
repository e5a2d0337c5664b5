import { DE_DE, EN_US } from '../../../test/locales';
import { createTimeDraft, parseTimeDraft } from './time-draft';
import { createTimeOfDay } from './time-of-day';

test.each([
  ['9', null, '09:00'],
  ['930', null, '09:30'],
  ['9.30', null, '09:30'],
  ['9,30', null, '09:30'],
  ['21h30', null, '21:30'],
  ['1230', null, '12:30'],
  ['٩:٣٠', null, '09:30'],
  ['9:30 p.m.', null, '21:30'],
  ['12:30', 'AM', '00:30'],
  ['12:30', 'PM', '12:30'],
  ['8:30', 'PM', '20:30'],
  ['08:30', 'PM', '20:30'],
  ['0830', 'AM', '08:30'],
  ['8am', 'PM', '08:00'],
  ['20:30', 'AM', '20:30'],
  ['00:30', 'PM', '00:30'],
])('reads %j with period %s as %s', (text, period, value) => {
  expect(parseTimeDraft({ text, period })).toEqual({ isValid: true, value });
});

test.each([
  ['', 'Enter a time such as 8:30'],
  ['8:3', 'Enter a time such as 8:30'],
  ['noon', 'Enter a time such as 8:30'],
  ['24:00', 'The hour can be 23 at most'],
  ['8:60', 'The minutes can be 59 at most'],
  ['13:00 am', 'With AM, use an hour from 1 to 12'],
  ['0:30 pm', 'With PM, use an hour from 1 to 12'],
])('rejects %j with "%s"', (text, message) => {
  expect(parseTimeDraft({ text, period: null })).toEqual({ isValid: false, message });
});

test.each([EN_US, DE_DE])(
  'a draft of each hour parses back to itself in $languageTag',
  (locale) => {
    const times = Array.from({ length: 24 }, (_, hour) => createTimeOfDay(hour, 5));
    expect(times.map((time) => parseTimeDraft(createTimeDraft(time, locale)).value)).toEqual(times);
  },
);
