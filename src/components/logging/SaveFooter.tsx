import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitBadge } from '@/components/shared/ProgressParts';
import { Button, Caption, Column, Divider, ErrorMessage, Row, Text } from '@/design-system';
import { formatAmount } from '@/domain/amounts/number-format';
import type { NutrientProgress } from '@/domain/intake/progress';
import { formatPercent, formatProgressRatio } from '@/domain/intake/progress-format';
import { useLocale } from '@/hooks/use-clock';

// The footer shares the space above the keyboard with the amount field.
const MAX_FONT_SCALE = 1.3;

interface SaveFooterProps {
  /** The day's progress as it will be after saving. */
  preview: NutrientProgress;
  errorMessage: string | null;
  canSave: boolean;
  onSave(): void;
}

export function SaveFooter({ preview, errorMessage, canSave, onSave }: SaveFooterProps): ReactNode {
  const locale = useLocale();
  const { limit, nutrient } = preview.target;
  // A total above the limit is still within it when part of it, such as beta-carotene, is exempt.
  const showsLimit = limit !== null && preview.total <= limit.amount;
  return (
    <>
      <Divider />
      <ErrorMessage message={errorMessage} />
      <Row gap="md">
        <Column fill gap="xxs" testID="resulting-total">
          <Text variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatProgressRatio(preview, locale)}
          </Text>
          <LimitBadge status={preview.limitStatus} />
          {preview.limitStatus === 'within' && (
            <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {showsLimit
                ? `Upper limit ${formatAmount(limit.amount, nutrient.unit, locale)}`
                : `${formatPercent(preview, locale)} of target`}
            </Caption>
          )}
        </Column>
        <View style={styles.button}>
          <Button label="Save" disabled={!canSave} onPress={onSave} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: '40%' } });
