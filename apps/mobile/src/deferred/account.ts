import type { Backend } from '@/lib/api/backend';

export function createHttpBackend(serverUrl: string): Backend {
  return { serverUrl };
}
