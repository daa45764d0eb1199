import { getHost } from './url';

it.each([
  ['https://artists.example.test/home?next=/a', 'artists.example.test'],
  ['https://WWW.Example.test', 'example.test'],
  ['http://localhost:8080/web/plan', 'localhost:8080'],
  ['https://artists.example.test@other.test/', 'other.test'],
  ['https://other.test/@artists.example.test', 'other.test'],
  ['about:blank', undefined],
])('getHost(%s) is %s', (url, expectedHost) => {
  expect(getHost(url)).toBe(expectedHost);
});
