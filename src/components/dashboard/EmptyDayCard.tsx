import type { ReactNode } from 'react';

import { openQuickLog, openSupplementEditor } from '@/components/shared/routes';
import { Button, Caption, Card, Column, Row, Text } from '@/design-system';
import { useSupplements } from '@/hooks/use-supplements';

export function EmptyDayCard(): ReactNode {
  const hasSupplements = useSupplements().length > 0;
  return (
    <Card testID="empty-day-card">
      <Column>
        <Text variant="subheading" headingLevel={2}>
          Nothing logged yet
        </Text>
        <Caption>
          {hasSupplements
            ? 'Tap Log on a supplement, or add a single nutrient.'
            : 'Save a bottle once, then log it with one tap.'}
        </Caption>
      </Column>
      <Row wrap>
        <Button label="Log a nutrient" compact grow onPress={openQuickLog} />
        <Button
          label="Create a supplement"
          variant="secondary"
          compact
          grow
          onPress={openSupplementEditor}
        />
      </Row>
    </Card>
  );
}
