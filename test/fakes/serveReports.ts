import type { Report } from '../../model/report';
import { buildPage } from '../fixtures/page';
import { buildReport } from '../fixtures/reports';
import { ErrorResponse, type FakeApi } from './FakeApi';

/** Answers the report routes from memory. Returns a function that lists the stored reports. */
export function serveReports(api: FakeApi, initialReports: Report[] = []) {
  const reportsById = new Map(
    initialReports.map(report => [report.id, report]),
  );
  const listStoredReports = () => [...reportsById.values()];

  function storeReport(report: Report) {
    reportsById.set(report.id, report);
    return report;
  }

  api.respond('get', '/artists/{id}/reports', () =>
    buildPage(listStoredReports()),
  );
  api.respond('post', '/reports', ({ body }) => storeReport(buildReport(body)));
  api.respond('patch', '/reports/{id}', ({ path, body }) => {
    const storedReport = reportsById.get(path.id);
    if (!storedReport) {
      throw new ErrorResponse(404, { code: 'not_found' });
    }
    return storeReport({ ...storedReport, ...body });
  });
  api.respond('delete', '/reports/{id}', ({ path }) => {
    reportsById.delete(path.id);
  });
  return listStoredReports;
}
