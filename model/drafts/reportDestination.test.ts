import { PLATFORMS } from '../../test/fixtures/referenceData';
import { buildRelease } from '../../test/fixtures/releases';
import { buildReport, buildReportSources } from '../../test/fixtures/reports';
import type { Report } from '../report';
import {
  getDefaultDelivery,
  getDestination,
  hasSeveralDistributors,
} from './reportDestination';

const catalog = buildReportSources({
  releases: [
    buildRelease({ distributorId: 'routenote' }),
    buildRelease({ id: 'release-2' }),
  ],
  platforms: PLATFORMS.map(platform =>
    platform.code === 'spotify'
      ? {
          ...platform,
          wrongProfileChannel: { url: 'https://form.example.test' },
        }
      : platform,
  ),
});

it.each<[Partial<Report>, string]>([
  [{ kind: 'missing_release', platforms: ['spotify'] }, 'routenote'],
  [{ kind: 'wrong_details', platforms: ['spotify'] }, 'routenote'],
  [{ kind: 'copy', platforms: ['deezer'] }, 'deezer'],
  [{ kind: 'wrong_profile', platforms: ['spotify'] }, 'spotify'],
  [{ kind: 'wrong_profile', platforms: ['spotify', 'deezer'] }, 'routenote'],
  [
    { kind: 'wrong_profile', platforms: ['deezer'], releaseIds: [] },
    'distrokid',
  ],
])('a report with %j goes to %s', (overrides, expectedId) => {
  const { platform, distributor } = getDestination(
    buildReport(overrides),
    catalog,
  );

  expect(platform ?? distributor?.id).toBe(expectedId);
});

it.each([
  [
    { email: 'a@example.test', formUrl: 'https://form.example.test' },
    { deliveryMethod: 'email', recipient: 'a@example.test' },
  ],
  [
    { formUrl: 'https://form.example.test' },
    { deliveryMethod: 'form', recipient: '' },
  ],
  [{}, { deliveryMethod: 'email', recipient: '' }],
])('the default delivery to %j is %j', (destination, expectedDelivery) => {
  expect(getDefaultDelivery(destination)).toEqual(expectedDelivery);
});

it('detects releases of different distributors', () => {
  const report = buildReport({ releaseIds: ['release-1', 'release-2'] });

  expect(hasSeveralDistributors(report, catalog)).toBe(true);
});
