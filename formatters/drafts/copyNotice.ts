import type { Release } from '../../model/release';
import type { ReportFacts, ReportScope, ReportText } from '../../model/report';
import {
  ACCURACY_STATEMENT,
  GOOD_FAITH_STATEMENT,
} from '../../model/drafts/reportFields';
import {
  listReleaseUrls,
  type ReportSources,
} from '../../model/drafts/reportSources';
import { formatPlatformNames } from '../platforms';
import {
  formatFact,
  formatRecordings,
  formatReleaseFacts,
  joinLines,
  joinParagraphs,
} from './parts';

/** Has each element of 17 U.S.C. 512(c)(3)(A) and of Article 16(2) of the Digital Services Act. */
export function draftCopyNotice(
  release: Release,
  { platforms }: ReportScope,
  facts: ReportFacts,
  sources: ReportSources,
): ReportText {
  const { artist, accountEmail } = sources;
  const originalUrls = listReleaseUrls(sources, release.id, platforms);
  return {
    subject: `Copyright infringement notice: unauthorized copy of ${release.title} by ${artist.name}`,
    body: joinParagraphs(
      `To the copyright agent of ${formatPlatformNames(platforms)},`,
      'This is a notice under 17 U.S.C. § 512(c)(3) (DMCA) and Article 16 of Regulation (EU) 2022/2065 (Digital Services Act). Please remove or disable access to the material in section 2, and confirm when you have done so.',
      joinLines(
        '1. The copyrighted work',
        formatFact('Artist', artist.name),
        formatReleaseFacts(release),
        formatFact('Sound recordings', formatRecordings(release.recordings)),
        formatFact('My original (do not remove)', joinLines(...originalUrls)),
      ),
      joinLines('2. The infringing material', facts.contentUrl?.trim()),
      joinLines('3. Why it infringes my copyright', facts.explanation?.trim()),
      joinLines(
        '4. My contact details',
        formatFact('Name', facts.legalName),
        formatFact('Address', facts.postalAddress),
        formatFact('Phone', facts.phoneNumber),
        formatFact('Email', accountEmail),
      ),
      joinLines(
        '5. Statements',
        facts.hasGoodFaithBelief && GOOD_FAITH_STATEMENT,
        facts.isAccurateAndAuthorized && ACCURACY_STATEMENT,
      ),
      formatFact('Electronic signature', facts.signature),
    ),
  };
}
