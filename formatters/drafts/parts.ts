import moment from 'moment';
import type { Recording, Release } from '../../model/release';
import { formatReleaseDate } from '../dates';

type OptionalText = string | false | undefined;

export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

export function joinParagraphs(...paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatLetter(
  senderName: string,
  ...paragraphs: OptionalText[]
): string {
  return joinParagraphs('Hello,', ...paragraphs, `Thank you,\n${senderName}`);
}

/** "Label: value", with a multiline value below its label. An unknown value gives no line. */
export function formatFact(
  label: string,
  value: string | undefined,
): string | undefined {
  const text = value?.trim();
  if (!text) {
    return undefined;
  }
  return text.includes('\n') ? `${label}:\n${text}` : `${label}: ${text}`;
}

export function formatRecordings(recordings: Recording[] = []): string {
  return joinLines(
    ...recordings.map(({ title, isrc }) =>
      isrc ? `${title} (ISRC ${isrc})` : title,
    ),
  );
}

export function formatReleaseFacts({
  title,
  upc,
  originalDate,
}: Pick<Release, 'title' | 'upc' | 'originalDate'>): string {
  return joinLines(
    formatFact('Release', title),
    formatFact('UPC', upc),
    formatFact('Original release date', formatReleaseDate(originalDate)),
  );
}

export function formatReleaseDetails(release: Release, urls: string[]): string {
  return joinLines(
    formatReleaseFacts(release),
    formatFact('Link', joinLines(...urls)),
    formatFact('Tracks', formatRecordings(release.recordings)),
  );
}

/** The reader's time zone is unknown. */
export function formatUtcTime(time: string | undefined): string | undefined {
  return time && moment.utc(time).format('D MMM YYYY, HH:mm [UTC]');
}
