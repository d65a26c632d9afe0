import { createSyncDevice, signIn, startTestServer } from '@test/api';

import { DEMO_EMAIL, seedDemoAccount } from './index';

let server;
let session;
beforeAll(async () => {
  server = await startTestServer();
  await seedDemoAccount(server.services);
  session = await signIn(server, DEMO_EMAIL);
});
afterAll(() => server.close());

test('the demo account has completions on most days of the past month', async () => {
  const records = await createSyncDevice(session).pullAll();

  const completions = records.filter(({ entity }) => entity === 'completion');
  const completionDays = new Set(completions.map(({ payload }) => payload.completedOn));
  expect(completionDays.size).toBeGreaterThan(25);
});

test('seeding again adds nothing', async () => {
  const device = createSyncDevice(session);
  await device.pullAll();

  await seedDemoAccount(server.services);

  expect(await device.pullAll()).toEqual([]);
});
