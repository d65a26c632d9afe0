import { PRIORITIES } from '@fernday/core/constants';
import { compact } from 'es-toolkit';

import { toIconName } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { useCategories } from '@/lib/categories/useCategories';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import type { Transaction } from '@/lib/db/transaction';
import { formatCount } from '@/lib/format/quantities';
import { addTasksTag, type SharedTaskFields, setTasksFields } from '@/lib/lists/commands';
import { useTags } from '@/lib/tags/useTags';

import { PRIORITY_DISPLAY } from '../priority-display';
import { openMenu } from '../task-sheets';

/** Returns the menu that sets a category, a priority or a tag. `onSaved` follows a stored change. */
export function useOrganizeMenu(taskIds: readonly string[], onSaved: () => void): MenuItem[] {
  const { runCommand } = useCommandRunner();
  const categories = useCategories();
  const tags = useTags();
  const countText = formatCount(taskIds.length, 'task');

  async function saveChange(
    command: (transaction: Transaction) => Promise<void>,
    message: string,
  ): Promise<void> {
    if (await runCommand(command, message)) onSaved();
  }

  function saveFields(fields: SharedTaskFields, message: string): void {
    void saveChange((transaction) => setTasksFields(transaction, taskIds, fields), message);
  }

  function openCategoryMenu(): void {
    openMenu('Move to a category', [
      ...categories.map(({ id, name, icon, color }) => ({
        label: name,
        icon: toIconName(icon),
        labelColor: color,
        onPress: () => saveFields({ categoryId: id }, `${countText} moved to ${name}`),
      })),
      {
        label: 'No category',
        icon: 'file-tray-outline',
        onPress: () => saveFields({ categoryId: null }, `Category removed from ${countText}`),
      },
    ]);
  }

  function openPriorityMenu(): void {
    const items = PRIORITIES.map((priority) => ({
      label: PRIORITY_DISPLAY[priority].label,
      icon: PRIORITY_DISPLAY[priority].icon,
      iconColor: PRIORITY_DISPLAY[priority].color,
      onPress: () => saveFields({ priority }, `Priority changed for ${countText}`),
    }));
    openMenu('Set the priority', items.reverse());
  }

  function openTagMenu(): void {
    const items = tags.map(({ id, name, color }): MenuItem => ({
      label: name,
      icon: 'pricetag',
      labelColor: color,
      onPress: () =>
        void saveChange(
          (transaction) => addTasksTag(transaction, taskIds, id),
          `${countText} tagged ${name}`,
        ),
    }));
    openMenu('Add a tag', items);
  }

  return compact<MenuItem | false>([
    { label: 'Move to a category…', icon: 'folder-outline', onPress: openCategoryMenu },
    { label: 'Set the priority…', icon: 'flag-outline', onPress: openPriorityMenu },
    tags.length > 0 && { label: 'Add a tag…', icon: 'pricetag-outline', onPress: openTagMenu },
  ]);
}
