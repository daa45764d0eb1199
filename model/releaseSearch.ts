import Fuse from 'fuse.js';
import type { Release } from './release';
import { createWordMatcher, normalizeSearchText } from './searchText';

const PADDED_UPC_LENGTH = 14;
/** A shorter part of a code occurs in most releases. */
const MIN_CODE_LENGTH = 4;
/** Fuse splits a longer pattern and searches once for each part. */
const MAX_FUZZY_PATTERN_LENGTH = 32;
const MAX_ERRORS_PER_CHARACTER = 0.3;

const CODE_LABEL_PATTERN = /^(upc|ean|isrc|barcode)/;
const CODE_SEPARATOR_PATTERN = /[\s.:#\u2010-\u2015-]/g;
const DIGIT_RUN_PATTERN = /\d{5}/;

type ReleaseSearch = (searchText: string) => Release[];

interface IndexEntry {
  release: Release;
  title: string;
  /** The release's title and its track titles, one per line. */
  allTitles: string;
  codes: string;
}

/**
 * Indexes `releases` for search by title, track, UPC and ISRC. Fuzzy matching is
 * far slower than a substring scan, so it covers only titles and runs only when the scan finds nothing.
 */
export function createReleaseSearch(
  releases: readonly Release[],
): ReleaseSearch {
  const entries = releases.map(createIndexEntry);

  function findEntries(searchText: string): IndexEntry[] {
    const text = normalizeSearchText(searchText);
    const code = normalizeCode(text);
    const hasWords = createWordMatcher(text);
    const matches = entries.filter(
      entry =>
        hasWords(entry.allTitles) ||
        (code.length >= MIN_CODE_LENGTH && entry.codes.includes(code)),
    );
    if (matches.length > 0 || DIGIT_RUN_PATTERN.test(code)) {
      return matches;
    }
    return findSimilarTitles(entries, text.slice(0, MAX_FUZZY_PATTERN_LENGTH));
  }

  return searchText => findEntries(searchText).map(({ release }) => release);
}

/** A title with n errors contains one of n + 1 parts of `pattern` unchanged, so Fuse scores only those titles. */
function findSimilarTitles(
  entries: IndexEntry[],
  pattern: string,
): IndexEntry[] {
  const maxErrorCount = Math.floor(pattern.length * MAX_ERRORS_PER_CHARACTER);
  const parts = splitText(pattern, maxErrorCount + 1);
  const candidates = entries.filter(({ title }) =>
    parts.some(part => title.includes(part)),
  );
  const fuse = new Fuse(candidates, {
    keys: ['title'],
    threshold: MAX_ERRORS_PER_CHARACTER,
    ignoreLocation: true,
  });
  return fuse.search(pattern).map(({ item }) => item);
}

function splitText(text: string, partCount: number): string[] {
  const getOffset = (index: number): number =>
    Math.round((index * text.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    text.slice(getOffset(index), getOffset(index + 1)),
  );
}

function createIndexEntry(release: Release): IndexEntry {
  const { upc, recordings } = release;
  const title = normalizeSearchText(release.title);
  const trackTitles = recordings.map(recording => recording.title).join('\n');
  const isrcs = recordings.map(({ isrc }) => isrc.toLowerCase());
  return {
    release,
    title,
    allTitles: `${title}\n${normalizeSearchText(trackTitles)}`,
    codes: [upc.padStart(PADDED_UPC_LENGTH, '0'), ...isrcs].join(' '),
  };
}

/** "isrc: zz-tst-26-00001" becomes "zztst2600001". */
function normalizeCode(normalizedText: string): string {
  return normalizedText
    .replace(CODE_LABEL_PATTERN, '')
    .replace(CODE_SEPARATOR_PATTERN, '');
}
