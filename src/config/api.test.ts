import { getApiBaseUrl } from './api';

test('the committed address is accepted, so a fresh clone starts', () => {
  expect(getApiBaseUrl()).toMatch(/^https:\/\//);
});

test('a trailing slash is removed', () => {
  expect(getApiBaseUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each(['http://api.example.com', 'api.example.com', 'https://', ''])('refuses "%s"', (url) => {
  expect(() => getApiBaseUrl(url)).toThrow('must be an HTTPS URL');
});
