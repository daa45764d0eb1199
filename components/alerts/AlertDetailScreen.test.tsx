import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { serveReports } from '../../test/fakes/serveReports';
import { buildAlert, buildAlertGroup } from '../../test/fixtures/alerts';
import { buildPage } from '../../test/fixtures/page';
import { buildSentReport } from '../../test/fixtures/reports';
import { NOW } from '../../test/fixtures/time';
import { buildArtist, buildWorkspace } from '../../test/fixtures/workspace';
import { renderAlert } from '../../test/renderAlert';
import { advanceTime, renderApp, setHasNetwork } from '../../test/renderApp';

const GROUP_ROUTE = '/alert-groups/{id}';
const READ_TAKEDOWN = buildAlertGroup({ readAt: NOW });

describe('opening an alert', () => {
  it('marks an unread alert as read on the server', async () => {
    const { api } = await renderAlert(buildAlertGroup());

    expect(api.getRequests('patch', GROUP_ROUTE)).toMatchObject([
      {
        path: { id: 'group-1' },
        body: { readAt: expect.stringContaining('2027-01-08T14:12') },
      },
    ]);
  });

  it('limits the read mark to the alerts that were on screen', async () => {
    const { api } = await renderAlert(buildAlertGroup());

    expect(api.getRequests('patch', GROUP_ROUTE)).toMatchObject([
      { body: { detectedUntil: '2027-01-08T13:15:00Z' } },
    ]);
  });

  it('does not mark a read alert again', async () => {
    const { api } = await renderAlert(READ_TAKEDOWN);

    expect(api.getRequests('patch', GROUP_ROUTE)).toEqual([]);
  });

  it('leaves a newer alert unread while another screen covers the group', async () => {
    const { services, api, user } = await renderAlert(READ_TAKEDOWN);
    await user.press(screen.getByLabelText('Start move'));
    api.respond('get', GROUP_ROUTE, buildAlertGroup({ detectedAt: NOW }));

    services.eventSocket.sendEvent({ topic: 'alerts' });
    await advanceTime();

    expect(api.getRequests('patch', GROUP_ROUTE)).toEqual([]);
  });

  it('sends a read mark made offline after reconnecting', async () => {
    const services = createFakeServices();
    services.api.respond(
      'get',
      '/alert-groups',
      buildPage([buildAlertGroup()]),
    );
    services.api.respond('patch', GROUP_ROUTE, READ_TAKEDOWN);
    const user = await renderApp(services, 'alerts');
    const row = await screen.findByLabelText(/, unread$/);
    await setHasNetwork(services, false);
    await user.press(row);

    await setHasNetwork(services, true);

    expect(services.api.getRequests('patch', GROUP_ROUTE)).toHaveLength(1);
  });

  it('does not repeat a rejected read mark', async () => {
    const services = createFakeServices();
    services.api.respond('get', GROUP_ROUTE, buildAlertGroup());
    services.api.respondWithError('patch', GROUP_ROUTE, 400, {
      code: 'invalid_request',
    });

    await renderApp(services, 'alert-groups/group-1');
    await screen.findByText(/^Couldn't mark an alert as read/);
    await advanceTime();

    expect(services.api.getRequests('patch', GROUP_ROUTE)).toHaveLength(1);
  });

  it("makes the alert's artist current", async () => {
    const services = createFakeServices();
    const artists = [
      buildArtist(),
      buildArtist({ id: 'artist-2', name: 'Velvet Atlas' }),
    ];
    services.api.respond('get', '/workspace', buildWorkspace({ artists }));

    await renderAlert({ ...READ_TAKEDOWN, artistId: 'artist-2' }, services);

    expect(
      screen.getByLabelText(/^Switch artist, Velvet Atlas/),
    ).toBeOnTheScreen();
  });
});

describe('next steps', () => {
  it.each([
    ['Start report', 'Release and platforms'],
    ['Start move', 'Start a move'],
  ])('of a takedown include "%s"', async (label, heading) => {
    const { api, user } = await renderAlert(READ_TAKEDOWN);
    api.respond('get', '/artists/{id}/alerts', buildPage([buildAlert()]));

    await user.press(screen.getByLabelText(label));

    expect(await screen.findByText(heading)).toBeOnTheScreen();
  });

  it('of a mismatch open its move', async () => {
    const firstAlert = buildAlert({
      type: 'move_mismatch',
      kind: 'move_mismatch',
      moveId: 'move-1',
    });
    const { api, user } = await renderAlert(buildAlertGroup({ firstAlert }));
    api.withholdResponse('get', '/moves/{id}');

    await user.press(screen.getByLabelText('Open move'));
    await advanceTime();

    expect(api.getRequests('get', '/moves/{id}')).toMatchObject([
      { path: { id: 'move-1' } },
    ]);
  });

  it.each([
    ['This is mine', 'mine'],
    ["I'm featured on it", 'featured'],
  ])('of a foreign release include "%s"', async (label, claim) => {
    const firstAlert = buildAlert({
      type: 'wrong_credit',
      kind: 'foreign_release',
      readAt: NOW,
    });
    const { api, user } = await renderAlert(buildAlertGroup({ firstAlert }));

    await user.press(screen.getByLabelText(label));
    await user.press(screen.getByLabelText('Stop alerts'));
    await advanceTime();

    expect(api.getRequests('patch', GROUP_ROUTE)).toMatchObject([
      { body: { claim, detectedUntil: firstAlert.detectedAt } },
    ]);
  });

  it('include the report that was already sent', async () => {
    const services = createFakeServices();
    serveReports(services.api, [buildSentReport({ alertGroupId: 'group-1' })]);
    const { user } = await renderAlert(READ_TAKEDOWN, services);

    await user.press(await screen.findByLabelText(/^You reported this/));

    expect(await screen.findByText('What you sent')).toBeOnTheScreen();
  });

  it('remain after a dismissal', async () => {
    await renderAlert({ ...READ_TAKEDOWN, state: 'dismissed' });

    expect(screen.getByLabelText('Start report')).toBeEnabled();
  });

  it('are gone once the problem has ended', async () => {
    const firstAlert = buildAlert({ state: 'resolved', causeEndedAt: NOW });

    await renderAlert(buildAlertGroup({ firstAlert }));

    expect(screen.getByText('Ended today 14:12')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Start report')).toBeNull();
  });
});

describe('closing an alert', () => {
  it.each([
    ['Mark resolved', 'Takedown · Resolved'],
    ['Dismiss', 'Takedown · Dismissed'],
  ])('with "%s" shows its new state', async (label, expectedText) => {
    const { user } = await renderAlert(READ_TAKEDOWN);

    await user.press(screen.getByLabelText(label));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('covers only the alerts that were on screen', async () => {
    const detectedAt = '2027-01-08T13:15:00.123456Z';
    const { api, user } = await renderAlert({ ...READ_TAKEDOWN, detectedAt });

    await user.press(screen.getByLabelText('Dismiss'));
    await advanceTime();

    expect(api.getRequests('patch', GROUP_ROUTE)).toMatchObject([
      { body: { state: 'dismissed', detectedUntil: detectedAt } },
    ]);
  });

  it('says so when a newer alert keeps the group open', async () => {
    const { api, user } = await renderAlert(READ_TAKEDOWN);
    api.respond('patch', GROUP_ROUTE, { ...READ_TAKEDOWN, detectedAt: NOW });

    await user.press(screen.getByLabelText('Dismiss'));

    expect(await screen.findByText(/this alert stays open/)).toBeOnTheScreen();
  });

  it('says that nothing was changed after a failure', async () => {
    const { api, user } = await renderAlert(READ_TAKEDOWN);
    api.respondWithError('patch', GROUP_ROUTE);

    await user.press(screen.getByLabelText('Dismiss'));

    expect(
      await screen.findByText(
        "Couldn't close the alert. Nothing was changed. Try again.",
      ),
    ).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    const { services } = await renderAlert(READ_TAKEDOWN);

    await setHasNetwork(services, false);

    expect(screen.getByLabelText('Dismiss')).toBeDisabled();
    expect(
      screen.getByText('Go online to close this alert.'),
    ).toBeOnTheScreen();
  });
});
