import { getWallClock } from '@fernday/core/dates';
import { requestWidgetUpdate } from 'react-native-android-widget';

import type { Database } from '@/lib/db/database';
import { useSettings } from '@/lib/settings/settings';

import { getWidgetSnapshot, type WidgetSnapshot } from '../snapshot';
import { renderWidget, WIDGET_NAMES } from './render-widget';

/** `requestWidgetUpdate` does not wait for its callback, so the snapshot is loaded beforehand. */
export async function drawWidgets(snapshot?: WidgetSnapshot): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (size) => renderWidget(widgetName, size, snapshot),
    });
  }
}

export async function updateWidgets(database: Database): Promise<void> {
  const now = getWallClock(database.clock);
  await drawWidgets(
    await database.read((orm) => getWidgetSnapshot(orm, now, useSettings.getState())),
  );
}
