import type { Profile, ThemePreference } from '@/domain/targets/profile';

import type { ServiceContext } from './service-context';

const THEME_KEY = 'theme';
const ONBOARDING_DONE_KEY = 'onboardingDone';

/** Copies of profile facts for the screens shown before the database opens. The profile wins. */
export interface LaunchFlags {
  theme: ThemePreference;
  isOnboardingDone: boolean;
}

export const DEFAULT_LAUNCH_FLAGS: LaunchFlags = { theme: 'system', isOnboardingDone: false };

export interface LaunchFlagService {
  loadFlags(): Promise<LaunchFlags>;
  /** A null profile removes every flag. */
  saveFlags(profile: Profile | null): Promise<void>;
}

export function createLaunchFlagService({ flags }: ServiceContext): LaunchFlagService {
  return {
    async loadFlags() {
      const [theme, onboardingDone] = await Promise.all([
        flags.getItem(THEME_KEY),
        flags.getItem(ONBOARDING_DONE_KEY),
      ]);
      return {
        theme: theme === 'light' || theme === 'dark' ? theme : 'system',
        isOnboardingDone: onboardingDone === 'true',
      };
    },
    async saveFlags(profile) {
      if (!profile) {
        await Promise.all([flags.removeItem(THEME_KEY), flags.removeItem(ONBOARDING_DONE_KEY)]);
        return;
      }
      await Promise.all([
        flags.setItem(THEME_KEY, profile.theme),
        flags.setItem(ONBOARDING_DONE_KEY, 'true'),
      ]);
    },
  };
}
