import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import type { LocaleSettings } from '@/domain/locale';
import type { CoreDependencies } from '@/services/service-context';
import { DATABASE_NAME } from '@/storage/database';

function getLocale(): LocaleSettings {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    groupingSeparator: digitGroupingSeparator ?? '',
    uses24HourClock:
      uses24hourClock ??
      !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}

/** The dependencies that Expo implements on every platform, so that both entries use them. */
export const expoDependencies: CoreDependencies = {
  flags: AsyncStorage,
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  device: {
    getNow: () => new Date(),
    getLocale,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    createUuid: randomUUID,
    reportError: (error) => console.error(error),
  },
};
