import type { ReactNode } from 'react';

import { Caption, Card, Section, Text } from '@/design-system';
import { getInlineName, type Nutrient } from '@/domain/nutrients';

export function AboutSection({ nutrient }: { nutrient: Nutrient }): ReactNode {
  return (
    <Section title={`About ${getInlineName(nutrient)}`}>
      <Card>
        <Text>{nutrient.description}</Text>
        <Caption>
          {nutrient.unitQualifier && `Amounts are in ${nutrient.unit} ${nutrient.unitQualifier}. `}
          Source: National Academies, Dietary Reference Intakes (2019), as listed by the NIH.
        </Caption>
      </Card>
    </Section>
  );
}
