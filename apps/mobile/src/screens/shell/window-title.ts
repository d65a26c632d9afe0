import { BUILT_IN_LISTS } from '@/components/lists/built-in-lists';

import { TABS } from './tabs';

const SCREEN_NAMES_BY_PATH = new Map([
  ...TABS.map(({ path, label }) => [path, label] as const),
  ...BUILT_IN_LISTS.map(({ id, name }) => [`/list/${id}`, name] as const),
  ['/import', 'Import tasks'],
  ['/list', 'List'],
  ['/plan', 'Plan my day'],
  ['/reminder-check', 'Reminder check'],
  ['/search', 'Search'],
  ['/signed-in', 'Sign in'],
  ['/task', 'Task'],
  ['/template', 'Template'],
  ['/templates', 'Templates'],
  ['/trash', 'Trash'],
]);

/** Never contains a user's text, because a browser stores and syncs the titles in its history. */
export function getWindowTitle(pathname: string): string {
  const [, firstSegment] = pathname.split('/');
  const name = SCREEN_NAMES_BY_PATH.get(pathname) ?? SCREEN_NAMES_BY_PATH.get(`/${firstSegment}`);
  return name ? `${name} · Fernday` : 'Fernday';
}
