import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LogEditor } from '@/components/logging/LogEditor';

export default function LogEditorRoute(): ReactNode {
  const { itemId = '', dayKey = '' } = useLocalSearchParams<{ itemId?: string; dayKey?: string }>();
  return <LogEditor key={itemId} itemId={itemId} dayKey={dayKey} />;
}
