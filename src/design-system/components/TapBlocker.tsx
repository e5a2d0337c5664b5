import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const BLOCK_DURATION_MS = 300;

const useTapBlock = create(() => ({ isActive: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Call when another control is about to appear under the finger, where a double tap would press it. */
export function blockNextTap(): void {
  clearTimeout(timer);
  useTapBlock.setState({ isActive: true });
  timer = setTimeout(() => useTapBlock.setState({ isActive: false }), BLOCK_DURATION_MS);
}

/** Covers its parent during a block. A transient parent starts one when it opens and closes. */
export function TapBlocker({ isTransient = true }: { isTransient?: boolean }): ReactNode {
  const isActive = useTapBlock((state) => state.isActive);

  useLayoutEffect(() => {
    if (!isTransient) return;
    blockNextTap();
    return blockNextTap;
  }, [isTransient]);

  return (
    isActive && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  );
}
