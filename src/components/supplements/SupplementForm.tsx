import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { EditorFooter } from '@/components/shared/EditorFooter';
import { StackScreen } from '@/components/shell/AppScreen';
import { Caption, Card, Column, ErrorMessage, ScrollContent, TextField } from '@/design-system';
import type { Supplement } from '@/domain/supplements/supplement';
import { createSupplementDraft, parseSupplementDraft } from '@/domain/supplements/supplement-draft';
import { useLocale } from '@/hooks/use-clock';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useSubmission } from '@/hooks/use-submission';

import { IngredientSection } from './IngredientSection';
import { ServingsField } from './ServingsField';
import { SupplementPreview } from './SupplementPreview';

export function SupplementForm({ supplement }: { supplement: Supplement | null }): ReactNode {
  const { supplements } = useServices();
  const locale = useLocale();
  const { errorMessage, submit } = useSubmission();
  const [initialDraft] = useState(() => createSupplementDraft(supplement, locale));
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [amountInputs] = useState(() => new Map<number, TextInput | null>());
  const scrollViewRef = useRef<ScrollView>(null);
  const guard = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  const { nameError, servings, ingredients, validIngredients, input } = parseSupplementDraft(
    draft,
    locale,
  );
  const visibleNameError = wasSubmitted || draft.name.trim() !== '' ? nameError : null;

  function revealFirstError(): void {
    setWasSubmitted(true);
    const invalidIngredient = ingredients.find((ingredient) => ingredient.input === null);
    if (nameError || !servings.isValid || !invalidIngredient)
      scrollViewRef.current?.scrollTo({ y: 0 });
    else amountInputs.get(invalidIngredient.row.key)?.focus();
  }

  function saveSupplement(): void {
    if (!input) return revealFirstError();
    submit(async () => {
      await (supplement
        ? supplements.updateSupplement(supplement.id, input)
        : supplements.createSupplement(input));
      guard.closeScreen();
    });
  }

  const deletion = supplement && {
    title: `Delete ${supplement.name}?`,
    message:
      'What you have already logged stays in your history. Its reminders will be switched off.',
    confirmLabel: 'Delete supplement',
    onConfirm: () =>
      submit(() => supplements.deleteSupplement(supplement.id).then(guard.closeScreen)),
  };

  return (
    <StackScreen
      title={supplement ? 'Edit supplement' : 'New supplement'}
      footer={
        <EditorFooter errorMessage={errorMessage} onSave={saveSupplement} deletion={deletion} />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        <Card>
          <Column gap="xs">
            <Caption aria-hidden>Name</Caption>
            <TextField
              accessibleName="Name"
              placeholder="As it appears on the bottle"
              value={draft.name}
              isInvalid={visibleNameError !== null}
              onChangeText={(name) => setDraft({ ...draft, name })}
            />
            <ErrorMessage message={visibleNameError} />
          </Column>
          <ServingsField
            text={draft.servingsText}
            servings={servings}
            onChange={(servingsText) => setDraft({ ...draft, servingsText })}
          />
        </Card>
        <IngredientSection
          ingredients={ingredients}
          wasSubmitted={wasSubmitted}
          amountInputs={amountInputs}
          onChange={(rows) => setDraft({ ...draft, rows })}
        />
        {servings.isValid && (
          <SupplementPreview ingredients={validIngredients} servingsPerLog={servings.value} />
        )}
        {supplement && <RemindMeCard targetId={supplement.id} />}
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </StackScreen>
  );
}
