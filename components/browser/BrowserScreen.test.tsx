import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

const DASHBOARD_URL = 'https://artists.example.test/spotify';
const LINKED_URL = 'https://www.help.example.test/article';
const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/signin';

async function openDashboard() {
  const services = createFakeServices();
  const user = await renderApp(services, 'tools/dashboards');
  await user.press(
    await screen.findByRole('link', { name: /^Spotify for Artists/ }),
  );
  const webPage = await screen.findByLabelText('Web page');
  return { services, webPage };
}

it("opens the platform's site from Dashboards", async () => {
  const { webPage } = await openDashboard();

  expect(webPage).toHaveTextContent(DASHBOARD_URL);
});

it('has no password field', async () => {
  await openDashboard();

  expect(screen.UNSAFE_queryAllByProps({ secureTextEntry: true })).toHaveLength(
    0,
  );
});

it('shows the host of the current page', async () => {
  const { webPage } = await openDashboard();

  fireEvent(webPage, 'followLink', LINKED_URL);

  expect(
    screen.getByRole('heading', { name: 'help.example.test' }),
  ).toBeVisible();
});

it('shows the progress of a loading page', async () => {
  const { webPage } = await openDashboard();

  fireEvent(webPage, 'progress', 0.4);

  expect(
    screen.getByRole('progressbar', { name: 'Loading page' }),
  ).toHaveAccessibilityValue({ now: 40 });
});

it('returns to the previous page', async () => {
  const { webPage } = await openDashboard();
  fireEvent(webPage, 'followLink', LINKED_URL);

  await pressButton('Previous page');

  expect(webPage).toHaveTextContent(DASHBOARD_URL);
});

it("opens the current page in the phone's browser", async () => {
  const { services, webPage } = await openDashboard();
  fireEvent(webPage, 'followLink', LINKED_URL);

  await pressButton('Open in browser');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(LINKED_URL);
});

it("suggests the phone's browser on Google's sign-in page", async () => {
  const { webPage } = await openDashboard();

  fireEvent(webPage, 'followLink', GOOGLE_SIGN_IN_URL);

  expect(
    screen.getByText("Google doesn't allow sign-in inside apps."),
  ).toBeVisible();
});

it("restarts a Google sign-in from the dashboard in the phone's browser", async () => {
  const { services, webPage } = await openDashboard();
  fireEvent(webPage, 'followLink', GOOGLE_SIGN_IN_URL);

  await pressButton('Open in browser');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(DASHBOARD_URL);
});

it('says when a page fails to load', async () => {
  const { webPage } = await openDashboard();

  fireEvent(webPage, 'error');

  expect(screen.getByText("Couldn't load this page")).toBeVisible();
});

it('retries the page that failed', async () => {
  const { webPage } = await openDashboard();
  fireEvent(webPage, 'followLink', LINKED_URL);
  fireEvent(webPage, 'error');

  await pressButton('Try again');

  expect(screen.getByLabelText('Web page')).toHaveTextContent(LINKED_URL);
});
