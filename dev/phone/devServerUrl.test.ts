import { getDevServerUrl } from './devServerUrl';

describe('getDevServerUrl', () => {
  it.each([
    [
      'http://localhost:8081/index.bundle?platform=ios',
      'http://localhost:8080',
    ],
    ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:8080'],
    ['file:///Stillspin.app/main.jsbundle', 'http://localhost:8080'],
  ])('maps the bundle URL %s to %s', (bundleUrl, expected) => {
    expect(getDevServerUrl(bundleUrl)).toBe(expected);
  });
});
