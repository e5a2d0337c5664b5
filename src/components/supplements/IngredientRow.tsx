import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput } from 'react-native';

import { AmountOptions } from '@/components/fields/AmountOptions';
import { NutrientSelect } from '@/components/fields/NutrientSelect';
import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { Column, ErrorMessage, IconButton, Row, spacing, TextField } from '@/design-system';
import { changeDraftNutrient, type DoseDraft } from '@/domain/amounts/dose-draft';
import { getBaseUnit } from '@/domain/amounts/dose-format';
import { getInlineName, getNutrient, type Nutrient } from '@/domain/nutrients';
import type { IngredientDraft, ParsedIngredient } from '@/domain/supplements/supplement-draft';

// In a narrower window the symbol would push the amount onto a second line.
const MIN_WIDTH_FOR_SYMBOL = 390;
const NAME_WIDTH = 120;
const INPUT_WIDTH = 136;

interface IngredientRowProps {
  ingredient: ParsedIngredient;
  reportsEmptyAmount: boolean;
  isLast: boolean;
  inputRef: Ref<TextInput>;
  onChange(row: IngredientDraft): void;
  onRemove(): void;
  onSubmit(): void;
}

export function IngredientRow({
  ingredient,
  reportsEmptyAmount,
  isLast,
  inputRef,
  onChange,
  onRemove,
  onSubmit,
}: IngredientRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { row, parsedDose } = ingredient;
  const nutrient = getNutrient(row.nutrientId);
  const isAmountMissing = reportsEmptyAmount && parsedDose.status === 'empty';
  const error =
    ingredient.error ?? (isAmountMissing ? `Enter an amount of ${getInlineName(nutrient)}` : null);
  const changeDose = (dose: DoseDraft): void => onChange({ ...row, dose });

  function changeNutrient(nextNutrient: Nutrient): void {
    onChange({
      ...row,
      nutrientId: nextNutrient.id,
      dose: changeDraftNutrient(row.dose, nextNutrient),
    });
  }

  return (
    <Column gap="sm" testID={`ingredient-row-${nutrient.id}`} style={styles.row}>
      <Row wrap gap="xs" style={styles.controls}>
        <Row gap="xs" style={[styles.nutrient, { flexBasis: NAME_WIDTH * fontScale }]}>
          {width >= MIN_WIDTH_FOR_SYMBOL && <NutrientSymbol nutrient={nutrient} small />}
          <Column fill>
            <NutrientSelect
              inline
              accessibleName={`Ingredient: ${nutrient.name}`}
              nutrient={nutrient}
              onChange={changeNutrient}
            />
          </Column>
        </Row>
        <Row style={styles.amount}>
          <TextField
            ref={inputRef}
            accessibleName={`${nutrient.name} amount`}
            accessibilityHint={`In ${row.dose.unit}`}
            inputMode="decimal"
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            value={row.dose.text}
            suffix={getBaseUnit(row.dose.unit)}
            isInvalid={error !== null || parsedDose.status === 'invalid'}
            onChangeText={(text) => changeDose({ ...row.dose, text })}
            onSubmitEditing={onSubmit}
            style={{ width: INPUT_WIDTH * Math.min(fontScale, 1.4) }}
          />
          <IconButton icon="close" accessibleName={`Remove ${nutrient.name}`} onPress={onRemove} />
        </Row>
      </Row>
      <ErrorMessage message={error} />
      <AmountOptions
        nutrient={nutrient}
        draft={row.dose}
        parsed={parsedDose}
        onChange={changeDose}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  controls: { justifyContent: 'flex-end' },
  nutrient: { flexGrow: 1, flexShrink: 1 },
  amount: { gap: 0, marginEnd: -spacing.md },
});
