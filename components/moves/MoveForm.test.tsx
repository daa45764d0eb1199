import { fireEvent, screen } from '@testing-library/react-native';
import type { Move } from '../../model/move';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildMove } from '../../test/fixtures/moves';
import { buildPage } from '../../test/fixtures/page';
import { pressButton } from '../../test/pressButton';
import { renderApp, setHasNetwork } from '../../test/renderApp';
import { selectPickerValue } from '../../test/selectPickerValue';

async function openFormFromRelease(moves: Move[] = []) {
  const services = createFakeServices();
  services.api.respond('get', '/artists/{id}/moves', buildPage(moves));
  services.api.respond('post', '/moves', buildMove());
  services.api.respond('get', '/moves/{id}', buildMove());
  await renderApp(services, 'releases/release-1');
  await pressButton('Start move');
  return services;
}

it('creates a move with the chosen values', async () => {
  const { api } = await openFormFromRelease();
  await selectPickerValue('New distributor', 'routenote');
  await pressButton('Expected date, 22 Jan 2027');
  fireEvent(screen.getByLabelText('Date picker'), 'select', '2027-02-01');

  await pressButton('Start move');

  expect(api.getRequests('post', '/moves')).toMatchObject([
    {
      body: {
        releaseId: 'release-1',
        reason: 'distributor_switch',
        newDistributorId: 'routenote',
        expectedDate: '2027-02-01',
      },
    },
  ]);
});

it('opens the started move', async () => {
  await openFormFromRelease();
  await selectPickerValue('New distributor', 'routenote');

  await pressButton('Start move');

  expect(screen.getByText('Move kit')).toBeVisible();
});

it('opens a move whose response was lost', async () => {
  const { api } = await openFormFromRelease();
  await selectPickerValue('New distributor', 'routenote');
  api.respondWithTimeout('post', '/moves');
  api.respond('get', '/artists/{id}/moves', buildPage([buildMove()]));

  await pressButton('Start move');

  expect(await screen.findByText('Move kit')).toBeVisible();
});

it('asks for a distributor', async () => {
  await openFormFromRelease();

  await pressButton('Start move');

  expect(
    screen.getByText('Choose who delivers the new version.'),
  ).toBeVisible();
});

it('says that a failed start changed nothing', async () => {
  const { api } = await openFormFromRelease();
  await selectPickerValue('New distributor', 'routenote');
  api.respondWithError('post', '/moves');

  await pressButton('Start move');

  expect(
    screen.getByText(
      "Couldn't start the move. Nothing was changed. Try again.",
    ),
  ).toBeVisible();
});

it('refuses a second move of a release', async () => {
  await openFormFromRelease([buildMove()]);

  expect(screen.getByRole('button', { name: 'Start move' })).toBeDisabled();
  expect(
    screen.getByText('This release already has a move in progress.'),
  ).toBeVisible();
});

it('disables the start offline, with the reason', async () => {
  const services = await openFormFromRelease();

  await setHasNetwork(services, false);

  expect(screen.getByRole('button', { name: 'Start move' })).toBeDisabled();
  expect(screen.getByText('Go online to start a move.')).toBeVisible();
});
