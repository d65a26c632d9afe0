import { parseConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://fernday:secret@localhost/fernday',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Fernday <fernday@example.com>',
  PUBLIC_URL: 'https://tasks.example.com/',
  PORT: '3000',
  FILES_DIR: '/var/lib/fernday',
};

test('PUBLIC_URL is reduced to its origin', () => {
  expect(parseConfig(environment).PUBLIC_URL).toBe('https://tasks.example.com');
});

test.each(['http://localhost:3000', 'http://[::1]:3000'])('PUBLIC_URL can be %s', (url) => {
  expect(parseConfig({ ...environment, PUBLIC_URL: url }).PUBLIC_URL).toBe(url);
});

test('ALLOWED_EMAILS is split, trimmed and lower-cased', () => {
  const config = parseConfig({ ...environment, ALLOWED_EMAILS: 'Ann@Example.com, @example.org' });
  expect(config.ALLOWED_EMAILS).toEqual(['ann@example.com', '@example.org']);
});

test('by default the API listens on loopback and trusts no proxy', () => {
  const { HOST, TRUST_PROXY } = parseConfig(environment);
  expect([HOST, TRUST_PROXY]).toEqual(['localhost', undefined]);
});

test.each(Object.keys(environment))('an empty %s is named', (name) => {
  expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@host', 'must be a postgres:// URL'],
  ['SMTP_URL', 'mail.example.com', 'must be an smtp:// or smtps:// URL'],
  ['PUBLIC_URL', 'tasks.example.com', 'must be an http:// or https:// URL'],
  ['PUBLIC_URL', 'https://example.com/tasks', 'must not have a path'],
  [
    'PUBLIC_URL',
    'http://tasks.example.com',
    'must use https://, because browsers run the app over http:// only on localhost',
  ],
  ['ALLOWED_EMAILS', 'example.com', 'must be e-mail addresses or @domains, separated by commas'],
  ['PORT', '70000', 'must be a number from 0 to 65535'],
])('%s=%s is reported without its value', (name, value, problem) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(
    new Error(`Invalid configuration: ${name} ${problem}. See .env.example.`),
  );
});
