import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetProps } from './SheetPanel';

/** A sheet that a screen opens from its own state. It is open while mounted. */
export function ModalSheet(props: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => props.onClose()}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
