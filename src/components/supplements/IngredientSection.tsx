import { useEffect, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import {
  blockNextTap,
  ErrorMessage,
  Icon,
  LinkRow,
  ListCard,
  Section,
  SectionHint,
} from '@/design-system';
import { NUTRIENTS, type Nutrient } from '@/domain/nutrients';
import {
  appendRows,
  findAvailableDose,
  type IngredientDraft,
  type ParsedIngredient,
} from '@/domain/supplements/supplement-draft';
import { NO_INGREDIENTS_MESSAGE } from '@/domain/supplements/supplement-schema';

import { IngredientPickerSheet } from './IngredientPickerSheet';
import { IngredientRow } from './IngredientRow';

interface IngredientSectionProps {
  ingredients: readonly ParsedIngredient[];
  wasSubmitted: boolean;
  /** Filled with each row's amount input, by row key. */
  amountInputs: Map<number, TextInput | null>;
  onChange(rows: IngredientDraft[]): void;
}

export function IngredientSection({
  ingredients,
  wasSubmitted,
  amountInputs,
  onChange,
}: IngredientSectionProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [firstAddedRow, setFirstAddedRow] = useState<IngredientDraft>();
  const rows = ingredients.map(({ row }) => row);
  const availableNutrients = NUTRIENTS.filter((nutrient) => findAvailableDose(rows, nutrient));

  useEffect(() => {
    if (firstAddedRow) amountInputs.get(firstAddedRow.key)?.focus();
  }, [firstAddedRow, amountInputs]);

  function removeRow(removedRow: IngredientDraft): void {
    blockNextTap();
    onChange(rows.filter((row) => row !== removedRow));
  }

  function addNutrients(nutrients: Nutrient[]): void {
    setIsPickerOpen(false);
    const nextRows = appendRows(rows, nutrients);
    onChange(nextRows);
    setFirstAddedRow(nextRows[rows.length]);
  }

  function focusRow(index: number): void {
    const row = rows[index];
    if (row) amountInputs.get(row.key)?.focus();
  }

  return (
    <Section title="Amount per serving">
      <SectionHint>
        Enter the nutrient’s own amount: 65 mg iron, not 325 mg ferrous sulfate.
      </SectionHint>
      <ListCard>
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={ingredient.row.key}
            ingredient={ingredient}
            reportsEmptyAmount={wasSubmitted}
            isLast={index === rows.length - 1}
            inputRef={(input) => void amountInputs.set(ingredient.row.key, input)}
            onChange={(changedRow) =>
              onChange(rows.map((row) => (row.key === changedRow.key ? changedRow : row)))
            }
            onRemove={() => removeRow(ingredient.row)}
            onSubmit={() => focusRow(index + 1)}
          />
        ))}
        {availableNutrients.length > 0 && (
          <LinkRow
            title="Add ingredients"
            titleColor="action"
            leading={<Icon name="add" color="action" />}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      <ErrorMessage message={wasSubmitted && rows.length === 0 ? NO_INGREDIENTS_MESSAGE : null} />

      {isPickerOpen && (
        <IngredientPickerSheet nutrients={availableNutrients} onDone={addNutrients} />
      )}
    </Section>
  );
}
