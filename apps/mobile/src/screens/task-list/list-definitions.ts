import { addDays, type CalendarDate } from '@fernday/core/dates';
import { memoize } from 'es-toolkit';

import { BUILT_IN_LISTS, type BuiltInList } from '@/components/lists/built-in-lists';
import type { LabelTarget } from '@/components/lists/label-target';
import { type IconName, toIconName } from '@/components/ui/Icon';
import { formatRelativeDate } from '@/lib/format/dates';
import type { Labels } from '@/lib/labels/useLabels';
import {
  COMPLETED_SECTION,
  getCategorySection,
  getLabelDoneSection,
  getTagSection,
  getUpcomingSection,
  IMPORTANT_SECTION,
  INBOX_SECTION,
  SCHEDULED_SECTION,
} from '@/lib/lists/sections';
import type { QuickAddDefaults } from '@/lib/quick-add/quick-add-request';
import type { TaskEntry } from '@/lib/tasks/task-pages';
import type { TaskSection } from '@/lib/tasks/task-summaries';

type ListContent = {
  sections: TaskSection[];
  /** The section that the user can reorder. It is the first of `sections`, and has no heading. */
  manualSection?: TaskSection;
  /** The sections that Select all covers. Defaults to `sections`. */
  selectableSections?: TaskSection[];
  getHeading?: (entry: TaskEntry) => string | undefined;
  /** The date that the headings show. A card omits a due date that equals it. */
  headingDateField?: 'dueDate' | 'completedOn';
  /** Absent when tasks cannot be added to the list. */
  quickAddDefaults?: QuickAddDefaults;
  emptyState: { title: string; message: string };
};

export type ListDefinition = ListContent & {
  id: string;
  name: string;
  icon: IconName;
  labelTarget?: LabelTarget;
};

function getBuiltInContent(id: BuiltInList['id'], today: CalendarDate): ListContent {
  // Memoized, because each new page computes the heading of every loaded entry.
  const formatDay = memoize((date: CalendarDate | null) =>
    date === null ? 'Date unknown' : formatRelativeDate(date, today),
  );

  switch (id) {
    case 'inbox':
      return {
        sections: [INBOX_SECTION, SCHEDULED_SECTION],
        manualSection: INBOX_SECTION,
        getHeading: ({ sectionKey }) =>
          sectionKey === SCHEDULED_SECTION.key ? 'Scheduled' : undefined,
        quickAddDefaults: {},
        emptyState: {
          title: 'Your Inbox is clear',
          message: 'Add a task without a date and it waits here until you plan it.',
        },
      };
    case 'upcoming':
      return {
        sections: [getUpcomingSection(today)],
        getHeading: ({ task }) => formatDay(task.dueDate),
        headingDateField: 'dueDate',
        quickAddDefaults: { dueDate: addDays(today, 1) },
        emptyState: {
          title: 'Nothing coming up',
          message: 'Tasks due after today show up here, day by day.',
        },
      };
    case 'important':
      return {
        sections: [IMPORTANT_SECTION],
        getHeading: ({ task }) => (task.urgent ? 'Urgent' : 'High priority'),
        quickAddDefaults: { priority: 'high' },
        emptyState: {
          title: 'Nothing pressing',
          message: 'Mark a task as urgent or high priority to see it here.',
        },
      };
    case 'completed':
      return {
        sections: [COMPLETED_SECTION],
        getHeading: ({ task }) => formatDay(task.completedOn),
        headingDateField: 'completedOn',
        emptyState: {
          title: 'Nothing completed yet',
          message: 'Tick a task and it is kept here, under the day you did it.',
        },
      };
  }
}

function getLabelList(labelTarget: LabelTarget, today: CalendarDate): ListDefinition {
  const { entity, label } = labelTarget;
  const { id, name, icon = 'pricetag-outline' } = label;
  const section = entity === 'category' ? getCategorySection(id) : getTagSection(id);
  return {
    id,
    name,
    icon: toIconName(icon),
    labelTarget,
    sections: [section, getLabelDoneSection(entity, id, today)],
    manualSection: section,
    selectableSections: [section],
    getHeading: ({ sectionKey }) => (sectionKey === section.key ? undefined : 'Done today'),
    quickAddDefaults: entity === 'category' ? { categoryId: id } : { tagIds: [id] },
    emptyState: {
      title: 'No open tasks',
      message: `A task that you add here gets this ${entity}.`,
    },
  };
}

/** A built-in list is found without `labels`, so it opens before they have loaded. */
export function findListDefinition(
  listId: string,
  today: CalendarDate,
  labels: Labels | undefined,
): ListDefinition | null {
  const builtInList = BUILT_IN_LISTS.find(({ id }) => id === listId);
  if (builtInList) return { ...builtInList, ...getBuiltInContent(builtInList.id, today) };

  const category = labels?.categories.find(({ id }) => id === listId);
  if (category) return getLabelList({ entity: 'category', label: category }, today);

  const tag = labels?.tags.find(({ id }) => id === listId);
  return tag ? getLabelList({ entity: 'tag', label: tag }, today) : null;
}
