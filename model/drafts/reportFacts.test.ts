import { buildAlert } from '../../test/fixtures/alerts';
import {
  buildReport,
  buildReportSources,
  COPY_FACTS,
} from '../../test/fixtures/reports';
import { resolveFacts } from './reportFacts';

it('reuses only the contact details of an earlier copy notice', () => {
  const sources = buildReportSources({
    reports: [buildReport({ id: 'report-0', kind: 'copy', facts: COPY_FACTS })],
  });

  expect(resolveFacts(buildReport({ kind: 'copy' }), sources)).toEqual({
    distributorAccount: 'owner@example.test',
    legalName: 'Robin Vale',
    postalAddress: '1 Pier Road, Portsea',
    phoneNumber: '+1 555 0100',
  });
});

it('takes links only from the alerts of the selected platforms', () => {
  const alerts = (['spotify', 'deezer'] as const).map(platform =>
    buildAlert({
      platform,
      evidence: { profileUrl: `https://${platform}.example.test/me` },
    }),
  );
  const report = buildReport({ kind: 'wrong_profile', platforms: ['deezer'] });

  expect(resolveFacts(report, buildReportSources({ alerts })).profileUrl).toBe(
    'https://deezer.example.test/me',
  );
});

it('keeps a field empty after the user cleared it', () => {
  const report = buildReport({ facts: { distributorAccount: '' } });

  expect(resolveFacts(report, buildReportSources()).distributorAccount).toBe(
    '',
  );
});
