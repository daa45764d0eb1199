import { buildAlert, buildAlertGroup } from '../../test/fixtures/alerts';
import { buildRelease } from '../../test/fixtures/releases';
import {
  buildReport,
  buildReportSources,
  COPY_FACTS,
} from '../../test/fixtures/reports';
import type { ReportScope } from '../report';
import {
  changeScope,
  getAlertOrigin,
  getReleaseOrigin,
  reopenReport,
} from './reportCreation';

const catalog = buildReportSources();

it.each([
  ['takedown', 'missing_release'],
  ['wrong_credit', 'wrong_profile'],
  ['detail_change', 'wrong_details'],
  ['move_mismatch', undefined],
] as const)('a %s alert leads to the report kind %s', (type, expectedKind) => {
  expect(getAlertOrigin([buildAlert({ type })])?.kind).toBe(expectedKind);
});

it('omits the closed alerts of an open group', () => {
  const closedAlert = buildAlert({ platform: 'tidal', state: 'resolved' });

  expect(getAlertOrigin([closedAlert, buildAlert()])?.platforms).toEqual([
    'deezer',
  ]);
});

it('omits the alerts of a closed group whose cause has ended', () => {
  const endedAlert = buildAlert({
    state: 'resolved',
    releaseId: 'release-2',
    platform: 'tidal',
    causeEndedAt: '2027-01-08T14:00:00Z',
  });

  const origin = getAlertOrigin([
    endedAlert,
    buildAlert({ state: 'dismissed' }),
  ]);

  expect(origin).toMatchObject({
    releaseIds: ['release-1'],
    platforms: ['deezer'],
  });
});

it("links a report from a release to the release's open alert of that kind", () => {
  const group = buildAlertGroup({
    firstAlert: buildAlert({ type: 'detail_change', platform: 'tidal' }),
  });

  const origin = getReleaseOrigin('wrong_details', buildRelease(), [group]);

  expect(origin).toMatchObject({
    alertGroupId: 'group-1',
    platforms: ['tidal'],
  });
});

it('keeps a typed recipient while the destination is the same', () => {
  const report = buildReport({ recipient: 'agent@example.test' });

  expect(changeScope(report, { platforms: ['tidal'] }, catalog).recipient).toBe(
    'agent@example.test',
  );
});

it('does not carry an ended problem over to another scope', () => {
  const report = buildReport({ problemState: 'ended' });

  expect(
    changeScope(report, { platforms: ['tidal'] }, catalog).problemState,
  ).toBe('unknown');
});

it('replaces the recipient when a copy notice changes platform', () => {
  const report = buildReport({ kind: 'copy' });

  expect(changeScope(report, { platforms: ['tidal'] }, catalog).recipient).toBe(
    'copyright+tidal@example.test',
  );
});

it('reopens a draft at step 1 when its release has left the catalog', () => {
  const report = buildReport({
    releaseIds: ['removed-release'],
    step: 4,
    state: 'ready',
  });

  expect(reopenReport(report, catalog)).toMatchObject({
    releaseIds: [],
    step: 1,
    state: 'draft',
  });
});

it.each<[Partial<ReportScope>, boolean]>([
  [{ releaseIds: ['release-2'] }, false],
  [{ platforms: ['tidal'] }, false],
  [{ platforms: ['deezer'] }, true],
])('after the change %j, the sworn statements are %s', (changes, expected) => {
  const report = buildReport({ kind: 'copy', facts: COPY_FACTS });

  expect(changeScope(report, changes, catalog).facts).toMatchObject({
    hasGoodFaithBelief: expected,
    isAccurateAndAuthorized: expected,
  });
});
