import { useState, type ReactNode } from 'react';

import { NEW_RECORD_ID } from '@/components/shared/routes';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useSupplements } from '@/hooks/use-supplements';

import { SupplementForm } from './SupplementForm';

export function SupplementEditorScreen({ supplementId }: { supplementId: string }): ReactNode {
  // Held in state, so that the form stays mounted while it closes after a deletion.
  const [supplement] = useState(useSupplements().find(({ id }) => id === supplementId) ?? null);
  if (!supplement && supplementId !== NEW_RECORD_ID) return <NotFoundScreen />;
  return <SupplementForm supplement={supplement} />;
}
