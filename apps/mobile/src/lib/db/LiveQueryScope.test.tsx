import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { create } from 'zustand';

import { openTestDatabase } from '@test/device/test-database';
import '@test/phone/render-app';

import { DatabaseProvider } from './DatabaseProvider';
import { LiveQueryScope } from './LiveQueryScope';
import { tasks } from './schema';
import { useLiveQuery } from './useLiveQuery';

async function renderPausedScope() {
  const database = await openTestDatabase();
  const query = jest.fn((orm) => orm.$count(tasks));
  const useQueryKey = create(() => ({ queryKey: ['count'] }));
  const TaskCount = jest.fn(function TaskCount() {
    const { queryKey } = useQueryKey();
    return <Text>{useLiveQuery({ queryKey, tables: ['task'], query }).data} tasks</Text>;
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
  const pauseScope = () => screen.rerender(createTree(false));
  const resumeScope = () => act(async () => screen.rerender(createTree(true)));
  pauseScope();
  return { database, query, TaskCount, useQueryKey, pauseScope, resumeScope };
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

test('a key that changed during a pause is read on resume', async () => {
  const { useQueryKey, resumeScope } = await renderPausedScope();
  act(() => useQueryKey.setState({ queryKey: ['other'] }));

  await resumeScope();

  expect(await screen.findByText('0 tasks')).toBeVisible();
});

test('a read that a write cancels during a pause is repeated on resume', async () => {
  const { database, pauseScope, resumeScope } = await renderPausedScope();
  await database.addTask({ title: 'First' });
  jest.spyOn(database, 'read').mockReturnValueOnce(new Promise(() => {}));
  await resumeScope();
  pauseScope();
  await database.addTask({ title: 'Second' });

  await resumeScope();

  expect(await screen.findByText('2 tasks')).toBeVisible();
});

test('a read that failed is repeated on resume', async () => {
  const { database, query, pauseScope, resumeScope } = await renderPausedScope();
  await database.addTask();
  query.mockRejectedValueOnce(new Error('disk I/O error'));
  await resumeScope();
  pauseScope();

  await resumeScope();

  expect(await screen.findByText('1 tasks')).toBeVisible();
});

test('resuming reads nothing if no write touched the query', async () => {
  const { query, resumeScope } = await renderPausedScope();
  await resumeScope();
  expect(query).not.toHaveBeenCalled();
});
