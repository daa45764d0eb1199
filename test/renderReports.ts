import type { Report } from '../model/report';
import { createFakeServices } from './fakes/createFakeServices';
import { serveReports } from './fakes/serveReports';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

/** Launches the app on the Reports list. */
export async function renderReportList(
  reports: Report[] = [],
  services = createFakeServices(),
) {
  const listStoredReports = serveReports(services.api, reports);
  const user = await renderApp(services, 'tools/reports');
  return { user, services, listStoredReports };
}

/** Opens a report about "Low Tide Radio" from the list. */
export async function renderReport(
  report: Report,
  services = createFakeServices(),
) {
  const result = await renderReportList([report], services);
  await pressButton(/^Low Tide Radio/);
  return result;
}
