import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Column, ErrorMessage, Row, spacing, Text, TextField } from '@/design-system';
import type { DateDraft } from '@/domain/time/date-draft';
import { getDateFieldOrder } from '@/domain/time/date-format';
import { useLocale } from '@/hooks/use-clock';

const PARTS = {
  month: { label: 'Month', placeholder: 'MM', flex: 2 },
  day: { label: 'Day', placeholder: 'DD', flex: 2 },
  year: { label: 'Year', placeholder: 'YYYY', flex: 3 },
};

// People type "3/" out of habit.
const TRAILING_SEPARATOR = /[\s./-]$/;

interface DateFieldProps {
  draft: DateDraft;
  errorMessage: string | null | undefined;
  onChange(draft: DateDraft): void;
  onSubmit?(): void;
}

/** Month, day and year inputs in the locale's order. Filling one moves the focus to the next. */
export function DateField({ draft, errorMessage, onChange, onSubmit }: DateFieldProps): ReactNode {
  const partNames = getDateFieldOrder(useLocale());
  const inputs = useRef<(TextInput | null)[]>([]);

  function changePart(partName: keyof DateDraft, index: number, text: string): void {
    const digits = text.replace(TRAILING_SEPARATOR, '');
    onChange({ ...draft, [partName]: digits });
    const isComplete = text.length === PARTS[partName].placeholder.length;
    if (isComplete) inputs.current[index + 1]?.focus();
  }

  return (
    <Column gap="md">
      <Row>
        {partNames.map((partName, index) => {
          const { label, placeholder, flex } = PARTS[partName];
          return (
            <Column key={partName} gap="xs" style={{ flex }}>
              <Text
                aria-hidden
                variant="smallLabel"
                color="secondaryText"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {label}
              </Text>
              <TextField
                ref={(input) => void (inputs.current[index] = input)}
                accessibleName={label}
                variant="title"
                inputMode="numeric"
                textAlign="center"
                placeholder={placeholder}
                value={draft[partName]}
                isInvalid={Boolean(errorMessage)}
                onChangeText={(text) => changePart(partName, index, text)}
                onSubmitEditing={onSubmit}
              />
            </Column>
          );
        })}
      </Row>
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingStart: spacing.xs } });
