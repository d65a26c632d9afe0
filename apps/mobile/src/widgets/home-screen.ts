// The widgets and the icon shortcut on iOS.
import { createWidget } from 'expo-widgets';

import type { Services } from '@/lib/services/services';
import { useSettings } from '@/lib/settings/settings';

import { subscribeToAddShortcut } from './ios/add-shortcut';
import { ProgressWidget } from './ios/ProgressWidget';
import { getWidgetTimeline } from './ios/timeline';
import { TodayWidget } from './ios/TodayWidget';

/** Call this while the entry module loads. Returns `services` with the home screen's added. */
export function registerHomeScreen(services: Services): Services {
  // The names are those in app.config.ts.
  const widgets = [
    createWidget('TodayWidget', TodayWidget),
    createWidget('ProgressWidget', ProgressWidget),
  ];
  return {
    ...services,
    subscribeToAddShortcut,
    async updateWidgets(database) {
      const timeline = await getWidgetTimeline(database, useSettings.getState());
      widgets.forEach((widget) => widget.updateTimeline(timeline));
    },
  };
}
