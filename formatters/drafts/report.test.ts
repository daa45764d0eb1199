import { buildAlert } from '../../test/fixtures/alerts';
import { PLATFORMS } from '../../test/fixtures/referenceData';
import {
  buildReport,
  buildReportSources,
  COPY_FACTS,
} from '../../test/fixtures/reports';
import { draftReport } from './report';

describe('a copy notice', () => {
  const report = buildReport({ kind: 'copy', facts: COPY_FACTS });

  it.each([
    ['a signature', 'Electronic signature: Robin Vale'],
    ['the protected work', 'Night Ferry (ISRC ZZTST2600002)'],
    [
      'the location of the copy',
      '2. The infringing material\nhttps://music.example.test/copy/1',
    ],
    ['a reasoned explanation', 'It is my recording of Night Ferry.'],
    [
      'contact details',
      'Name: Robin Vale\nAddress: 1 Pier Road, Portsea\nPhone: +1 555 0100\nEmail: owner@example.test',
    ],
    [
      'the good-faith statement',
      'not authorized by the copyright owner, its agent or the law',
    ],
    [
      'the accuracy statement',
      'is accurate, and I believe in good faith that it is complete',
    ],
    ['the statement of authority', 'Under penalty of perjury, I am the owner'],
  ])('has %s', (_, expectedText) => {
    expect(draftReport(report, buildReportSources()).body).toContain(
      expectedText,
    );
  });

  it('does not name the original as the infringing material in its subject', () => {
    expect(draftReport(report, buildReportSources()).subject).toBe(
      'Copyright infringement notice: unauthorized copy of Low Tide Radio by Harbor Lanterns',
    );
  });

  it('omits a statement that the user has not ticked', () => {
    const facts = { ...COPY_FACTS, isAccurateAndAuthorized: false };

    expect(
      draftReport({ ...report, facts }, buildReportSources()).body,
    ).not.toContain('perjury');
  });
});

it("asks for another artist's release to be moved, without a copyright claim", () => {
  const report = buildReport({
    kind: 'wrong_profile',
    releaseIds: [],
    facts: { contentTitle: 'Midnight Drive' },
  });
  const alert = buildAlert({
    releaseId: undefined,
    evidence: {
      url: 'https://music.example.test/foreign',
      profileUrl: 'https://music.example.test/me',
      recordings: [{ title: 'Midnight Drive', isrc: '' }],
    },
  });

  expect(draftReport(report, buildReportSources({ alerts: [alert] })).body)
    .toBe(`Hello,

The release below appears on my artist profile on Deezer, but it is not my music.

Please have it moved off my profile and onto the right artist's. This is a request to correct the artist mapping, not a copyright claim.

Artist: Harbor Lanterns
Account: owner@example.test
My profile: https://music.example.test/me

Release that is not mine: Midnight Drive
Link: https://music.example.test/foreign
Tracks: Midnight Drive

Thank you,
Harbor Lanterns`);
});

it('names both profiles of a release filed under a namesake', () => {
  const evidence = {
    profileUrl: 'https://music.example.test/me',
    foundProfileUrl: 'https://music.example.test/namesake',
  };
  const sources = buildReportSources({ alerts: [buildAlert({ evidence })] });

  expect(
    draftReport(buildReport({ kind: 'wrong_profile' }), sources).body,
  ).toContain(
    'Correct profile: https://music.example.test/me\nWrong profile: https://music.example.test/namesake',
  );
});

it('omits the distributor account from a mapping request to a platform', () => {
  const platforms = PLATFORMS.map(platform => ({
    ...platform,
    wrongProfileChannel: { url: 'https://form.example.test' },
  }));

  const { body } = draftReport(
    buildReport({ kind: 'wrong_profile' }),
    buildReportSources({ platforms }),
  );

  expect(body).not.toContain('Account:');
});

it('puts each changed detail beside its correct value', () => {
  const alert = buildAlert({
    evidence: {
      changes: [
        { field: 'title', before: 'Low Tide Radio', after: 'Low Tide' },
      ],
    },
  });

  const { body } = draftReport(
    buildReport({ kind: 'wrong_details' }),
    buildReportSources({ alerts: [alert] }),
  );

  expect(body).toContain(
    'Title\nShown now: Low Tide\nShould be: Low Tide Radio',
  );
});

it.each([
  ['2026-02-13', 'Should be: 13 Feb 2026'],
  ['Feb 13th, 2026', 'Should be: Feb 13th, 2026'],
])('writes the corrected date %s as "%s"', (before, expectedLine) => {
  const report = buildReport({
    kind: 'wrong_details',
    facts: { corrections: [{ field: 'date', before, after: '' }] },
  });

  expect(draftReport(report, buildReportSources()).body).toContain(
    expectedLine,
  );
});
