import nutrientRecords from '@/constants/nutrients.json';

export type NutrientKind = 'vitamin' | 'mineral';
export type NutrientUnit = 'mg' | 'mcg';
export type LabelUnit = NutrientUnit | 'IU' | 'mcg folic acid' | 'mg folic acid';

/** A chemical form that changes a conversion or limit. The default form is null. */
export type NutrientForm = 'beta-carotene' | 'synthetic';

export interface LabelConversion {
  unit: LabelUnit;
  form: NutrientForm | null;
  /** Multiplier from the label unit to the nutrient's fixed unit. */
  factor: number;
  /** Multiplier from the converted amount to the amount counted toward the upper limit. */
  limitShare: number;
}

/** An inclusive range of fixed-unit amounts that were probably read off a label in likelyUnit. */
export interface UnitSlipRule {
  likelyUnit: LabelUnit;
  minAmount: number;
  maxAmount: number;
  soldStrengths: number[];
}

export interface LimitScope {
  includesFood: boolean;
  /** Set when the DRI table states the limit in a unit other than the nutrient's fixed unit. */
  publishedUnit?: LabelUnit;
  summary: string;
  description: string;
}

/** A published adjustment: DRI value × factor + addend. */
export interface TargetAdjustment {
  label: string;
  factor: number;
  addend: number;
}

export interface Nutrient {
  id: string;
  name: string;
  symbol: string;
  kind: NutrientKind;
  unit: NutrientUnit;
  /** The Health Connect field name, from which the HealthKit identifier is derived. */
  healthTypeId: string | null;
  sortOrder: number;
  description: string;
  unitQualifier?: string;
  /** Shown under an amount field while the fixed unit is selected. */
  unitHint?: string;
  forms?: { form: NutrientForm | null; label: string }[];
  /** Whether a supplement can list this nutrient once per form. */
  allowsRowPerForm?: boolean;
  labelConversions?: LabelConversion[];
  unitSlip?: UnitSlipRule;
  limitScope?: LimitScope;
  adjustment?: TargetAdjustment;
}

/** All nutrients in sortOrder. */
export const NUTRIENTS = nutrientRecords as readonly Nutrient[];

const NUTRIENTS_BY_ID = new Map(NUTRIENTS.map((nutrient) => [nutrient.id, nutrient]));

export function findNutrient(nutrientId: string): Nutrient | undefined {
  return NUTRIENTS_BY_ID.get(nutrientId);
}

export function getNutrient(nutrientId: string): Nutrient {
  const nutrient = findNutrient(nutrientId);
  if (!nutrient) throw new Error(`Unknown nutrientId: ${nutrientId}`);
  return nutrient;
}

/** Returns the name as it appears mid-sentence: "vitamin C", "iron". */
export function getInlineName({ name }: Nutrient): string {
  return name.charAt(0).toLowerCase() + name.slice(1);
}
