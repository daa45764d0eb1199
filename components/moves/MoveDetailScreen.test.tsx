import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildMove, type MoveOptions } from '../../test/fixtures/moves';
import { pressButton } from '../../test/pressButton';
import { renderApp, setHasNetwork } from '../../test/renderApp';

const TIDAL_MISMATCH: MoveOptions = {
  state: 'mismatch',
  verdict: 'mismatch',
  platformOverrides: {
    tidal: {
      state: 'mismatch',
      differences: [
        { field: 'upc', before: '198704112335', after: '198704999998' },
        { field: 'isrcs', before: 'ZZTST2600001', after: 'ZZNEW2700001' },
      ],
    },
  },
};
const PANDORA_FOUND: MoveOptions = {
  platformOverrides: {
    pandora: { state: 'found', unverifiedReason: 'no_identifiers' },
  },
};
const finishedMove = buildMove({
  state: 'done',
  endedAt: '2027-01-08T14:12:00Z',
});

async function renderMove(options?: MoveOptions) {
  const services = createFakeServices();
  services.api.respond('get', '/moves/{id}', buildMove(options));
  services.api.respond('post', '/moves/{id}/finish', finishedMove);
  await renderApp(services, 'moves/move-1');
  await screen.findByText('Move kit');
  return services;
}

describe('notices', () => {
  it('gives the verdict with its reason', async () => {
    await renderMove(TIDAL_MISMATCH);

    expect(screen.getByText('Keep the old version up for now.')).toBeVisible();
    expect(
      screen.getByText("TIDAL doesn't match; 7 more are waiting."),
    ).toBeVisible();
  });

  it('warns that different ISRCs can lose play counts', async () => {
    await renderMove({
      verdict: 'isrc_warning',
      platformOverrides: {
        spotify: { state: 'matched', hasIsrcWarning: true },
      },
    });

    expect(screen.getByText('Play counts may be lost.')).toBeVisible();
  });

  it('gives no verdict for a cached move that the server has removed', async () => {
    const { api, eventSocket } = await renderMove({
      state: 'matched',
      verdict: 'ready',
    });
    api.respondWithError('get', '/moves/{id}', 404, { code: 'not_found' });

    eventSocket.sendEvent({ topic: 'moves' });

    await screen.findByText("Couldn't load this move");
    expect(screen.queryByText(/^Ready to take/)).toBeNull();
  });

  it('says when the move is overdue', async () => {
    await renderMove({ isOverdue: true, expectedDate: '2027-01-04' });

    expect(screen.getByText('Overdue: expected on 4 Jan.')).toBeVisible();
  });
});

describe('the kit', () => {
  it.each([
    ['Copy UPC', '198704112335'],
    ['Copy Original date', '2026-09-18'],
    [
      'Copy ISRCs',
      'Slack Water (ISRC ZZTST2600001)\nNight Ferry (ISRC ZZTST2600002)',
    ],
  ])('has the button "%s"', async (name, expectedText) => {
    const { clipboard } = await renderMove();

    await pressButton(name);

    expect(clipboard.copyText).toHaveBeenCalledWith(expectedText);
  });

  it("copies one track's ISRC", async () => {
    const { clipboard } = await renderMove();
    await pressButton('2 tracks');

    await pressButton('Copy ISRC of Night Ferry');

    expect(clipboard.copyText).toHaveBeenCalledWith('ZZTST2600002');
  });

  it('is shared as text', async () => {
    const { shareSheet } = await renderMove();

    await pressButton('Share as text');

    expect(shareSheet.shareText).toHaveBeenCalledWith(`Artist: Harbor Lanterns
Release: Low Tide Radio
UPC: 198704112335
Original release date: 18 Sep 2026
Tracks:
Slack Water (ISRC ZZTST2600001)
Night Ferry (ISRC ZZTST2600002)`);
  });
});

describe('platform rows', () => {
  it('marks a platform with a different UPC and ISRCs as a mismatch', async () => {
    await renderMove(TIDAL_MISMATCH);

    expect(
      screen.getByRole('button', {
        name: 'TIDAL, Mismatch, Different UPC, ISRCs',
      }),
    ).toBeVisible();
  });

  it('shows the values that a mismatching platform has', async () => {
    await renderMove(TIDAL_MISMATCH);

    await pressButton(/^TIDAL, Mismatch/);

    expect(screen.getByText('198704999998')).toBeVisible();
  });

  it('says why a platform is waiting', async () => {
    await renderMove({
      platformOverrides: { pandora: { unknownReason: 'not_configured' } },
    });

    expect(
      screen.getByText("Stillspin isn't connected to it yet"),
    ).toBeVisible();
  });

  it('opens a found version on its platform', async () => {
    const { linkOpener } = await renderMove(PANDORA_FOUND);
    await pressButton(/^Pandora, Found/);

    await pressButton('Open on Pandora');

    expect(linkOpener.openUrl).toHaveBeenCalledWith(
      'https://music.example.test/pandora/release-1',
    );
  });

  it('confirms a found version', async () => {
    const { api } = await renderMove(PANDORA_FOUND);
    const confirmedMove = buildMove({
      platformOverrides: {
        pandora: { state: 'matched', isConfirmedByUser: true },
      },
    });
    api.respond(
      'post',
      '/moves/{id}/platforms/{platform}/confirmation',
      confirmedMove,
    );
    api.withholdResponse('get', '/moves/{id}');
    await pressButton(/^Pandora, Found/);

    await pressButton('I see the new version');

    expect(
      screen.getByText('You confirmed that the new version is on Pandora.'),
    ).toBeVisible();
  });

  it("asks about the profile when the version is on another artist's", async () => {
    await renderMove({
      platformOverrides: {
        spotify: { state: 'found', unverifiedReason: 'wrong_profile' },
      },
    });

    await pressButton(/^Spotify, Found/);

    expect(
      screen.getByRole('button', { name: "It's on my profile" }),
    ).toBeVisible();
  });

  it('asks for no confirmation after the move has ended', async () => {
    await renderMove({ ...PANDORA_FOUND, state: 'canceled' });

    await pressButton(/^Pandora, Found/);

    expect(screen.queryAllByText(/confirm/)).toEqual([]);
  });

  it('offers no confirmation of a mismatch', async () => {
    await renderMove(TIDAL_MISMATCH);

    await pressButton(/^TIDAL, Mismatch/);

    expect(
      screen.queryByRole('button', { name: 'I see the new version' }),
    ).toBeNull();
  });
});

describe('ending the move', () => {
  it('finishes a ready move without a confirmation', async () => {
    const { api } = await renderMove({ state: 'matched', verdict: 'ready' });

    await pressButton('Finish move');

    expect(api.getRequests('post', '/moves/{id}/finish')).toHaveLength(1);
  });

  it.each(['isrc_warning', 'overlapping'] as const)(
    'asks before finishing a matched move with the verdict %s',
    async verdict => {
      await renderMove({ state: 'matched', verdict });

      await pressButton('Finish move');

      expect(screen.getByText('Finish this move early?')).toBeVisible();
    },
  );

  it('puts the harmless answer last, where a double tap lands', async () => {
    await renderMove();

    await pressButton('Finish move');

    const answers = screen.getAllByRole('button', {
      name: /Finish anyway|Keep watching/,
    });
    expect(answers.at(-1)).toHaveAccessibleName('Keep watching');
  });

  it('finishes an unmatched move after a confirmation', async () => {
    const { api } = await renderMove();
    await pressButton('Finish move');

    await pressButton('Finish anyway');

    expect(api.getRequests('post', '/moves/{id}/finish')).toHaveLength(1);
  });

  it('cancels after a confirmation', async () => {
    const { api } = await renderMove();
    api.respond('post', '/moves/{id}/cancel', {
      ...finishedMove,
      state: 'canceled',
    });
    api.withholdResponse('get', '/moves/{id}');
    await pressButton('Cancel move');

    await pressButton('Stop watching');

    expect(screen.getByText('You canceled this move on 8 Jan.')).toBeVisible();
  });

  it('says that a failed finish changed nothing', async () => {
    const { api } = await renderMove({ state: 'matched', verdict: 'ready' });
    api.respondWithError('post', '/moves/{id}/finish');

    await pressButton('Finish move');

    expect(
      screen.getByText(
        "Couldn't finish the move. Nothing was changed. Try again.",
      ),
    ).toBeVisible();
  });

  it('is disabled offline', async () => {
    const services = await renderMove();

    await setHasNetwork(services, false);

    expect(screen.getByRole('button', { name: 'Finish move' })).toBeDisabled();
  });
});
