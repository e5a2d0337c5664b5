import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Caption,
  Column,
  ErrorMessage,
  IconButton,
  Row,
  Text,
  TextField,
  type IconName,
} from '@/design-system';
import { formatEditableNumber } from '@/domain/amounts/number-format';
import { stepServings } from '@/domain/supplements/supplement-draft';
import { getValidationMessage, type Validated } from '@/domain/validation';
import { useLocale } from '@/hooks/use-clock';

interface ServingsFieldProps {
  text: string;
  servings: Validated<number>;
  onChange(text: string): void;
}

export function ServingsField({ text, servings, onChange }: ServingsFieldProps): ReactNode {
  const locale = useLocale();

  function renderStepButton(step: number, icon: IconName, accessibleName: string): ReactNode {
    const nextServings = stepServings(servings, step);
    return (
      <IconButton
        icon={icon}
        accessibleName={accessibleName}
        variant="secondary"
        disabled={nextServings === null}
        onPress={() => nextServings && onChange(formatEditableNumber(nextServings, locale))}
      />
    );
  }

  return (
    <>
      <Row wrap spaceBetween>
        <Column style={styles.label}>
          <Text variant="label">Servings per log</Text>
          <Caption>How many you take</Caption>
        </Column>
        <Row gap="xs">
          {renderStepButton(-1, 'decrease', 'One serving less')}
          <TextField
            accessibleName="Servings per log"
            inputMode="decimal"
            textAlign="center"
            value={text}
            isInvalid={!servings.isValid}
            onChangeText={onChange}
            style={styles.input}
          />
          {renderStepButton(1, 'add', 'One serving more')}
        </Row>
      </Row>
      <ErrorMessage message={getValidationMessage(servings)} />
    </>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, input: { width: 68 } });
