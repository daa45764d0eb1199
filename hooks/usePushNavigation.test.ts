import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { buildAlert, buildAlertGroup } from '../test/fixtures/alerts';
import { buildPushMessage } from '../test/fixtures/pushMessages';
import { buildArtist, buildWorkspace } from '../test/fixtures/workspace';
import { pressButton } from '../test/pressButton';
import { advanceTime, renderApp } from '../test/renderApp';

const MESSAGE = buildPushMessage({ artistId: 'artist-2' });

async function renderTwoArtists() {
  const services = createFakeServices();
  const artists = [
    buildArtist(),
    buildArtist({ id: 'artist-2', name: 'Velvet Atlas' }),
  ];
  services.api.respond('get', '/workspace', buildWorkspace({ artists }));
  await renderApp(services);
  return services;
}

describe('a tapped notification', () => {
  it('closes a sheet that would cover its alert', async () => {
    const { api, push } = await renderTwoArtists();
    api.withholdResponse('get', '/alert-groups/{id}');
    await pressButton(/^Switch artist/);

    act(() => push.tapMessage(MESSAGE));
    await advanceTime();

    expect(
      screen.queryByText('Your artists', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('opens its alert under its artist', async () => {
    const { api, push } = await renderTwoArtists();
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

  it.each([
    { artistId: 'artist-2', expectedBodies: [{ currentArtistId: 'artist-2' }] },
    { artistId: 'unknown-artist', expectedBodies: [] },
  ])(
    'selects only an artist of the workspace: $artistId',
    async ({ artistId, expectedBodies }) => {
      const { api, push } = await renderTwoArtists();

      act(() => push.tapMessage(buildPushMessage({ artistId })));
      await advanceTime();

      expect(
        api.getRequests('patch', '/prefs').map(({ body }) => body),
      ).toEqual(expectedBodies);
    },
  );
});
