import { createEmailAddress, createSyncBody, createTaskOp } from '@test/api';
import { BACKEND_HARNESSES } from '@test/sync/backend-harness';

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const INVALID_GRANT = { status: 400, code: 'invalid_grant' };

describe.each(BACKEND_HARNESSES)('$name', ({ startHarness }) => {
  let harness;
  let backend;
  beforeAll(async () => {
    harness = await startHarness();
    backend = harness.backend;
  });
  afterAll(() => harness.close());

  async function signInTwice() {
    const phone = await harness.signIn(undefined, 'Phone');
    return { phone, tablet: await harness.signIn(phone.account.email, 'Tablet') };
  }

  async function getSessionId(credentials) {
    return (await backend.listSessions(credentials)).find(({ isCurrent }) => isCurrent).id;
  }

  test('an authorization code is exchanged for a session once', async () => {
    const email = createEmailAddress();
    const request = await harness.authorizeDevice(email);

    expect(await backend.createSession(request)).toMatchObject({ account: { email } });
    await expect(backend.createSession(request)).rejects.toMatchObject(INVALID_GRANT);
  });

  test('an authorization code needs its verifier', async () => {
    const request = await harness.authorizeDevice(createEmailAddress());

    const result = backend.createSession({ ...request, codeVerifier: 'x'.repeat(43) });

    await expect(result).rejects.toMatchObject(INVALID_GRANT);
  });

  test('the session list marks the calling device', async () => {
    const { tablet } = await signInTwice();

    const sessions = await backend.listSessions(tablet);

    const entries = sessions.map(({ deviceName, isCurrent }) => [deviceName, isCurrent]);
    expect(Object.fromEntries(entries)).toEqual({ Phone: false, Tablet: true });
  });

  test('revoking the current session leaves the others', async () => {
    const { phone, tablet } = await signInTwice();

    await backend.revokeCurrentSession(phone);

    expect(await backend.listSessions(tablet)).toMatchObject([{ deviceName: 'Tablet' }]);
  });

  test('one device can sign out another', async () => {
    const { phone, tablet } = await signInTwice();

    await backend.revokeSession(phone, await getSessionId(tablet));

    await expect(backend.listSessions(tablet)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('deleting the account signs out every device', async () => {
    const { phone, tablet } = await signInTwice();

    await backend.deleteAccount(phone);

    await expect(backend.exchangeChanges(tablet, createSyncBody())).rejects.toMatchObject(
      UNAUTHORIZED,
    );
  });

  test('the address of a deleted account gets a new, empty account', async () => {
    const session = await harness.signIn();
    await backend.exchangeChanges(session, createSyncBody([createTaskOp()]));

    await backend.deleteAccount(session);

    const newSession = await harness.signIn(session.account.email);
    expect(newSession.account.id).not.toBe(session.account.id);
    expect((await backend.exchangeChanges(newSession, createSyncBody())).records).toEqual([]);
  });
});
