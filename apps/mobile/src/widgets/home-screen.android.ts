// The widgets on Android. The launcher shortcut is a static deep link, and needs no code.
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { Services } from '@/lib/services/services';

import { handleWidgetEvent } from './android/handle-widget-event';
import { updateWidgets } from './android/update-widgets';

export function registerHomeScreen(baseServices: Services): Services {
  const services = { ...baseServices, updateWidgets };
  registerWidgetTaskHandler((event) => handleWidgetEvent(services, event));
  return services;
}
