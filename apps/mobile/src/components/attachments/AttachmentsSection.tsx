import type { ReactNode } from 'react';

export function AttachmentsSection(_: { taskId: string }): ReactNode {
  return null;
}
