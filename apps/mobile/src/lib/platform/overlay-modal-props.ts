import type { ModalProps } from 'react-native';

/** A transparent modal that covers the system bars, in any orientation. */
export const OVERLAY_MODAL_PROPS: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape'],
};
