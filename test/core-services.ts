import { createDose } from '@/domain/amounts/dose';
import { getNutrient } from '@/domain/nutrients';
import { createIntakeService } from '@/services/intake-service';
import { createProfileService } from '@/services/profile-service';
import { createServiceContext } from '@/services/service-context';
import { createSupplementService } from '@/services/supplement-service';

/** The services that need no health store, scheduler or file access. */
export function createCoreServices(dependencies) {
  const context = createServiceContext(dependencies);
  return {
    context,
    profile: createProfileService(context),
    intake: createIntakeService(context),
    supplements: createSupplementService(context),
  };
}

export function createNutrientDose(nutrientId, typedAmount, typedUnit?, form?) {
  return { nutrientId, ...createDose(getNutrient(nutrientId), typedAmount, typedUnit, form) };
}

/** amountsByNutrientId holds amounts per serving in each nutrient's fixed unit. */
export function createSupplementInput(name, amountsByNutrientId, servingsPerLog = 1) {
  const ingredients = Object.entries(amountsByNutrientId).map(([nutrientId, typedAmount]) => {
    const { amount, ...typed } = createNutrientDose(nutrientId, typedAmount);
    return { ...typed, amountPerServing: amount };
  });
  return { name, servingsPerLog, ingredients };
}
