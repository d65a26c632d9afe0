import { usePreventScreenCapture } from 'expo-screen-capture';
import type { ReactNode } from 'react';
import { BackHandler, Modal } from 'react-native';

import type { PrivacyOverlayProps } from './PrivacyOverlay';

export function PrivacyOverlay({ isVisible, children }: PrivacyOverlayProps): ReactNode {
  // Android takes its Recents image before the app can draw a cover. FLAG_SECURE blanks that image.
  usePreventScreenCapture();
  // Each Modal is a window above the earlier ones, so this covers an open sheet.
  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
