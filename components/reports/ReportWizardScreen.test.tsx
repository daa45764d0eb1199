import { screen } from '@testing-library/react-native';
import type { Alert } from '../../model/alert';
import { PLATFORM_CODES } from '../../model/platform';
import type { Release } from '../../model/release';
import type { Report } from '../../model/report';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { serveReports } from '../../test/fakes/serveReports';
import { buildAlert, buildAlertGroup } from '../../test/fixtures/alerts';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { buildReport } from '../../test/fixtures/reports';
import { pressButton } from '../../test/pressButton';
import { renderAlert } from '../../test/renderAlert';
import { renderApp, setHasNetwork } from '../../test/renderApp';

interface AlertOptions {
  alerts?: Alert[];
  releases?: Release[];
  reports?: Report[];
}

async function renderAlertWithCatalog({
  alerts = [buildAlert()],
  releases = [buildRelease()],
  reports,
}: AlertOptions = {}) {
  const services = createFakeServices();
  const group = buildAlertGroup({
    firstAlert: alerts[0],
    alertCount: alerts.length,
    readAt: '2027-01-08T14:00:00Z',
  });
  services.api.respond('get', '/artists/{id}/alerts', buildPage(alerts));
  services.api.respond('get', '/artists/{id}/releases', buildPage(releases));
  const listStoredReports = serveReports(services.api, reports);
  await renderAlert(group, services);
  return { services, listStoredReports };
}

async function startReportAndReview() {
  await pressButton('Start report');
  await pressButton('Continue');
  await pressButton('Continue');
}

it("drafts a takedown's report with its evidence and no typing", async () => {
  await renderAlertWithCatalog();

  await startReportAndReview();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /Last seen playable: 8 Jan 2027, 12:05 UTC/,
  );
});

it('drafts from an alert offline', async () => {
  const { services } = await renderAlertWithCatalog();
  await setHasNetwork(services, false);

  await startReportAndReview();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /is no longer on Deezer/,
  );
});

it('gives one report that lists all 20 releases gone from 8 platforms', async () => {
  const releases = Array.from({ length: 20 }, (_, index) =>
    buildRelease({ id: `release-${index + 1}`, title: `Title ${index + 1}` }),
  );
  const alerts = releases.flatMap(({ id: releaseId }) =>
    PLATFORM_CODES.map(platform =>
      buildAlert({ id: `${releaseId}-${platform}`, releaseId, platform }),
    ),
  );
  const { listStoredReports } = await renderAlertWithCatalog({
    alerts,
    releases,
  });

  await startReportAndReview();

  const releaseCounts = listStoredReports().map(
    ({ body }) => body.match(/^Release: /gm)?.length,
  );
  expect(releaseCounts).toEqual([20]);
});

it("reopens an alert's unsent draft instead of starting another", async () => {
  await renderAlertWithCatalog({
    reports: [buildReport({ alertGroupId: 'group-1' })],
  });

  await pressButton('Start report');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Stored body');
});

it('selects the platforms on which a release is missing', async () => {
  const services = createFakeServices();
  const release = buildRelease({
    listingOverrides: { tidal: { state: 'missing' } },
  });
  services.api.respond('get', '/artists/{id}/releases', buildPage([release]));
  services.api.respond('get', '/releases/{id}', release);
  await renderApp(services, 'releases/release-1');
  await pressButton('Start report');

  await pressButton(/^Missing release/);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /^TIDAL/,
  );
});
