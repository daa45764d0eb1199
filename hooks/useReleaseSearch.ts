import { useEffect, useMemo, useState } from 'react';
import type { Release } from '../model/release';
import { createReleaseSearch } from '../model/releaseSearch';

const DEBOUNCE_DELAY_MS = 120;

/** Searches after a pause in typing. The index is built once per catalog. */
export function useReleaseSearch(
  releases: readonly Release[],
  searchText: string,
): Release[] {
  const [debouncedText, setDebouncedText] = useState(searchText);
  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedText(searchText),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [searchText]);

  const searchReleases = useMemo(
    () => createReleaseSearch(releases),
    [releases],
  );
  return useMemo(
    () => searchReleases(debouncedText),
    [searchReleases, debouncedText],
  );
}
