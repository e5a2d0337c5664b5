import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SupplementEditorScreen } from '@/components/supplements/SupplementEditorScreen';

export default function SupplementEditorRoute(): ReactNode {
  const { supplementId } = useLocalSearchParams<{ supplementId: string }>();
  return <SupplementEditorScreen key={supplementId} supplementId={supplementId} />;
}
