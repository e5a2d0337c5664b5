import { createDose } from '@/domain/amounts/dose';
import { getNutrient, type LabelUnit } from '@/domain/nutrients';
import type { Supplement } from '@/domain/supplements/supplement';

type LabelLine = [nutrientId: string, typedAmount: number, typedUnit?: LabelUnit];

const CREATED_AT = '2016-01-01T12:00:00.000Z';

function createSupplement(
  id: string,
  name: string,
  servingsPerLog: number,
  label: LabelLine[],
): Supplement {
  const ingredients = label.map(([nutrientId, typedAmount, typedUnit]) => {
    const { amount, ...typed } = createDose(getNutrient(nutrientId), typedAmount, typedUnit);
    return {
      ...typed,
      id: `${id}-${nutrientId}`,
      supplementId: id,
      nutrientId,
      amountPerServing: amount,
    };
  });
  return { id, name, servingsPerLog, ingredients, createdAt: CREATED_AT, updatedAt: CREATED_AT };
}

export const DAILY_MULTI = createSupplement('daily-multi', 'Daily multi', 1, [
  ['vitamin-a', 750],
  ['vitamin-c', 90],
  ['vitamin-d', 1000, 'IU'],
  ['vitamin-e', 13.5],
  ['vitamin-k', 30],
  ['thiamin', 1.2],
  ['riboflavin', 1.3],
  ['niacin', 16],
  ['pantothenic-acid', 2.5],
  ['vitamin-b6', 1.7],
  ['biotin', 30],
  ['folate', 240, 'mcg folic acid'],
  ['vitamin-b12', 6],
  ['chromium', 35],
  ['copper', 0.5, 'mg'],
  ['iodine', 150],
  ['iron', 6],
  ['manganese', 1],
  ['molybdenum', 25],
  ['selenium', 20],
]);

export const ZINC_MAGNESIUM = createSupplement('zinc-magnesium', 'Zinc + magnesium', 2, [
  ['zinc', 11],
  ['magnesium', 100],
]);

export const D3_DROPS = createSupplement('d3-drops', 'D3 drops', 1, [['vitamin-d', 1000, 'IU']]);
