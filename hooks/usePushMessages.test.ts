import { act, screen } from '@testing-library/react-native';
import type { PushMessage } from '../services/types';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { buildAlert, buildAlertGroup } from '../test/fixtures/alerts';
import { buildPage } from '../test/fixtures/page';
import { buildPushMessage } from '../test/fixtures/pushMessages';
import { buildArtist, buildWorkspace } from '../test/fixtures/workspace';
import { pressButton } from '../test/pressButton';
import { advanceTime, renderApp } from '../test/renderApp';

const MESSAGE = buildPushMessage({ artistId: 'artist-2' });

async function renderWithPush(pushOn: boolean) {
  const services = createFakeServices();
  const artists = [
    buildArtist(),
    buildArtist({ id: 'artist-2', name: 'Velvet Atlas' }),
  ];
  const storedMessages: PushMessage[] = [];
  services.api.respond(
    'get',
    '/workspace',
    buildWorkspace({ artists, prefs: { pushOn } }),
  );
  services.api.respond('post', '/devices');
  services.api.respond('get', '/push-messages', buildPage(storedMessages));
  services.api.respond('delete', '/push-messages/{id}', () => {
    storedMessages.shift();
  });
  await renderApp(services);
  await screen.findByText('Monitoring is on');
  await advanceTime();
  return { ...services, storedMessages };
}

describe('push messages', () => {
  it.each([
    { pushOn: true, expectedMessages: [MESSAGE] },
    { pushOn: false, expectedMessages: [] },
  ])(
    'are displayed at most once after two events when pushOn is $pushOn',
    async ({ pushOn, expectedMessages }) => {
      const { eventSocket, push, storedMessages } =
        await renderWithPush(pushOn);
      storedMessages.push(MESSAGE);

      eventSocket.sendEvent({ topic: 'push' });
      eventSocket.sendEvent({ topic: 'push' });
      await advanceTime();

      expect(push.store.getState().displayedMessages).toEqual(expectedMessages);
    },
  );

  it('close a sheet that would cover their alert', async () => {
    const { api, push } = await renderWithPush(true);
    api.withholdResponse('get', '/alert-groups/{id}');
    await pressButton(/^Switch artist/);

    act(() => push.tapMessage(MESSAGE));
    await advanceTime();

    expect(
      screen.queryByText('Your artists', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('open their alert under its artist', async () => {
    const { api, push } = await renderWithPush(true);
    const group = buildAlertGroup({
      firstAlert: buildAlert({ artistId: 'artist-2' }),
    });
    api.respond('get', '/alert-groups/{id}', group);
    api.respond('patch', '/alert-groups/{id}', group);

    act(() => push.tapMessage(MESSAGE));

    expect(
      await screen.findByRole('heading', {
        name: 'Low Tide Radio is gone from Deezer',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Velvet Atlas')).toBeOnTheScreen();
  });
});
