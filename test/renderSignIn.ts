import { screen, userEvent } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export const NEW_CREDENTIALS = { accountId: 'account-1', token: 'new-token' };

export function createSignedOutServices() {
  const services = createFakeServices();
  services.tokenStorage.credentials = null;
  services.api.respond('post', '/auth/code/request');
  services.api.respond('post', '/auth/code/verify', NEW_CREDENTIALS);
  return services;
}

export async function renderAndRequestCode(
  services: FakeServices,
  email = 'owner@example.test',
) {
  await renderApp(services);
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await pressButton('Email me a code');
}
