import type { ReactNode } from 'react';

import { DateField } from '@/components/fields/DateField';
import { Column, Text } from '@/design-system';
import { calculateAgeYears, formatAge } from '@/domain/targets/age';
import { parseBirthDate } from '@/domain/targets/profile';
import { isDateDraftComplete, type DateDraft } from '@/domain/time/date-draft';
import { formatDay } from '@/domain/time/date-format';
import { getValidationMessage } from '@/domain/validation';
import { useLocale, useToday } from '@/hooks/use-clock';

interface BirthDateFieldProps {
  draft: DateDraft;
  /** Otherwise an error waits until all three parts are typed. */
  reportsIncompleteDate: boolean;
  onChange(draft: DateDraft): void;
  onSubmit?(): void;
}

export function BirthDateField({
  reportsIncompleteDate,
  ...fieldProps
}: BirthDateFieldProps): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const birthDate = parseBirthDate(fieldProps.draft, today);
  const showsError = reportsIncompleteDate || isDateDraftComplete(fieldProps.draft);
  return (
    <Column gap="md">
      <DateField
        {...fieldProps}
        errorMessage={showsError ? getValidationMessage(birthDate) : null}
      />
      {birthDate.isValid && (
        <Text variant="label" color="action">
          {`${formatDay(birthDate.value, 'full', locale)} · ${formatAge(calculateAgeYears(birthDate.value, today))} old`}
        </Text>
      )}
    </Column>
  );
}
