import type { CalendarItem } from '@/lib/calendar/calendar-items';
import { showToast } from '@/lib/feedback/toast';
import { openTask } from '@/lib/navigation/open-task';

/** A projection opens another day's task, so a toast says which one the edits apply to. */
export function openItem({ kind, taskId }: CalendarItem): void {
  openTask(taskId);
  if (kind === 'projection') {
    showToast({ message: 'This is the one due first. Later repeats follow from it.' });
  }
}
