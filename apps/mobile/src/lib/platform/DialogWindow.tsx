import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { OVERLAY_MODAL_PROPS } from './overlay-modal-props';

export type DialogWindowProps = {
  label: string;
  /** Called for Android's Back button and for the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
};

/** Draws `children` above the app and any open sheet. */
export function DialogWindow({ label, ...props }: DialogWindowProps): ReactNode {
  return <Modal {...OVERLAY_MODAL_PROPS} aria-label={label} {...props} />;
}
