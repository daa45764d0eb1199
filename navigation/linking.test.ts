import { Linking } from 'react-native';
import { createLinking } from './linking';

const API_URL = 'https://api.example.test';

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('stillspin://alerts');
});

it('gives the launch URL to the first navigation container', async () => {
  const linking = createLinking(API_URL);

  expect(await linking.getInitialURL?.()).toBe('stillspin://alerts');
});

it('does not reopen the launch URL in a later container', async () => {
  const linking = createLinking(API_URL);
  await linking.getInitialURL?.();

  expect(await linking.getInitialURL?.()).toBeNull();
});
