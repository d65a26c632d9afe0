import { getWindowTitle } from './window-title';

test.each([
  ['/', 'Today · Fernday'],
  ['/calendar', 'Calendar · Fernday'],
  ['/list/inbox', 'Inbox · Fernday'],
  ['/list/5d0c3c0e', 'List · Fernday'],
  ['/task/5d0c3c0e', 'Task · Fernday'],
  ['/templates', 'Templates · Fernday'],
  ['/unknown', 'Fernday'],
])('the title of %s is "%s"', (pathname, expected) => {
  expect(getWindowTitle(pathname)).toBe(expected);
});
