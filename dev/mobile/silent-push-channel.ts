import type { PushChannel } from '@/lib/api/push-channel';

/** A push channel that never emits. The app still hears of changes through its long poll. */
export const silentPushChannel: PushChannel = {
  register: async () => undefined,
  subscribe: () => () => undefined,
};
