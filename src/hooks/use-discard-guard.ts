import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useCloseScreen } from './use-close-screen';

export interface DiscardGuard {
  /** Set while the user is being asked; calling it completes the blocked navigation. */
  confirmDiscard: (() => void) | null;
  cancelDiscard(): void;
  /** Leaves without asking, after a save or deletion. */
  closeScreen(): void;
}

/** While isDirty, asks before the Back button, the iOS gesture or Android's back leaves the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isLeavingAllowed = useRef(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume(): void } | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    const resume = (): void => {
      setBlockedNavigation(null);
      navigation.dispatch(data.action);
    };
    if (isLeavingAllowed.current) resume();
    else setBlockedNavigation({ resume });
  });

  return {
    confirmDiscard: blockedNavigation?.resume ?? null,
    cancelDiscard: () => setBlockedNavigation(null),
    closeScreen() {
      isLeavingAllowed.current = true;
      closeScreen();
    },
  };
}
