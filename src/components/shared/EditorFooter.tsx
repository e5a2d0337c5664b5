import { useState, type ReactNode } from 'react';

import { Button, Dialog, ErrorMessage, Row } from '@/design-system';

interface EditorFooterProps {
  errorMessage: string | null;
  onSave(): void;
  /** Adds a Delete button that asks first. */
  deletion: { title: string; message: string; confirmLabel: string; onConfirm(): void } | null;
}

export function EditorFooter({ errorMessage, onSave, deletion }: EditorFooterProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Row wrap gap="md">
        {deletion && (
          <Button label="Delete" variant="danger" onPress={() => setIsConfirming(true)} />
        )}
        <Button label="Save" grow onPress={onSave} />
      </Row>
      {deletion && isConfirming && (
        <Dialog
          {...deletion}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            deletion.onConfirm();
          }}
        />
      )}
    </>
  );
}
