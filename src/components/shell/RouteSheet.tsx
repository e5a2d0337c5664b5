import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ModalSheet, SheetPanel, type SheetProps } from '@/design-system';
import { useCloseScreen } from '@/hooks/use-close-screen';

/** The content of a transparentModal route. */
export function RouteSheet(props: Omit<SheetProps, 'onClose'>): ReactNode {
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web') return <SheetPanel {...props} onClose={closeScreen} />;
  // The web navigator presents no real modal, so Modal supplies the focus trap and the Escape key.
  return isFocused && <ModalSheet {...props} onClose={closeScreen} />;
}
