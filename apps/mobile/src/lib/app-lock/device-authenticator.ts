import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '@/lib/services/phone-services';

export const deviceAuthenticator: Authenticator = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    // The prompt falls back to the phone's passcode when biometrics fail or are locked out.
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'success' : 'failure';
  },
};
