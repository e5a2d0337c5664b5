import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RestoreButton } from '@/components/data/RestoreButton';
import { BrandMark } from '@/components/shared/BrandMark';
import {
  Button,
  Column,
  contentPadding,
  Screen,
  ScrollContent,
  spacing,
  Text,
} from '@/design-system';

const SHORT_WINDOW_HEIGHT = 640;

export function WelcomeStep({ onContinue }: { onContinue(): void }): ReactNode {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const footer = (
    <>
      <Button label="Get started" onPress={onContinue} />
      <RestoreButton variant="plain" />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent isTextOnly>
        <View style={styles.mark}>
          <BrandMark diameter={isShort ? 188 : 228} showsName />
        </View>
        <Column gap="md" style={styles.text}>
          <Text variant="title" headingLevel={1}>
            {'Enough of each.\nNot too much.'}
          </Text>
          <Text color="secondaryText">
            Daily targets for 27 vitamins and minerals, set for your age and sex. No account, and
            everything stays on your phone.
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
  text: { paddingHorizontal: spacing.sm, marginBottom: spacing.xl - contentPadding.paddingBottom },
});
