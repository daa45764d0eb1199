import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../formatters/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useReleaseSearch } from '../../hooks/useReleaseSearch';
import {
  isMissingSomewhere,
  sortReleases,
  type Release,
} from '../../model/release';
import { Divider, listContentStyle } from '../../theme/layout';
import { EmptyState } from '../common/EmptyState';
import { ListCell } from '../common/ListCell';
import { ReleaseFilters, type ReleaseSelection } from './ReleaseFilters';
import { ReleaseRow } from './ReleaseRow';

const DEFAULT_SELECTION: ReleaseSelection = {
  searchText: '',
  isMissingOnly: false,
  order: 'date',
};

const renderRelease: ListRenderItem<Release> = ({ item }) => (
  <ReleaseRow release={item} />
);

export function ReleaseList({
  releases,
}: {
  releases: readonly Release[];
}): ReactElement {
  const refreshControl = useRefreshControl();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const { searchText, isMissingOnly, order } = selection;

  const matches = useReleaseSearch(releases, searchText);
  const missingMatches = useMemo(
    () => matches.filter(isMissingSomewhere),
    [matches],
  );
  const shownReleases = useMemo(
    () => sortReleases(isMissingOnly ? missingMatches : matches, order),
    [isMissingOnly, matches, missingMatches, order],
  );
  const isFiltered = shownReleases.length < releases.length;
  useAnnouncement(
    isFiltered
      ? formatCount(shownReleases.length, 'matching release')
      : undefined,
  );

  return (
    <FlashList
      data={shownReleases}
      keyExtractor={release => release.id}
      renderItem={renderRelease}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <ReleaseFilters
          selection={selection}
          releaseCount={matches.length}
          missingCount={missingMatches.length}
          onChange={setSelection}
        />
      }
      ListEmptyComponent={
        <NoMatches
          hasSearchMatch={matches.length > 0}
          onReset={() => setSelection({ ...DEFAULT_SELECTION, order })}
        />
      }
      contentContainerStyle={listContentStyle}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

interface NoMatchesProps {
  hasSearchMatch: boolean;
  onReset(): void;
}

function NoMatches({ hasSearchMatch, onReset }: NoMatchesProps): ReactElement {
  const action = { label: 'Show all releases', onPress: onReset };
  return hasSearchMatch ? (
    <EmptyState
      icon="filter-check-outline"
      title="None known to be missing"
      message="A release shows here once checks confirm that a platform doesn't have it."
      action={action}
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="No matching releases"
      message="Try a title, track, UPC or ISRC."
      action={action}
    />
  );
}
