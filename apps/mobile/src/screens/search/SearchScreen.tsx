import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTaskItems } from '@/components/tasks/list-items';
import { BulkActionBar } from '@/components/tasks/selection/BulkActionBar';
import { SelectableTaskCard } from '@/components/tasks/selection/SelectableTaskCard';
import { SelectButton } from '@/components/tasks/selection/SelectButton';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TaskList, type TaskListRef } from '@/components/tasks/TaskList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { getSearchPage, getSearchSections } from '@/lib/search/queries';
import { parseSearchTerms } from '@/lib/search/terms';
import { useTaskPages } from '@/lib/tasks/useTaskEntries';

import { MatchingLists } from './MatchingLists';
import { SearchField } from './SearchField';
import { useSearchText } from './useSearchText';

const SECTION_TITLES: Record<string, string> = { open: 'To do', done: 'Done' };

const PROMPT_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'Find any task',
  message:
    'Type a word from its title, notes, sub-tasks or attachments. Completed tasks are included.',
};

const NO_RESULTS_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No tasks found',
  message: 'Check the spelling or try fewer words. Deleted tasks are in Trash, under Lists.',
};

export function SearchScreen(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const listRef = useRef<TaskListRef>(null);
  const selection = useTaskSelection();
  const [text, setText] = useSearchText();
  const terms = parseSearchTerms(text);
  const query = useTaskPages(['search', terms], (orm, cursor) => getSearchPage(orm, terms, cursor));
  const items = useMemo(
    () => createTaskItems(query.data ?? [], ({ sectionKey }) => SECTION_TITLES[sectionKey]),
    [query.data],
  );

  // While a search runs, the previous results stay on screen, and so does their empty state.
  const [emptyState, setEmptyState] = useState(PROMPT_STATE);
  const nextEmptyState = terms.length === 0 ? PROMPT_STATE : NO_RESULTS_STATE;
  if (!query.isPlaceholderData && emptyState !== nextEmptyState) setEmptyState(nextEmptyState);

  function changeText(nextText: string): void {
    setText(nextText);
    // Otherwise an action could change tasks that the new results do not show.
    selection.endSelection();
    listRef.current?.scrollToTop();
  }

  return (
    <Screen>
      <NavigationBar title="Search">
        {items.length > 0 && <SelectButton selection={selection} />}
      </NavigationBar>
      <SearchField value={text} onChange={changeText} />
      <TaskList
        ref={listRef}
        query={query}
        items={items}
        renderTask={({ task }) => <SelectableTaskCard task={task} selection={selection} />}
        header={<MatchingLists terms={terms} />}
        emptyState={emptyState}
      />
      {selection.isActive && (
        <BulkActionBar
          selection={selection}
          sections={getSearchSections(terms)}
          bottomInset={bottomInset}
        />
      )}
    </Screen>
  );
}
