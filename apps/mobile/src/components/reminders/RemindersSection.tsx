import type { ReactNode } from 'react';

export function RemindersSection(_: {
  taskId: string;
  dueDate: string | null;
  dueTime: string | null;
}): ReactNode {
  return null;
}
