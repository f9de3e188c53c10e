import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlayStore';

/** In a browser `Modal` stacks, traps focus and closes on Escape. */
export function OverlayLayer({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
