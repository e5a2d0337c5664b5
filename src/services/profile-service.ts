import { amountSchema } from '@/domain/amounts/amount-schema';
import type { Dose } from '@/domain/amounts/dose';
import { getNutrient } from '@/domain/nutrients';
import {
  clearInapplicableLifeStage,
  validateBirthDate,
  type Demographics,
  type Profile,
  type ThemePreference,
} from '@/domain/targets/profile';
import { calculateTarget, type TargetOverride } from '@/domain/targets/target';
import { toDayKey } from '@/domain/time/days';
import { requireValid, validateWithSchema } from '@/domain/validation';
import { deleteOverride, insertOverrides, selectOverrides } from '@/storage/override-table';
import { replaceProfile, requireProfile, selectProfile } from '@/storage/profile-table';

import type { ServiceContext } from './service-context';

export interface ProfileService {
  loadProfile(): Promise<Profile | null>;
  loadOverrides(): Promise<TargetOverride[]>;
  /** Creates the profile, which completes onboarding, or updates the existing one. */
  saveDemographics(demographics: Demographics): Promise<void>;
  saveTheme(theme: ThemePreference): Promise<void>;
  saveOverride(nutrientId: string, dose: Dose): Promise<void>;
  resetOverride(nutrientId: string): Promise<void>;
}

export function createProfileService({
  database,
  device,
  createId,
  commitChange,
}: ServiceContext): ProfileService {
  return {
    loadProfile: () => database.runTask(selectProfile),
    loadOverrides: () => database.runTask(selectOverrides),

    saveDemographics: (demographics) =>
      commitChange(['profile'], async (connection) => {
        const now = device.getNow();
        const today = toDayKey(now);
        requireValid(validateBirthDate(demographics.birthDate, today));
        const stored = await selectProfile(connection);
        const { birthDate, sex, lifeStage } = clearInapplicableLifeStage(
          demographics,
          stored,
          today,
        );
        const base = stored ?? {
          id: createId(),
          theme: 'system' as const,
          healthAuthorized: false,
          createdAt: now.toISOString(),
        };
        await replaceProfile(connection, { ...base, birthDate, sex, lifeStage });
      }),

    saveTheme: (theme) =>
      commitChange(['profile'], async (connection) => {
        await replaceProfile(connection, { ...(await requireProfile(connection)), theme });
      }),

    saveOverride: (nutrientId, dose) =>
      commitChange(['overrides'], async (connection) => {
        requireValid(validateWithSchema(amountSchema, dose.amount));
        const now = device.getNow();
        const settings = { demographics: await requireProfile(connection), overrides: [] };
        const driAmount = calculateTarget(getNutrient(nutrientId), settings, toDayKey(now)).amount;
        await deleteOverride(connection, nutrientId);
        await insertOverrides(connection, [
          { ...dose, nutrientId, driAmount, updatedAt: now.toISOString() },
        ]);
      }),

    resetOverride: (nutrientId) =>
      commitChange(['overrides'], (connection) => deleteOverride(connection, nutrientId)),
  };
}
