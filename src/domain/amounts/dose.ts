import type { LabelConversion, LabelUnit, Nutrient, NutrientForm } from '../nutrients';
import { multiplyAmount } from './amount';

/** An amount as the user typed it, kept so that an editor reopens with the same text. */
export interface TypedAmount {
  typedAmount: number;
  typedUnit: LabelUnit;
  form: NutrientForm | null;
}

/** Invariant: amount is typedAmount converted to the nutrient's fixed unit. */
export interface Dose extends TypedAmount {
  amount: number;
}

function listConversions(nutrient: Nutrient): LabelConversion[] {
  const identity = { unit: nutrient.unit, form: null, factor: 1, limitShare: 1 };
  return [identity, ...(nutrient.labelConversions ?? [])];
}

/** Returns the units that an amount can be typed in, the fixed unit first. */
export function listLabelUnits(nutrient: Nutrient): LabelUnit[] {
  return [...new Set(listConversions(nutrient).map(({ unit }) => unit))];
}

export function findConversion(
  nutrient: Nutrient,
  unit: LabelUnit,
  form: NutrientForm | null,
): LabelConversion | undefined {
  return listConversions(nutrient).find((item) => item.unit === unit && item.form === form);
}

export function getConversion(
  nutrient: Nutrient,
  unit: LabelUnit,
  form: NutrientForm | null,
): LabelConversion {
  const conversion = findConversion(nutrient, unit, form);
  if (!conversion) {
    throw new Error(`No conversion for nutrientId=${nutrient.id}, unit=${unit}, form=${form}`);
  }
  return conversion;
}

export function createDose(
  nutrient: Nutrient,
  typedAmount: number,
  typedUnit: LabelUnit = nutrient.unit,
  form: NutrientForm | null = null,
): Dose {
  const { factor } = getConversion(nutrient, typedUnit, form);
  return { amount: multiplyAmount(typedAmount, factor), typedAmount, typedUnit, form };
}

/** Multiplies dose.amount. The label unit is kept unless rounding would break the invariant. */
export function scaleDose(nutrient: Nutrient, dose: Dose, multiplier: number): Dose {
  const amount = multiplyAmount(dose.amount, multiplier);
  const typedAmount = multiplyAmount(dose.typedAmount, multiplier);
  const labelDose = createDose(nutrient, typedAmount, dose.typedUnit, dose.form);
  return labelDose.amount === amount
    ? labelDose
    : createDose(nutrient, amount, nutrient.unit, dose.form);
}

export function calculateLimitContribution(
  nutrient: Nutrient,
  { amount, form }: Pick<Dose, 'amount' | 'form'>,
): number {
  return multiplyAmount(amount, getConversion(nutrient, nutrient.unit, form).limitShare);
}

/** Returns the unit that the label probably uses when dose looks like a unit mistake. */
export function detectUnitSlip(nutrient: Nutrient, dose: Dose): LabelUnit | null {
  const rule = nutrient.unitSlip;
  if (!rule || dose.typedUnit !== nutrient.unit) return null;
  const isInRange = dose.amount >= rule.minAmount && dose.amount <= rule.maxAmount;
  return isInRange && !rule.soldStrengths.includes(dose.amount) ? rule.likelyUnit : null;
}
