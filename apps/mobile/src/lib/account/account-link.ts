import type { Account } from '@fernday/core/contract';

import { defineDeviceValue } from '@/lib/db/device-state';

/** The account that the local records belong to. It outlives a sign-out that keeps them. */
export type AccountLink = {
  serverUrl: string;
  account: Account;
  /** New for each sign-in, so two phones restored from one backup never share it. */
  deviceId: string;
  /** `expired`: the session ended without the user asking, and they have not dismissed the notice. */
  status: 'signedIn' | 'signedOut' | 'expired';
};

export const accountLink = defineDeviceValue<AccountLink | null>('accountLink', null);
