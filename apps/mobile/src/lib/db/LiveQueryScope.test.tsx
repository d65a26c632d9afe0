import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { openTestDatabase } from '@test/device/test-database';
import '@test/phone/render-app';

import { DatabaseProvider } from './DatabaseProvider';
import { LiveQueryScope } from './LiveQueryScope';
import { tasks } from './schema';
import { useLiveQuery } from './useLiveQuery';

async function renderPausedScope() {
  const database = await openTestDatabase();
  const query = jest.fn((orm) => orm.$count(tasks));
  const TaskCount = jest.fn(function TaskCount() {
    return <Text>{useLiveQuery({ queryKey: ['count'], tables: ['task'], query }).data} tasks</Text>;
  });
  const content = <TaskCount />;
  const createTree = (isActive) => (
    <DatabaseProvider database={database}>
      <LiveQueryScope isActive={isActive}>{content}</LiveQueryScope>
    </DatabaseProvider>
  );
  render(createTree(true));
  await screen.findByText('0 tasks');
  jest.clearAllMocks();
  screen.rerender(createTree(false));
  const resumeScope = () => act(async () => screen.rerender(createTree(true)));
  return { database, query, TaskCount, resumeScope };
}

test('pausing does not render the content again', async () => {
  const { TaskCount } = await renderPausedScope();
  expect(TaskCount).not.toHaveBeenCalled();
});

test('writes during a pause cause one read, on resume', async () => {
  const { database, query, resumeScope } = await renderPausedScope();
  await database.addTask({ title: 'First' });
  await database.addTask({ title: 'Second' });

  await resumeScope();

  expect(await screen.findByText('2 tasks')).toBeVisible();
  expect(query).toHaveBeenCalledTimes(1);
});

test('resuming reads nothing if no write touched the query', async () => {
  const { query, resumeScope } = await renderPausedScope();
  await resumeScope();
  expect(query).not.toHaveBeenCalled();
});
