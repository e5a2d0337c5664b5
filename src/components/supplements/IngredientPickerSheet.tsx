import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { KIND_OPTIONS } from '@/components/shared/KindTabs';
import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { Button, CheckboxRow, ModalSheet, SectionTitle } from '@/design-system';
import type { Nutrient } from '@/domain/nutrients';

interface IngredientPickerSheetProps {
  nutrients: readonly Nutrient[];
  /** Receives the nutrients in the order they were ticked, which is usually the label's order. */
  onDone(nutrients: Nutrient[]): void;
}

export function IngredientPickerSheet({
  nutrients,
  onDone,
}: IngredientPickerSheetProps): ReactNode {
  const [selected, setSelected] = useState<Nutrient[]>([]);
  const confirmSelection = (): void => onDone(selected);

  function setChecked(nutrient: Nutrient, checked: boolean): void {
    setSelected(checked ? [...selected, nutrient] : selected.filter((item) => item !== nutrient));
  }

  return (
    <ModalSheet
      title="Add ingredients"
      subtitle={selected.length > 0 ? `${selected.length} ticked` : 'Tick everything on the label'}
      onClose={confirmSelection}
      footer={<Button label="Done" onPress={confirmSelection} />}
    >
      {KIND_OPTIONS.map(({ value, label }) => {
        const kindNutrients = nutrients.filter(({ kind }) => kind === value);
        if (kindNutrients.length === 0) return null;
        return (
          <View key={value}>
            <SectionTitle>{label}</SectionTitle>
            {kindNutrients.map((nutrient) => (
              <CheckboxRow
                key={nutrient.id}
                title={nutrient.name}
                leading={<NutrientSymbol nutrient={nutrient} small />}
                checked={selected.includes(nutrient)}
                onChange={(checked) => setChecked(nutrient, checked)}
              />
            ))}
          </View>
        );
      })}
    </ModalSheet>
  );
}
