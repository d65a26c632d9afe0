import { useEffect } from 'react';

import { useCategories } from '@/lib/categories/useCategories';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { splitLines } from '@/lib/forms/pasted-lines';
import { getDeviceLocale } from '@/lib/platform/locale';
import { getDefaultReminderTiming } from '@/lib/reminders/reminder-draft';
import { useSettings } from '@/lib/settings/settings';
import { useTags } from '@/lib/tags/useTags';
import { useCurrentTime } from '@/lib/time/current-time';

import { addTasks, formatAddedMessage } from './add-tasks';
import { loadAnalyzer, useAnalyzer } from './analyzer';
import type { Draft } from './draft';
import { restoreDraft, takeDraft, useDraftStore } from './draft-store';
import { prepareTasks } from './prepare-tasks';
import type { QuickAddDefaults } from './quick-add-request';
import { type DraftContext, resolveDraft, type ResolvedDraft } from './resolve-draft';

type QuickAdd = {
  draft: Draft;
  error: string | undefined;
  lines: string[];
  /** With several lines, this holds only the values that they all share. */
  resolved: ResolvedDraft;
  submitDraft: () => Promise<void>;
};

export function useQuickAdd(defaults: QuickAddDefaults): QuickAdd {
  const { clock } = useDatabase();
  const { runCommand } = useCommandRunner();
  const { draft, error } = useDraftStore();
  const { analyzeLine, isLoaded } = useAnalyzer();
  const { date: today, timeZone } = useCurrentTime();
  const settings = useSettings();
  const categories = useCategories();
  const tags = useTags();

  useEffect(() => void loadAnalyzer(), []);

  const context: DraftContext = {
    analyzeLine,
    options: {
      now: new Date(clock.getNow()),
      timeZone,
      locale: getDeviceLocale(),
      weekStart: settings.weekStart,
    },
    today,
    defaults,
    categories,
    tags,
    defaultReminder: getDefaultReminderTiming(settings),
  };

  async function submitDraft(): Promise<void> {
    // The field empties before any await, so the next title can be typed at once.
    const submitted = takeDraft();
    if (!isLoaded && submitted.text.trim() !== '') await loadAnalyzer();

    const preparation = prepareTasks(submitted, {
      ...context,
      analyzeLine: useAnalyzer.getState().analyzeLine,
    });
    if ('error' in preparation) return restoreDraft(submitted, preparation.error);

    const result = await runCommand(
      (transaction) => addTasks(transaction, preparation.tasks, settings),
      formatAddedMessage(preparation.tasks, categories, today),
    );
    if (!result) restoreDraft(submitted);
  }

  const lines = splitLines(draft.text);
  const resolved = resolveDraft(lines.length > 1 ? { ...draft, text: '' } : draft, context);
  return { draft, error, lines, resolved, submitDraft };
}
