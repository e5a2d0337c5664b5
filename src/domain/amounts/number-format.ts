import type { LocaleSettings } from '../locale';
import type { LabelUnit } from '../nutrients';

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/**
 * Formats with the phone's own separators. Intl.NumberFormat derives them from the language tag
 * and ignores a customised number format, so its output could parse back as another value.
 */
export function formatNumber(value: number, locale: LocaleSettings): string {
  const [integerDigits = '', fractionDigits] = String(value).split('.');
  const integerText = integerDigits.replace(THOUSANDS_BOUNDARY, locale.groupingSeparator);
  return fractionDigits ? integerText + locale.decimalSeparator + fractionDigits : integerText;
}

/** The no-break space keeps the unit on the same line as its number. */
export function formatAmount(amount: number, unit: LabelUnit, locale: LocaleSettings): string {
  return `${formatNumber(amount, locale)}\u00a0${unit}`;
}

/** Omits grouping: deleting the last digit of "1,000" would leave "1,00", which parses as 1. */
export function formatEditableNumber(value: number, locale: LocaleSettings): string {
  return formatNumber(value, { ...locale, groupingSeparator: '' });
}
