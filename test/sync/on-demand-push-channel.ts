import type { PushChannel } from '@/lib/api/push-channel';

/** A push channel that delivers a message when `emitMessage` is called, once it is registered. */
export function createOnDemandPushChannel(): PushChannel & { emitMessage(): void } {
  const handlers = new Set<() => void>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage() {
      if (isRegistered) handlers.forEach((handler) => handler());
    },
  };
}
