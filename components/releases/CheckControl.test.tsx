import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildCheck } from '../../test/fixtures/checks';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { buildWorkspace } from '../../test/fixtures/workspace';
import { advanceTime, renderApp } from '../../test/renderApp';

const RUNNING_CHECK = buildCheck({
  state: 'running',
  platformOverrides: {
    tidal: { state: 'running', foundCount: 0 },
    pandora: { state: 'queued', foundCount: 0 },
  },
});
const PROGRESS_LABEL = '6 of 8 platforms checked';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.respond('post', '/releases/{id}/checks', RUNNING_CHECK);
  services.api.respond('get', '/checks/{id}', RUNNING_CHECK);
});

async function pressCheckNow() {
  const user = await renderApp(services, 'releases/release-1');
  await user.press(await screen.findByLabelText('Check now'));
  await advanceTime();
}

it('shows the progress of a started check', async () => {
  await pressCheckNow();

  expect(screen.getByLabelText(PROGRESS_LABEL)).toBeOnTheScreen();
  expect(screen.getByLabelText('Checking…')).toBeDisabled();
});

it('shows the result after a live update', async () => {
  await pressCheckNow();
  services.api.respond('get', '/checks/{id}', buildCheck());

  services.eventSocket.sendEvent({ topic: 'check', artistId: 'artist-1' });
  await advanceTime();

  expect(screen.getByText('Found on 8 of 8.')).toBeOnTheScreen();
});

it('updates the listings by polling when no live update arrives', async () => {
  await pressCheckNow();
  const release = buildRelease({
    listingOverrides: { deezer: { state: 'missing' } },
  });

  services.api.respond('get', '/checks/{id}', buildCheck());
  services.api.respond('get', '/releases/{id}', release);
  services.api.respond('get', '/artists/{id}/releases', buildPage([release]));

  expect(
    await screen.findByText('Live on 7 of 8 · missing on Deezer'),
  ).toBeOnTheScreen();
});

it('stops polling when the check has finished', async () => {
  services.api.respond('get', '/checks/{id}', buildCheck());
  await pressCheckNow();

  await advanceTime(20_000);

  expect(services.api.getRequests('get', '/checks/{id}')).toHaveLength(1);
});

it('shows the error of a failed check beside the earlier listings', async () => {
  services.api.respond(
    'get',
    '/checks/{id}',
    buildCheck({ state: 'failed', error: 'No platform could be checked.' }),
  );

  await pressCheckNow();

  expect(
    await screen.findByText('No platform could be checked.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Live on 8 of 8')).toBeOnTheScreen();
});

it('follows the running check of a 409', async () => {
  services.api.respondWithError('post', '/releases/{id}/checks', 409, {
    code: 'check_running',
    check: RUNNING_CHECK,
  });

  await pressCheckNow();

  expect(screen.getByLabelText(PROGRESS_LABEL)).toBeOnTheScreen();
});

it('follows a check that was running when the screen opened', async () => {
  services.api.respond(
    'get',
    '/releases/{id}',
    buildRelease({ lastUserCheck: RUNNING_CHECK }),
  );

  await renderApp(services, 'releases/release-1');

  expect(await screen.findByLabelText(PROGRESS_LABEL)).toBeOnTheScreen();
});

it('gives the next allowed time five minutes after a check', async () => {
  services.api.respondWithError('post', '/releases/{id}/checks', 429, {
    code: 'checked_recently',
    nextAllowedAt: '2027-01-08T14:22:00Z',
  });

  await pressCheckNow();

  expect(
    screen.getByText('Checked recently — next allowed at 14:22'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Checking…')).toBeNull();
});

it('says that nothing was changed when the server refuses the check', async () => {
  services.api.respondWithError('post', '/releases/{id}/checks');

  await pressCheckNow();

  expect(
    screen.getByText(
      "Couldn't start the check. Nothing was changed. Try again.",
    ),
  ).toBeOnTheScreen();
});

describe('after a timeout', () => {
  beforeEach(() => {
    services.api.respondWithTimeout('post', '/releases/{id}/checks');
  });

  it('follows the check if the server started it', async () => {
    const user = await renderApp(services, 'releases/release-1');
    services.api.respond(
      'get',
      '/releases/{id}',
      buildRelease({ lastUserCheck: RUNNING_CHECK }),
    );

    await user.press(screen.getByLabelText('Check now'));

    expect(await screen.findByLabelText(PROGRESS_LABEL)).toBeOnTheScreen();
  });

  it('does not mistake an earlier check for the result', async () => {
    services.api.respond(
      'get',
      '/releases/{id}',
      buildRelease({ lastUserCheck: buildCheck() }),
    );

    await pressCheckNow();

    expect(screen.getByText(/so it's unconfirmed/)).toBeOnTheScreen();
  });
});

it('is disabled with the reason when the plan has ended', async () => {
  services.api.respond(
    'get',
    '/workspace',
    buildWorkspace({ planStatus: 'canceled' }),
  );
  const user = await renderApp(services);
  await user.press(await screen.findByLabelText(/read-only/i));

  await user.press(await screen.findByLabelText(/^Low Tide Radio/));
  await advanceTime();

  expect(screen.getByLabelText('Check now')).toBeDisabled();
  expect(
    screen.getByText('Renew your plan to start a check, a report or a move.'),
  ).toBeOnTheScreen();
});
