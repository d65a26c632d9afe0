import type { ReactNode } from 'react';

export function ReplacedEdits(_: { taskId: string }): ReactNode {
  return null;
}
