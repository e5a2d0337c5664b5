import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Caption,
  Column,
  HeaderBar,
  IconButton,
  ProgressBar,
  Screen,
  ScrollContent,
  spacing,
  Text,
} from '@/design-system';

export interface StepPosition {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  onBack(): void;
}

interface OnboardingStepProps {
  position: StepPosition;
  title: string;
  reason: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  position,
  title,
  reason,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const { stepNumber, stepCount, onBack } = position;
  const header = (
    <HeaderBar>
      <IconButton icon="back" accessibleName="Back" variant="raised" onPress={onBack} />
      <Column fill>
        <ProgressBar fraction={stepNumber / stepCount} color="action" />
      </Column>
      <Caption>{`${stepNumber} of ${stepCount}`}</Caption>
    </HeaderBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Column gap="sm" style={styles.introduction}>
          <Text variant="title" headingLevel={1}>
            {title}
          </Text>
          <Text color="secondaryText">{reason}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
