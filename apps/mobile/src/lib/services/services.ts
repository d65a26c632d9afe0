import type { Clock } from '@fernday/core/dates';
import { createContext, use } from 'react';

import type { Backend } from '@/lib/api/backend';
import type { PushChannel } from '@/lib/api/push-channel';
import type { Database } from '@/lib/db/database';
import type { HardwareKeyboard } from '@/lib/platform/browser-keyboard';

import type { PhoneServices } from './phone-services';

/** What an entry point passes to `Root`. An absent service hides the controls that need it. */
export type Services = Partial<PhoneServices> & {
  clock: Clock;
  /** Resolves with the same database on every call. */
  getDatabase: () => Promise<Database>;
  /** Resolves with the same backend on every call. Absent in a build that has no server address. */
  getBackend?: () => Promise<Backend>;
  pushChannel?: PushChannel;
  keyboard?: HardwareKeyboard;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor.');
  return services;
}
