import { MINUTE_MS } from '@fernday/core';

import {
  createClientAddress,
  createEmailAddress,
  createSignInFlow,
  readSignInCode,
  signIn,
  startTestServer,
} from '@test/api';

import { emailCodes } from './tables';

let server, email, flow;
beforeAll(async () => {
  server = await startTestServer({ extraAppOrigins: ['http://localhost:8081'] });
});
afterAll(() => server.close());
beforeEach(() => {
  email = createEmailAddress();
  flow = createSignInFlow(server.url);
  server.smtp.setAvailable(true);
});

async function receiveCode() {
  await flow.requestCode(email);
  return readSignInCode(server.smtp, email);
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** Sends `count` requests at once and returns how many got `status`. */
async function countReplies(status, count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, sendRequest));
  return responses.filter((response) => response.status === status).length;
}

describe('codes', () => {
  test('the right code redirects to the app with its state', async () => {
    const response = await flow.submitCode(email, await receiveCode());
    expect(response.headers.get('location')).toMatch(
      new RegExp(`^fernday://signed-in\\?code=[\\w-]{43}&state=${flow.state}$`),
    );
  });

  test('spaces and letter case in the input are ignored', async () => {
    const code = await receiveCode();
    const response = await flow.submitCode(` ${email.toUpperCase()}`, [...code].join(' '));
    expect(response.status).toBe(303);
  });

  test('a wrong code is explained', async () => {
    const response = await flow.submitCode(email, getWrongCode(await receiveCode()));
    expect(await response.text()).toContain('That code is wrong or has expired.');
  });

  test('a code does not work for another address', async () => {
    expect((await flow.submitCode(createEmailAddress(), await receiveCode())).status).toBe(400);
  });

  test('a code works once, even for concurrent requests', async () => {
    const code = await receiveCode();
    expect(await countReplies(303, 3, () => flow.submitCode(email, code))).toBe(1);
  });

  test.each([
    [9, 303],
    [10, 400],
  ])('after %i minutes a code gets status %i', async (minutes, status) => {
    const code = await receiveCode();
    server.clock.advanceBy(minutes * MINUTE_MS);
    expect((await flow.submitCode(email, code)).status).toBe(status);
  });

  test('a reopened page accepts the earlier code after sending a new one', async () => {
    const earlierCode = await receiveCode();
    const reopenedFlow = createSignInFlow(server.url);
    await reopenedFlow.requestCode(email);
    expect((await reopenedFlow.submitCode(email, earlierCode)).status).toBe(303);
  });

  test('a code is stored hashed', async () => {
    const code = await receiveCode();
    const rows = await server.services.database.select().from(emailCodes);
    expect(Object.values(rows.find((row) => row.email === email))).not.toContain(code);
  });

  test('the reply is the same whether or not the address has an account', async () => {
    const pageWithoutAccount = await (await flow.requestCode(email)).text();
    await signIn(server, email);
    expect(await (await flow.requestCode(email)).text()).toBe(pageWithoutAccount);
  });
});

describe('limits', () => {
  function guessFromNewClient() {
    return createSignInFlow(server.url).submitCode(email, '000000');
  }

  test('after 5 wrong guesses the right code is refused', async () => {
    const code = await receiveCode();
    await countReplies(400, 5, () => flow.submitCode(email, getWrongCode(code)));
    const response = await flow.submitCode(email, code);
    expect(await response.text()).toContain('Too many attempts. Try again in 10 minutes.');
  });

  test('an address gets 30 guesses a day across clients', async () => {
    let guessCount = 0;
    for (let windowIndex = 0; windowIndex < 7; windowIndex += 1) {
      guessCount += await countReplies(400, 6, guessFromNewClient);
      server.clock.advanceBy(10 * MINUTE_MS);
    }
    expect(guessCount).toBe(30);
  });

  test('an address is sent 5 codes across clients', async () => {
    expect(await countReplies(200, 7, () => createSignInFlow(server.url).requestCode(email))).toBe(
      5,
    );
  });

  test('a client is sent 60 codes across addresses', async () => {
    expect(await countReplies(200, 62, () => flow.requestCode(createEmailAddress()))).toBe(60);
  });

  test('a client gets 120 guesses, whatever it prepends to X-Forwarded-For', async () => {
    const addressFromProxy = createClientAddress();
    function guessWithNewPrefix() {
      const clientAddress = `${createClientAddress()}, ${addressFromProxy}`;
      return createSignInFlow(server.url, { clientAddress }).submitCode(
        createEmailAddress(),
        '000000',
      );
    }
    expect(await countReplies(400, 122, guessWithNewPrefix)).toBe(120);
  });
});

describe('the page', () => {
  test.each([
    ['fernday://signed-in', 200],
    ['http://localhost:8081/signed-in', 200],
    ['http://localhost:8081/signed-in/', 400],
    ['http://localhost:8081/signed-in?next=1', 400],
    ['http://localhost:8082/signed-in', 400],
    ['fernday://signed-in.example.com', 400],
  ])('with redirect_uri %s has status %i', async (redirectUri, status) => {
    const response = await fetch(createSignInFlow(server.url, { redirectUri }).pageUrl);
    expect(response.status).toBe(status);
  });

  test('does not redirect the right code to an unlisted redirect_uri', async () => {
    const unlistedFlow = createSignInFlow(server.url, { redirectUri: 'https://example.com/' });
    expect((await unlistedFlow.submitCode(email, await receiveCode())).status).toBe(400);
  });

  test('requires PKCE with S256', async () => {
    const response = await fetch(flow.pageUrl.replace('method=S256', 'method=plain'));
    expect(await response.text()).toContain('This link does not work');
  });

  test('keeps an invalid address in its field as text', async () => {
    const page = await (await flow.requestCode('"><b>')).text();
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test('explains an SMTP outage', async () => {
    server.smtp.setAvailable(false);
    expect(await (await flow.requestCode(email)).text()).toContain('We could not send the e-mail.');
  });

  test.each([
    [550, '5.1.1 User unknown', 'The mail server refused your e-mail address.'],
    [450, '4.2.0 Try again later', 'We could not send the e-mail.'],
    [530, 'Authentication required', 'We could not send the e-mail.'],
    [553, '5.7.1 Sender address rejected', 'We could not send the e-mail.'],
    [550, 'Relay not permitted', 'We could not send the e-mail.'],
  ])('answers the RCPT TO reply "%i %s" with "%s"', async (responseCode, text, expectedMessage) => {
    server.smtp.refuseRecipient(email, responseCode, text);
    expect(await (await flow.requestCode(email)).text()).toContain(expectedMessage);
  });

  test('sends a code as soon as an SMTP outage ends, however often it was tried', async () => {
    server.smtp.setAvailable(false);
    await countReplies(503, 5, () => flow.requestCode(email));
    server.smtp.setAvailable(true);
    expect((await flow.requestCode(email)).status).toBe(200);
  });
});
