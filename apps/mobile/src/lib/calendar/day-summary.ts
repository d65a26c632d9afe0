import type { CalendarDate } from '@fernday/core/dates';
import type { Category } from '@fernday/core/records';
import { sortBy, sumBy, uniqBy } from 'es-toolkit';

/** In descending order of prominence. */
const ITEM_STATUSES = ['open', 'projected', 'done'] as const;

export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** One category of a day, with the most prominent status among its items. */
export type CategoryMarker = { category: Category | undefined; status: ItemStatus };

/** The number of items that share a date, a category and a status. */
export type ItemGroup = CategoryMarker & { dueDate: CalendarDate; itemCount: number };

export type DaySummary = { itemCount: number; doneCount: number; markers: CategoryMarker[] };

export function summarizeDay(groups: readonly ItemGroup[]): DaySummary {
  const sortedGroups = sortBy(groups, [
    (group) => ITEM_STATUSES.indexOf(group.status),
    (group) => group.category?.sortOrder ?? Infinity,
  ]);
  const markers = sortedGroups.map(({ category, status }) => ({ category, status }));
  return {
    itemCount: sumBy(groups, (group) => group.itemCount),
    doneCount: sumBy(groups, (group) => (group.status === 'done' ? group.itemCount : 0)),
    markers: uniqBy(markers, (marker) => marker.category?.id),
  };
}
