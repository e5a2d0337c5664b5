/** The phone's regional settings, passed as a parameter so that formatting rules stay pure. */
export interface LocaleSettings {
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
