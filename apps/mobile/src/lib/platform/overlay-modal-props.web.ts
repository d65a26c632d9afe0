// react-native-web clears `role` on a modal that another one covers, but leaves `aria-modal`, which
// is invalid without a role. It does not clear `accessibilityRole`.
export const OVERLAY_MODAL_PROPS = { transparent: true, accessibilityRole: 'dialog' };
