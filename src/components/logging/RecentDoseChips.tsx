import type { ReactNode } from 'react';

import { Chip, Column, Row, Text } from '@/design-system';
import { areDoseDraftsEqual, createDoseDraft, type DoseDraft } from '@/domain/amounts/dose-draft';
import { formatTypedAmount } from '@/domain/amounts/dose-format';
import { useLocale } from '@/hooks/use-clock';
import { useRecentDoses } from '@/hooks/use-intake-queries';

interface RecentDoseChipsProps {
  nutrientId: string;
  draft: DoseDraft;
  onSelect(draft: DoseDraft): void;
}

export function RecentDoseChips({ nutrientId, draft, onSelect }: RecentDoseChipsProps): ReactNode {
  const locale = useLocale();
  const doses = useRecentDoses(nutrientId);
  if (doses.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="smallLabel" color="secondaryText">
        Recent
      </Text>
      <Row wrap>
        {doses.map((dose) => {
          const label = formatTypedAmount(dose, locale);
          const doseDraft = createDoseDraft(dose, locale);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={areDoseDraftsEqual(doseDraft, draft)}
              onPress={() => onSelect(doseDraft)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
