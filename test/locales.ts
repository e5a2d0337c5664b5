export const EN_US = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
};
export const DE_DE = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
};
