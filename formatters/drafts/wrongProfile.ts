import type { Release } from '../../model/release';
import type { ReportFacts, ReportScope, ReportText } from '../../model/report';
import { isForDistributor } from '../../model/drafts/reportDestination';
import {
  listReleaseUrls,
  type ReportSources,
} from '../../model/drafts/reportSources';
import { formatPlatformNames, formatPlatformSummary } from '../platforms';
import {
  formatFact,
  formatLetter,
  formatRecordings,
  formatReleaseDetails,
  joinLines,
} from './parts';

export function draftForeignRelease(
  scope: ReportScope,
  facts: ReportFacts,
  sources: ReportSources,
): ReportText {
  const { platforms } = scope;
  const { artist } = sources;
  return {
    subject: `Wrong release on the ${artist.name} profile (${formatPlatformSummary(platforms)})`,
    body: formatLetter(
      artist.name,
      `The release below appears on my artist profile on ${formatPlatformNames(platforms)}, but it is not my music.`,
      "Please have it moved off my profile and onto the right artist's. This is a request to correct the artist mapping, not a copyright claim.",
      joinLines(
        formatFact('Artist', artist.name),
        isForDistributor(scope, sources) &&
          formatFact('Account', facts.distributorAccount),
        formatFact('My profile', facts.profileUrl),
      ),
      joinLines(
        formatFact('Release that is not mine', facts.contentTitle),
        formatFact('UPC', facts.contentUpc),
        formatFact('Link', facts.contentUrl),
        formatFact('Tracks', formatRecordings(facts.recordings)),
      ),
    ),
  };
}

export function draftMisfiledRelease(
  release: Release,
  scope: ReportScope,
  facts: ReportFacts,
  sources: ReportSources,
): ReportText {
  const { platforms } = scope;
  const { artist } = sources;
  return {
    subject: `${release.title} is on the wrong artist profile on ${formatPlatformSummary(platforms)} (UPC ${release.upc})`,
    body: formatLetter(
      artist.name,
      `My release “${release.title}” is filed under another artist's profile on ${formatPlatformNames(platforms)}.`,
      'Please have it moved to my profile without taking it down.',
      joinLines(
        formatFact('Artist', artist.name),
        isForDistributor(scope, sources) &&
          formatFact('Account', facts.distributorAccount),
        formatFact('Correct profile', facts.profileUrl),
        formatFact('Wrong profile', facts.wrongProfileUrl),
      ),
      formatReleaseDetails(
        release,
        listReleaseUrls(sources, release.id, platforms),
      ),
    ),
  };
}
