import type { LocaleSettings } from '@/domain/locale';

/** The subset of AsyncStorage that the services use. */
export interface FlagStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Ambient values of the device, injected so that tests control them. */
export interface Device {
  getNow(): Date;
  getLocale(): LocaleSettings;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
  createUuid(): string;
  /** Receives unexpected errors from work that has no caller to reject to. */
  reportError(error: unknown): void;
}
