import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { formatTypeAndDate } from '../../formatters/releases';
import { useReleaseSearch } from '../../hooks/useReleaseSearch';
import type { Release } from '../../model/release';
import { Button } from '../common/Button';
import { CoverArt } from '../common/CoverArt';
import { ListCell } from '../common/ListCell';
import { ListRow } from '../common/ListRow';
import { ChoiceRow } from './ChoiceRow';
import { SearchInput } from './SearchInput';

export interface ReleaseChoicesProps {
  releases: Release[];
  selectedIds: string[];
  isMultiple?: boolean;
  onChange(releaseIds: string[]): void;
  onDone(): void;
}

export function ReleaseChoices({
  releases,
  selectedIds,
  isMultiple,
  onChange,
  onDone,
}: ReleaseChoicesProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingReleases = useReleaseSearch(releases, searchText);

  function selectRelease(releaseId: string): void {
    onDone();
    onChange([releaseId]);
  }

  function toggleRelease(releaseId: string): void {
    onChange(
      selectedIds.includes(releaseId)
        ? selectedIds.filter(id => id !== releaseId)
        : [...selectedIds, releaseId],
    );
  }

  // FlashList needs a fixed height, and a sheet takes its height from its content.
  return (
    <>
      <SearchInput
        label="Search releases"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={matchingReleases}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <ListRow
            title="No release matches"
            subtitle="Try its title, UPC or an ISRC."
          />
        }
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <ChoiceRow
            role={isMultiple ? 'checkbox' : 'radio'}
            title={item.title}
            subtitle={formatTypeAndDate(item)}
            leading={<CoverArt coverUrl={item.coverUrl} size={44} />}
            isChecked={selectedIds.includes(item.id)}
            onPress={() =>
              isMultiple ? toggleRelease(item.id) : selectRelease(item.id)
            }
          />
        )}
      />
      {isMultiple && <Button variant="filled" label="Done" onPress={onDone} />}
    </>
  );
}
