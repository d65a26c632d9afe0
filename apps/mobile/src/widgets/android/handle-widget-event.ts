import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { runInBackground } from '@/lib/background/run-in-background';
import type { Services } from '@/lib/services/services';
import { completeTasks } from '@/lib/tasks/complete-tasks';

import { COMPLETE_ACTION } from './layout';
import { drawWidgets } from './update-widgets';

/** The periodic update also refills the reminders, because it runs even without a network. */
export async function handleWidgetEvent(
  services: Services,
  { widgetAction, clickAction, clickActionData }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;

  // A widget that was never drawn is invisible, so one without data must still draw something.
  await services.getDatabase().catch(() => drawWidgets());

  if (clickAction === COMPLETE_ACTION) {
    const taskId = String(clickActionData?.taskId);
    await runInBackground(services, (transaction) => completeTasks(transaction, [taskId]));
  } else {
    await runInBackground(services);
  }
}
