import { NUTRIENTS } from '../nutrients';

/** The nutrients that both health stores have a type for. */
export const HEALTH_NUTRIENT_IDS: readonly string[] = NUTRIENTS.filter(
  ({ healthTypeId }) => healthTypeId !== null,
).map(({ id }) => id);

/**
 * 'unavailable': the device cannot run the store. 'updateRequired': Health Connect is missing or
 * outdated; Android reports one status for both.
 */
export type HealthAvailability = 'available' | 'unavailable' | 'updateRequired';

export interface HealthAccess {
  availability: HealthAvailability;
  /** Whether requestAccess can show a prompt. Otherwise only the system settings change access. */
  canRequest: boolean;
  writableNutrientIds: readonly string[];
  /** 'unknown' after HealthKit's prompt, because HealthKit does not disclose read grants. */
  readAccess: 'granted' | 'denied' | 'unknown';
}

export function createNoAccess(availability: HealthAvailability): HealthAccess {
  return { availability, canRequest: false, writableNutrientIds: [], readAccess: 'denied' };
}

export function hasKnownGrant(access: HealthAccess): boolean {
  return access.writableNutrientIds.length > 0 || access.readAccess === 'granted';
}

/** Returns the HEALTH_NUTRIENT_IDS that are not in nutrientIds. */
export function listOtherNutrientIds(nutrientIds: readonly string[]): string[] {
  return HEALTH_NUTRIENT_IDS.filter((id) => !nutrientIds.includes(id));
}
