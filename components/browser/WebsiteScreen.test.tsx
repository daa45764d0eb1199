import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildWorkspace } from '../../test/fixtures/workspace';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

/** The past-due banner links to the website. Each link has a new number. */
async function renderPlanBanner() {
  const services = createFakeServices();
  const { api } = services;
  api.respond('get', '/workspace', buildWorkspace({ planStatus: 'past_due' }));
  api.respond('post', '/web-links', () => ({
    url: `https://api.example.test/web/link-${api.getRequests('post', '/web-links').length}`,
  }));
  await renderApp(services, 'tools');
  return services;
}

it('requests one link to the page', async () => {
  const { api } = await renderPlanBanner();

  await pressButton('Review on website');

  expect(api.getRequests('post', '/web-links')).toMatchObject([
    { body: { page: 'plan' } },
  ]);
});

it('retries with a new link', async () => {
  await renderPlanBanner();
  await pressButton('Review on website');
  fireEvent(screen.getByLabelText('Web page'), 'error');

  await pressButton('Try again');

  expect(screen.getByLabelText('Web page')).toHaveTextContent(
    'https://api.example.test/web/link-2',
  );
});

it("opens a new link in the phone's browser", async () => {
  const { linkOpener } = await renderPlanBanner();
  await pressButton('Review on website');

  await pressButton('Open in browser');

  expect(linkOpener.openUrl).toHaveBeenCalledWith(
    'https://api.example.test/web/link-2',
  );
});

it('shows the load error when no link can be created', async () => {
  const { api } = await renderPlanBanner();
  api.respondWithError('post', '/web-links');

  await pressButton('Review on website');

  expect(screen.getByText("Couldn't load this page")).toBeVisible();
});

it('shows changes made on the website after it closes', async () => {
  const { api } = await renderPlanBanner();
  await pressButton('Review on website');
  api.respond('get', '/workspace', buildWorkspace({ planStatus: 'active' }));

  await pressButton('Close');

  expect(screen.getByText('No reports yet')).toBeVisible();
  expect(screen.queryByText(/past due/)).toBeNull();
});
