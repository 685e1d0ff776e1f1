import { expect, test } from 'vitest';
import { readConfig } from '../../src/config';

test.each([
  ['PUBLIC_URL', 'https://monitor.example.test/', 'https://monitor.example.test'],
  ['PUBLIC_URL', 'https://monitor.example.test/app/', 'https://monitor.example.test'],
  ['PUBLIC_URL', 'https://app', 'https://app'],
  ['PUSH_URL', 'https://push.example.test/--/api/v2/push/send', 'https://push.example.test'],
])('%s=%s means %s', (name, given, meant) => {
  expect(readConfig({ [name]: given })[name]).toBe(meant);
});

test.each([
  ['SMTP_URL', 'smtps://plant@example.test:p%2Fss@mail.example.test:465'],
  ['DATABASE_URL', 'postgres://db.example.test/plants?user=plant@example.test'],
])('%s=%s is taken as it is', (name, given) => {
  expect(readConfig({ [name]: given })[name]).toBe(given);
});

test.each([
  ['SMTP_URL', 'smtps://plant:p#ss@mail.example.test'],
  ['SMTP_URL', 'smtps://plant:12/ss@mail.example.test'],
  ['DATABASE_URL', 'postgres://plant:12?ss@db.example.test/plants'],
])('%s=%s is told, once, how to write its password', (name, given) => {
  expect(() => readConfig({ [name]: given })).toThrow(new RegExp(`^${name} must be .* written as %2F.*$`));
});

test('the proxy’s settings are read in either case, with or without a scheme', () => {
  expect(readConfig({ https_proxy: 'proxy.example.test:3128', no_proxy: 'a.test', NO_PROXY: 'b.test' })).toMatchObject({
    HTTPS_PROXY: 'http://proxy.example.test:3128',
    NO_PROXY: 'b.test',
  });
  expect(() => readConfig({ HTTPS_PROXY: 'ftp://proxy.example.test' })).toThrow(/^HTTPS_PROXY must be an address like/);
});
