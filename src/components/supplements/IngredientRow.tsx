import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput } from 'react-native';

import { AmountOptions } from '@/components/fields/AmountOptions';
import { NutrientSelect } from '@/components/fields/NutrientSelect';
import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import {
  Caption,
  Column,
  ErrorMessage,
  IconButton,
  Row,
  spacing,
  TextField,
} from '@/design-system';
import { createEmptyDoseDraft, type DoseDraft } from '@/domain/amounts/dose-draft';
import { formatTypedAmount } from '@/domain/amounts/dose-format';
import { formatAmount } from '@/domain/amounts/number-format';
import { getNutrient, type Nutrient } from '@/domain/nutrients';
import type { IngredientDraft, ParsedIngredient } from '@/domain/supplements/supplement-draft';
import { useLocale } from '@/hooks/use-clock';

// In a narrower window the symbol would push the amount onto a second line.
const MIN_WIDTH_FOR_SYMBOL = 390;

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
  const locale = useLocale();
  const showsSymbol = useWindowDimensions().width >= MIN_WIDTH_FOR_SYMBOL;
  const { row, parsedDose } = ingredient;
  const nutrient = getNutrient(row.nutrientId);
  const error =
    ingredient.error ??
    (reportsEmptyAmount && parsedDose.status === 'empty' ? 'Enter an amount' : null);
  const changeDose = (dose: DoseDraft): void => onChange({ ...row, dose });

  function changeNutrient(nextNutrient: Nutrient): void {
    onChange({
      ...row,
      nutrientId: nextNutrient.id,
      dose: { ...createEmptyDoseDraft(nextNutrient), text: row.dose.text },
    });
  }

  return (
    <Column gap="sm" testID={`ingredient-row-${nutrient.id}`} style={styles.row}>
      <Row wrap gap="xs" style={styles.controls}>
        <Row gap="xs" style={styles.nutrient}>
          {showsSymbol && <NutrientSymbol nutrient={nutrient} small />}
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
            suffix={row.dose.unit.split(' ')[0]}
            isInvalid={error !== null || parsedDose.status === 'invalid'}
            onChangeText={(text) => changeDose({ ...row.dose, text })}
            onSubmitEditing={onSubmit}
            style={styles.input}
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
      {parsedDose.status === 'valid' && row.dose.unit !== nutrient.unit && (
        <Caption>{`${formatTypedAmount(parsedDose.dose, locale)} = ${formatAmount(parsedDose.dose.amount, nutrient.unit, locale)}`}</Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  controls: { justifyContent: 'flex-end' },
  nutrient: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  amount: { gap: 0, marginEnd: -spacing.md },
  input: { width: 136 },
});
