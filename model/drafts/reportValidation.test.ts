import { buildRelease } from '../../test/fixtures/releases';
import {
  buildReport,
  buildReportSources,
  COPY_FACTS,
} from '../../test/fixtures/reports';
import type { Report } from '../report';
import { validateStep } from './reportValidation';

const ORIGINAL_URL = 'https://music.example.test/deezer/release-1';
const sources = buildReportSources({ releaseDetails: [buildRelease()] });

function buildCopyNotice(contentUrl: string): Partial<Report> {
  return { kind: 'copy', step: 2, facts: { ...COPY_FACTS, contentUrl } };
}

it.each<[string, Partial<Report>, string[]]>([
  [
    'an empty scope',
    { step: 1, releaseIds: [], platforms: [] },
    ['releaseIds', 'platforms'],
  ],
  [
    'a wrong-profile report without a release',
    { kind: 'wrong_profile', step: 1, releaseIds: [] },
    [],
  ],
  [
    'a copy notice without facts',
    { kind: 'copy', step: 2 },
    Object.keys(COPY_FACTS),
  ],
  ['a link without a scheme', buildCopyNotice('music.example.test/copy/1'), []],
  [
    'a link in share text',
    buildCopyNotice('Listen: https://music.example.test/copy/1 '),
    [],
  ],
  [
    'a title in place of a link',
    buildCopyNotice('Night Ferry'),
    ['contentUrl'],
  ],
  ['the original as the copy', buildCopyNotice(ORIGINAL_URL), ['contentUrl']],
  [
    "the original's share link as the copy",
    buildCopyNotice(`${ORIGINAL_URL}?si=1`),
    ['contentUrl'],
  ],
  [
    "a copy whose ID starts with the original's",
    buildCopyNotice(`${ORIGINAL_URL}0`),
    [],
  ],
  ['no correction', { kind: 'wrong_details', step: 2 }, ['corrections']],
  [
    'a correction without its value',
    {
      kind: 'wrong_details',
      step: 2,
      facts: { corrections: [{ field: 'title', before: ' ', after: 'X' }] },
    },
    ['corrections'],
  ],
  ['a padded recipient', { recipient: ' Agent@Example.test ' }, []],
  [
    'two recipients',
    { recipient: 'a@example.test,b@example.test' },
    ['recipient'],
  ],
  ['a blank body', { body: ' \n' }, ['body']],
])('validates %s', (_, overrides, expectedFields) => {
  const report = buildReport(overrides);

  expect(Object.keys(validateStep(report, sources))).toEqual(expectedFields);
});
