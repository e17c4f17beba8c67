import { expect, test } from 'vitest';
import { onServer, serverAddress } from './serverAddress';

const release = serverAddress({ allowHttp: false });

test.each([
  [' studio.example.com ', 'https://studio.example.com'],
  ['HTTPS://studio.example.com:8443/', 'https://studio.example.com:8443'],
  ['https://studio.example.com/app/', 'https://studio.example.com'],
  ['https://example.com/studio/invite/a-B_9', 'https://example.com/studio'],
  ['app', 'https://app'],
])('%s is read as %s', (typed, address) => {
  expect(release.parse(typed)).toBe(address);
});

test.each(['', 'https://', 'my studio', 'ftp://example.com', 'olga@example.com'])(
  '"%s" is refused',
  (typed) => {
    expect(release.safeParse(typed).success).toBe(false);
  },
);

test('only a development build takes an unencrypted address', () => {
  const address = 'http://studio.example.com:8080';
  expect(release.safeParse(address).error?.issues[0]?.message).toContain('https://');
  expect(serverAddress({ allowHttp: true }).parse(address)).toBe(address);
});

test('a bare path is completed, and a full link is kept', () => {
  expect(onServer('https://a.example', '/invite/x')).toBe('https://a.example/invite/x');
  expect(onServer('https://a.example', 'https://b.example/invite/x')).toBe('https://b.example/invite/x');
});
