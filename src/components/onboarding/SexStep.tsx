import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SEX_OPTIONS } from '@/components/profile/profile-options';
import { Button, Column, Icon, radius, spacing, Text, Touchable, useTheme } from '@/design-system';
import type { Sex } from '@/domain/targets/profile';

import { OnboardingStep, type StepPosition } from './OnboardingStep';

interface SexStepProps {
  position: StepPosition;
  sex: Sex | null;
  onChange(sex: Sex): void;
  onContinue(): void;
}

export function SexStep({ position, sex, onChange, onContinue }: SexStepProps): ReactNode {
  const { colors } = useTheme();
  return (
    <OnboardingStep
      position={position}
      title="What is your biological sex?"
      reason="The published amounts differ by sex, most of all for iron. You can change any target later."
      footer={<Button label="Continue" disabled={sex === null} onPress={onContinue} />}
    >
      <Column gap="md" role="radiogroup" aria-label="Biological sex">
        {SEX_OPTIONS.map(({ value, label }) => {
          const isSelected = value === sex;
          const optionColors = isSelected
            ? { backgroundColor: colors.actionTint, borderColor: colors.action }
            : { backgroundColor: colors.card, borderColor: colors.card };
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(value)}
              style={[styles.option, optionColors]}
            >
              <Text variant="subheading">{label}</Text>
              {isSelected ? <Icon name="selected" color="action" /> : <Icon name="unselected" />}
            </Touchable>
          );
        })}
      </Column>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xl,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
