import { scaleDose, type Dose, type TypedAmount } from '../amounts/dose';
import { getNutrient } from '../nutrients';

export interface IngredientInput extends TypedAmount {
  nutrientId: string;
  amountPerServing: number;
}

export interface Ingredient extends IngredientInput {
  id: string;
  supplementId: string;
}

export interface SupplementInput {
  name: string;
  servingsPerLog: number;
  ingredients: IngredientInput[];
}

export interface Supplement extends SupplementInput {
  id: string;
  ingredients: Ingredient[];
  createdAt: string;
  updatedAt: string;
}

export interface NutrientDose extends Dose {
  nutrientId: string;
}

/** Returns what one log records for ingredient. */
export function calculateLoggedDose(
  ingredient: IngredientInput,
  servingsPerLog: number,
): NutrientDose {
  const { nutrientId, amountPerServing } = ingredient;
  const servingDose = { ...ingredient, amount: amountPerServing };
  return { nutrientId, ...scaleDose(getNutrient(nutrientId), servingDose, servingsPerLog) };
}

export function listLoggedDoses({ ingredients, servingsPerLog }: SupplementInput): NutrientDose[] {
  return ingredients.map((ingredient) => calculateLoggedDose(ingredient, servingsPerLog));
}
