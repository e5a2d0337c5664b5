import type { ReactNode } from 'react';

import { Button, Caption, ErrorMessage, Notice, SegmentedControl, Text } from '@/design-system';
import { detectUnitSlip, listLabelUnits } from '@/domain/amounts/dose';
import type { DoseDraft, ParsedDose } from '@/domain/amounts/dose-draft';
import { formatQualifiedUnit, formatTypedAmount } from '@/domain/amounts/dose-format';
import { formatAmount, formatEditableNumber } from '@/domain/amounts/number-format';
import type { Nutrient } from '@/domain/nutrients';
import { useLocale } from '@/hooks/use-clock';

export interface AmountControlProps {
  nutrient: Nutrient;
  draft: DoseDraft;
  parsed: ParsedDose;
  onChange(draft: DoseDraft): void;
}

function AmountFeedback({ nutrient, draft, parsed, onChange }: AmountControlProps): ReactNode {
  const locale = useLocale();
  if (parsed.status === 'empty') return null;
  if (parsed.status === 'invalid') return <ErrorMessage message={parsed.message} />;

  if (parsed.status === 'ambiguous') {
    const candidateTexts = parsed.candidates.map((value) => formatEditableNumber(value, locale));
    return (
      <Notice
        title={`Do you mean ${candidateTexts.join(' or ')}?`}
        message="That mark can mean decimals or thousands."
      >
        {candidateTexts.map((text) => (
          <Button
            key={text}
            compact
            label={`${text} ${draft.unit}`}
            onPress={() => onChange({ ...draft, text })}
          />
        ))}
      </Notice>
    );
  }

  const valueText = formatEditableNumber(parsed.dose.typedAmount, locale);
  const likelyUnit = detectUnitSlip(nutrient, parsed.dose);
  return (
    <>
      {draft.unit !== nutrient.unit && (
        <Text
          variant="label"
          color="action"
        >{`${formatTypedAmount(parsed.dose, locale)} = ${formatAmount(parsed.dose.amount, nutrient.unit, locale)}`}</Text>
      )}
      {valueText !== draft.text.trim().replace(/[.,]$/, '') && (
        <Caption>{`Read as ${valueText} ${draft.unit}`}</Caption>
      )}
      {likelyUnit && (
        <Notice
          title={`Does your label say ${likelyUnit}?`}
          message={`If it says ${draft.unit}, leave this as it is.`}
        >
          <Button
            compact
            label={`Yes, ${valueText} ${likelyUnit}`}
            onPress={() => onChange({ ...draft, text: valueText, unit: likelyUnit })}
          />
        </Notice>
      )}
    </>
  );
}

/** Everything under an amount input: feedback on the text, and the label unit and form. */
export function AmountOptions(props: AmountControlProps): ReactNode {
  const { nutrient, draft, onChange } = props;
  const unitOptions = listLabelUnits(nutrient).map((unit) => ({
    value: unit,
    label: formatQualifiedUnit(nutrient, unit),
  }));
  const formOptions = nutrient.forms?.map(({ form, label }) => ({ value: form, label }));
  return (
    <>
      <AmountFeedback {...props} />
      {unitOptions.length > 1 && (
        <SegmentedControl
          small
          accessibleName={`${nutrient.name} unit on the label`}
          options={unitOptions}
          value={draft.unit}
          onChange={(unit) => onChange({ ...draft, unit })}
        />
      )}
      {nutrient.unitHint !== undefined && draft.unit === nutrient.unit && (
        <Caption>{nutrient.unitHint}</Caption>
      )}
      {formOptions && (
        <SegmentedControl
          small
          accessibleName={`${nutrient.name} form`}
          options={formOptions}
          value={draft.form}
          onChange={(form) => onChange({ ...draft, form })}
        />
      )}
    </>
  );
}
