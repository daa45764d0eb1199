import { screen } from '@testing-library/react-native';
import type { Move } from '../../model/move';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildMove } from '../../test/fixtures/moves';
import { buildPage } from '../../test/fixtures/page';
import { pressButton } from '../../test/pressButton';
import { renderApp, setHasNetwork } from '../../test/renderApp';

async function renderMoveList(moves: Move[]) {
  const services = createFakeServices();
  services.api.respond('get', '/artists/{id}/moves', buildPage(moves));
  await renderApp(services, 'tools/moves');
  await screen.findByRole('button', { name: 'Start move' });
  return services;
}

it('explains an empty list', async () => {
  await renderMoveList([]);

  expect(screen.getByText('No moves yet')).toBeVisible();
});

it.each([
  ['Watching', buildMove()],
  ['Watching · overdue', buildMove({ isOverdue: true })],
  ['ISRCs differ', buildMove({ state: 'matched', verdict: 'isrc_warning' })],
  ['Ready to finish', buildMove({ state: 'matched', verdict: 'ready' })],
  ['Finished', buildMove({ state: 'done', verdict: 'ready' })],
])('labels a move "%s"', async (expectedLabel, move) => {
  await renderMoveList([move]);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it('opens a listed move offline', async () => {
  const services = await renderMoveList([buildMove()]);
  await setHasNetwork(services, false);

  await pressButton(/^Low Tide Radio/);

  expect(screen.getByText('198704112335')).toBeVisible();
});
