import { addDays, type CalendarDate } from '@fernday/core/dates';
import type { TemplateItem } from '@fernday/core/records';

/** Returns the first start date that puts neither the task nor any of `items` before `today`. */
export function getEarliestStartDate(
  items: readonly Pick<TemplateItem, 'dayOffset'>[],
  today: CalendarDate,
): CalendarDate {
  return addDays(today, Math.max(0, ...items.map(({ dayOffset }) => -dayOffset)));
}
