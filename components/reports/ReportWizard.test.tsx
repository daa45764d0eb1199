import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { buildReport, COPY_FACTS } from '../../test/fixtures/reports';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { buildWorkspace } from '../../test/fixtures/workspace';
import { pressButton } from '../../test/pressButton';
import { advanceTime, restartApp, setHasNetwork } from '../../test/renderApp';
import { renderReport, renderReportList } from '../../test/renderReports';

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function expireAndRenewSession(services: FakeServices) {
  const { api, eventSocket, tokenStorage } = services;
  api.respondWithError('get', '/workspace', 401, { code: 'unauthorized' });
  eventSocket.sendEvent({ topic: 'workspace' });
  await advanceTime();

  api.respond('get', '/workspace', buildWorkspace());
  await tokenStorage.save({ accountId: 'account-1', token: 'token-2' });
  await restartApp(services, 'tools');
}

describe('a copy notice', () => {
  it('is stored as sent by the user, and the app opens and shares nothing', async () => {
    const { user, services, listStoredReports } = await renderReportList();
    await pressButton('Start report');
    await pressButton(/^Copy of my music/);
    await pressButton(/Choose a release/);
    await user.press(screen.getByRole('radio', { name: /^Low Tide Radio/ }));
    await user.press(screen.getByRole('radio', { name: 'Spotify' }));
    await pressButton('Continue');
    fillField('Link to the copy', 'https://music.example.test/copy/1');
    fillField('How you know it is your work', 'It is my recording.');
    fillField('Full legal name', 'Robin Vale');
    fillField('Postal address', '1 Pier Road, Portsea');
    fillField('Phone number', '+1 555 0100');
    await user.press(
      screen.getByRole('checkbox', { name: /good-faith belief/ }),
    );
    await user.press(
      screen.getByRole('checkbox', { name: /penalty of perjury/ }),
    );
    fillField('Signature', 'Robin Vale');
    await pressButton('Continue');
    await pressButton('Continue');

    await pressButton("I've sent it");

    expect(listStoredReports()).toMatchObject([
      {
        kind: 'copy',
        state: 'sent_by_user',
        recipient: 'copyright+spotify@example.test',
      },
    ]);
    expect(services.linkOpener.openUrl).not.toHaveBeenCalled();
    expect(services.shareSheet.shareText).not.toHaveBeenCalled();
  });

  it('warns about false notices', async () => {
    await renderReport(buildReport({ kind: 'copy', step: 2 }));

    expect(screen.getByText(/knowingly false notice/)).toBeVisible();
  });

  it('starts with both sworn statements unticked', async () => {
    await renderReport(buildReport({ kind: 'copy', step: 2 }));

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  it('is not drafted without a sworn statement', async () => {
    const facts = { ...COPY_FACTS, hasGoodFaithBelief: false };
    await renderReport(buildReport({ kind: 'copy', step: 2, facts }));

    await pressButton('Continue');

    expect(screen.getByText(/A notice needs this statement/)).toBeVisible();
  });

  it('announces a missing sworn statement to screen readers', async () => {
    const facts = { ...COPY_FACTS, hasGoodFaithBelief: false };
    await renderReport(buildReport({ kind: 'copy', step: 2, facts }));

    await pressButton('Continue');

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Check 1 field to continue', { queue: true });
  });
});

it('says when the problem ended before the draft was sent', async () => {
  await renderReport(
    buildReport({ step: 4, state: 'ready', problemState: 'ended' }),
  );

  expect(screen.getByText('The problem has ended.')).toBeVisible();
});

describe('saving', () => {
  it('reopens a draft at its step', async () => {
    await renderReport(buildReport({ step: 3 }));

    expect(screen.getByText('Step 3 of 4')).toBeVisible();
  });

  it('saves after a step', async () => {
    const { listStoredReports } = await renderReport(buildReport({ step: 1 }));

    await pressButton('Continue');

    expect(listStoredReports()).toMatchObject([{ step: 2 }]);
  });

  it('saves typed text on close', async () => {
    const { listStoredReports } = await renderReport(buildReport());
    fillField('Message', 'Typed body');

    await pressButton('Close');

    expect(listStoredReports()).toMatchObject([{ body: 'Typed body' }]);
  });

  it('saves typed text when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { listStoredReports } = await renderReport(buildReport());
    fillField('Message', 'Typed body');

    act(() =>
      addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );
    await advanceTime();

    expect(listStoredReports()).toMatchObject([{ body: 'Typed body' }]);
  });

  it('keeps typed text when the session expires', async () => {
    const { services, listStoredReports } = await renderReport(buildReport());
    fillField('Message', 'Typed body');

    await expireAndRenewSession(services);

    expect(listStoredReports()).toMatchObject([{ body: 'Typed body' }]);
  });

  it('shows the text kept from an expired session before it has synced', async () => {
    const { services } = await renderReport(buildReport());
    fillField('Message', 'Typed body');
    services.api.withholdResponse('patch', '/reports/{id}');
    services.api.withholdResponse('get', '/artists/{id}/reports');

    await expireAndRenewSession(services);
    await pressButton(/^Low Tide Radio/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed body');
  });

  it('leaves no draft when closed on the first step of a new report', async () => {
    const { listStoredReports } = await renderReportList();
    await pressButton('Start report');
    await pressButton(/^Missing release/);

    await pressButton('Close');

    expect(listStoredReports()).toEqual([]);
  });

  it('syncs text typed offline after a restart and a reconnect', async () => {
    const { services, listStoredReports } = await renderReport(buildReport());
    await setHasNetwork(services, false);
    fillField('Message', 'Typed offline');
    await pressButton('Continue');
    await restartApp(services, 'tools');

    await setHasNetwork(services, true);

    expect(listStoredReports()).toMatchObject([{ body: 'Typed offline' }]);
  });
});

describe('the header', () => {
  it('says that a synced draft is saved', async () => {
    await renderReport(buildReport());

    await pressButton('Continue');

    expect(screen.getByText('Draft saved')).toBeVisible();
  });

  it('does not claim that typed text is saved', async () => {
    await renderReport(buildReport());

    fillField('Message', 'Typed body');

    expect(screen.getByText('Editing')).toBeVisible();
  });

  it('says that an offline save is waiting to sync', async () => {
    const { services } = await renderReport(buildReport());
    await setHasNetwork(services, false);

    await pressButton('Continue');

    expect(screen.getByText('Waiting to sync')).toBeVisible();
  });

  it('says that a rejected save is not synced', async () => {
    const { services } = await renderReport(buildReport());
    services.api.respondWithError('patch', '/reports/{id}', 409, {
      code: 'invalid_state',
    });

    await pressButton('Continue');

    expect(screen.getByText('Not synced')).toBeVisible();
  });
});

describe('the review step', () => {
  const editedReport = buildReport({
    step: 2,
    body: 'Edited body',
    isBodyEdited: true,
  });

  it('keeps an edited body when the user declines a rewrite', async () => {
    await renderReport(editedReport);
    await pressButton('Continue');

    await pressButton('Keep my text');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Edited body');
  });

  it('replaces an edited body when the user accepts a rewrite', async () => {
    await renderReport(editedReport);
    await pressButton('Continue');

    await pressButton('Rewrite');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      /is missing from Deezer/,
    );
  });

  it('refuses a recipient that is not an email address', async () => {
    await renderReport(buildReport({ recipient: 'support' }));

    await pressButton('Continue');

    expect(
      screen.getByText('Enter one email address, like name@example.com.'),
    ).toBeVisible();
  });

  it('needs no recipient for the support form', async () => {
    const { user, listStoredReports } = await renderReport(
      buildReport({ recipient: '' }),
    );
    await user.press(
      screen.getByRole('radio', { name: 'Use their support form' }),
    );

    await pressButton('Continue');

    expect(listStoredReports()).toMatchObject([
      { state: 'ready', deliveryMethod: 'form' },
    ]);
  });

  it('offers the support form for a distributor with no known channel', async () => {
    const services = createFakeServices();
    services.api.respond(
      'get',
      '/distributors',
      buildPage([{ id: 'distrokid', name: 'DistroKid' }]),
    );

    await renderReport(buildReport({ recipient: '' }), services);

    expect(
      screen.getByRole('radio', { name: 'Use their support form' }),
    ).toBeVisible();
  });

  it('quotes a correction that the user added', async () => {
    const { user } = await renderReport(
      buildReport({ kind: 'wrong_details', step: 2 }),
    );
    await pressButton('Add a detail');
    await user.press(screen.getByRole('radio', { name: 'Artist name' }));
    fillField('Artist name should be', 'Harbor Lanterns');

    await pressButton('Continue');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      /Artist name Should be: Harbor Lanterns/,
    );
  });
});
