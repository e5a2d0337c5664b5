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
export const EN_GB_12_HOUR = { ...EN_US, languageTag: 'en-GB' };
export const JA_JP = { ...EN_US, languageTag: 'ja-JP', uses24HourClock: true };
export const FR_FR = { ...DE_DE, languageTag: 'fr-FR', groupingSeparator: '\u202f' };
export const DE_CH = {
  languageTag: 'de-CH',
  decimalSeparator: '.',
  groupingSeparator: '\u2019',
  uses24HourClock: true,
};
export const AR_EG = {
  languageTag: 'ar-EG',
  decimalSeparator: '\u066b',
  groupingSeparator: '\u066c',
  uses24HourClock: false,
};

/** One locale per pair of separators. */
export const NUMBER_FORMAT_LOCALES = [EN_US, DE_DE, FR_FR, DE_CH, AR_EG];
