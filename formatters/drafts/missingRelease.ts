import type { Release } from '../../model/release';
import type { ReportFacts, ReportScope, ReportText } from '../../model/report';
import {
  listAbsences,
  type Absence,
  type AbsenceType,
} from '../../model/drafts/reportAbsences';
import {
  listReportedReleases,
  type ReportSources,
} from '../../model/drafts/reportSources';
import { formatCountry } from '../markets';
import {
  formatPlatformNames,
  formatPlatformSummary,
  PLATFORM_NAMES,
} from '../platforms';
import {
  formatFact,
  formatLetter,
  formatRecordings,
  formatReleaseFacts,
  formatUtcTime,
  joinLines,
  joinParagraphs,
} from './parts';

interface AbsenceWording {
  label: string;
  /** Completes "The release … Deezer". */
  predicate: string;
  /** `object` is "it" or "each release". */
  formatRequest(object: string): string;
}

export const ABSENCE_WORDING: Record<AbsenceType, AbsenceWording> = {
  removed: {
    label: 'No longer available',
    predicate: 'is no longer on',
    formatRequest: object =>
      `Please tell me the reason for the removal and deliver ${object} again with the same UPC and ISRCs.`,
  },
  blocked: {
    label: 'Blocked in my country',
    predicate: 'is blocked in my country on',
    formatRequest: object =>
      `Please check the territories in the delivery and make ${object} available in the country below.`,
  },
  unplayable: {
    label: 'Listed, but not every track plays',
    predicate: "can't be played in full on",
    formatRequest: () =>
      "Please tell me why, and deliver each track that doesn't play again with the same ISRC.",
  },
  no_show: {
    label: 'Not live after its release date',
    predicate: 'is past its release date but not live on',
    formatRequest: object =>
      `Please check the status of the delivery and tell me when ${object} will be live.`,
  },
  not_found: {
    label: 'Not found',
    predicate: 'is missing from',
    formatRequest: object =>
      `Please check the status of the delivery and, if needed, deliver ${object} again with the same UPC and ISRCs.`,
  },
};

export function draftMissingRelease(
  scope: ReportScope,
  facts: ReportFacts,
  sources: ReportSources,
): ReportText {
  const { artist } = sources;
  const releases = listReportedReleases(scope, sources);
  const absences = listAbsences(scope, sources);
  const onlyRelease = releases.length === 1 ? releases[0] : undefined;
  const { subject, opening, details } = onlyRelease
    ? describeOneRelease(onlyRelease, absences)
    : describeSeveralReleases(releases, absences, scope, artist.name);
  const requests = groupByType(absences).map(({ wording }) =>
    wording.formatRequest(onlyRelease ? 'it' : 'each release'),
  );

  return {
    subject,
    body: formatLetter(
      artist.name,
      facts.hasNotRequestedTakedown
        ? `${opening} I did not request a takedown.`
        : opening,
      joinLines(...requests),
      joinLines(
        formatFact('Artist', artist.name),
        formatFact('Account', facts.distributorAccount),
        absences.some(absence => absence.isObserved) &&
          `Availability was checked in ${formatCountry(artist.market)}.`,
      ),
      details,
    ),
  };
}

interface ProblemDescription {
  subject: string;
  opening: string;
  details: string;
}

function describeOneRelease(
  release: Release,
  absences: Absence[],
): ProblemDescription {
  function formatProblem(
    formatPlatforms: typeof formatPlatformSummary,
  ): string {
    return groupByType(absences)
      .map(
        ({ wording, platforms }) =>
          `${wording.predicate} ${formatPlatforms(platforms)}`,
      )
      .join(', and ');
  }

  return {
    subject: `${release.title} ${formatProblem(formatPlatformSummary)} (UPC ${release.upc})`,
    opening: `My release “${release.title}” ${formatProblem(formatPlatformNames)}.`,
    details: joinParagraphs(
      formatReleaseFacts(release),
      ...absences.map(formatAbsence),
      formatFact('Tracks on the release', formatRecordings(release.recordings)),
    ),
  };
}

function describeSeveralReleases(
  releases: Release[],
  absences: Absence[],
  { platforms }: ReportScope,
  artistName: string,
): ProblemDescription {
  const releaseSummaries = releases.map(release =>
    formatReleaseSummary(
      release,
      absences.filter(absence => absence.release === release),
    ),
  );
  return {
    subject: `${releases.length} releases by ${artistName} are unavailable (${formatPlatformSummary(platforms)})`,
    opening: `${releases.length} of my releases are unavailable. Each is listed below with the platforms affected.`,
    details: joinParagraphs(...releaseSummaries),
  };
}

function formatAbsence(absence: Absence): string {
  return joinLines(
    formatFact(
      PLATFORM_NAMES[absence.platform],
      ABSENCE_WORDING[absence.type].label,
    ),
    formatFact("Doesn't play", formatRecordings(absence.recordings)),
    formatFact('Last seen playable', formatUtcTime(absence.lastSeenAt)),
    formatFact('First found unavailable', formatUtcTime(absence.firstMissedAt)),
    formatFact('Link', absence.url),
  );
}

// One paragraph per release keeps a whole catalog readable.
function formatReleaseSummary(release: Release, absences: Absence[]): string {
  const isrcs = release.recordings.flatMap(({ isrc }) => isrc || []);
  const [firstMissedAt] = absences
    .flatMap(absence => absence.firstMissedAt ?? [])
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  return joinLines(
    formatReleaseFacts(release),
    formatFact('ISRCs', isrcs.join(', ')),
    ...groupByType(absences).map(({ wording, platforms }) =>
      formatFact(wording.label, formatPlatformNames(platforms)),
    ),
    ...absences.map(({ platform, recordings }) =>
      formatFact(
        `Doesn't play on ${PLATFORM_NAMES[platform]}`,
        formatRecordings(recordings),
      ),
    ),
    formatFact('First found unavailable', formatUtcTime(firstMissedAt)),
  );
}

function groupByType(
  absences: Absence[],
): (Pick<ReportScope, 'platforms'> & { wording: AbsenceWording })[] {
  return [...new Set(absences.map(absence => absence.type))].map(type => ({
    wording: ABSENCE_WORDING[type],
    platforms: absences
      .filter(absence => absence.type === type)
      .map(absence => absence.platform),
  }));
}
