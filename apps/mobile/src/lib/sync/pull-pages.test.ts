import { MAX_PAGES_PER_TRANSACTION, pullPages } from './pull-pages';

const createRecord = (entityId, opId = 'first', entity = 'task') => ({ entity, entityId, opId });

/** Pulls from a server that has `pages`. A cursor is the index of the next page. */
function pullFromServer(pages, { isStoring = true } = {}) {
  const requestPage = async (cursor) => ({
    records: [],
    reset: null,
    cursor: cursor + 1,
    hasMore: cursor + 1 < pages.length,
    ...pages[cursor],
  });
  return pullPages(requestPage, 0, () => isStoring);
}

test('an idle device receives each page at once', async () => {
  expect(await pullFromServer([{}, {}], { isStoring: false })).toMatchObject({
    cursor: 1,
    hasMore: true,
  });
});

test('a busy device receives a limited number of pages together', async () => {
  expect(await pullFromServer(Array(10).fill({}))).toMatchObject({
    cursor: MAX_PAGES_PER_TRANSACTION,
    hasMore: true,
  });
});

test('merged pages hold the last version of each record', async () => {
  const [task, completion] = [
    createRecord('a', 'second'),
    createRecord('a', 'first', 'completion'),
  ];
  const { records } = await pullFromServer([
    { records: [createRecord('a'), completion] },
    { records: [task] },
  ]);
  expect(records).toEqual([task, completion]);
});

test('a reset discards the pages before it', async () => {
  const page = await pullFromServer([
    { records: [createRecord('a')] },
    { reset: 'epoch_changed', cursor: 0 },
    {},
  ]);
  expect(page).toMatchObject({ reset: 'epoch_changed', cursor: 0, records: [] });
});
