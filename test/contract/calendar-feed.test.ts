import { BACKEND_HARNESSES } from '@test/sync/backend-harness';

const REQUEST = { timeZone: 'Europe/London' };

describe.each(BACKEND_HARNESSES)('$name', ({ startHarness }) => {
  let harness, backend, credentials;
  beforeAll(async () => {
    harness = await startHarness();
    backend = harness.backend;
  });
  afterAll(() => harness.close());
  beforeEach(async () => {
    credentials = await harness.signIn();
  });

  test('the feed is off by default', async () => {
    expect(await backend.getFeedStatus(credentials)).toEqual({ createdAt: null });
  });

  test('revoking the link turns the feed off', async () => {
    await backend.createFeedLink(credentials, REQUEST);
    await backend.revokeFeedLink(credentials);
    expect(await backend.getFeedStatus(credentials)).toEqual({ createdAt: null });
  });

  test("a link stays on when another account's is revoked", async () => {
    const { createdAt } = await backend.createFeedLink(credentials, REQUEST);
    await backend.revokeFeedLink(await harness.signIn());
    expect(await backend.getFeedStatus(credentials)).toEqual({ createdAt });
  });
});
