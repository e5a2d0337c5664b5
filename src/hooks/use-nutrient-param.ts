import { useLocalSearchParams } from 'expo-router';

import { findNutrient, type Nutrient } from '@/domain/nutrients';

/** Returns the nutrient that the route's nutrientId parameter names, if it names one. */
export function useNutrientParam(): Nutrient | undefined {
  const { nutrientId = '' } = useLocalSearchParams<{ nutrientId?: string }>();
  return findNutrient(nutrientId);
}
