import Config from 'react-native-config';
import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

describe('readBuildConfig', () => {
  it('returns the API address and the DSN', () => {
    Config.API_URL = 'https://api.example.test';
    Config.SENTRY_DSN = 'https://key@sentry.example.test/1';

    expect(readBuildConfig()).toEqual({
      apiUrl: 'https://api.example.test',
      sentryDsn: 'https://key@sentry.example.test/1',
    });
  });

  it.each([
    undefined,
    '',
    'http://api.example.test',
    'api.example.test',
    'https://api.example.test/',
  ])('rejects API_URL %p', apiUrl => {
    Config.API_URL = apiUrl;

    expect(readBuildConfig).toThrow(
      'API_URL in phone.env must have the form https://host',
    );
  });
});
