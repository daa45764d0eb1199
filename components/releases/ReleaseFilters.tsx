import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { ReleaseOrder } from '../../model/release';
import { Fill, Panel, Row, WrappingRow } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import type { Option } from '../common/Option';
import { OptionSheet } from '../fields/OptionSheet';
import { SearchInput } from '../fields/SearchInput';

const ORDER_OPTIONS: Option<ReleaseOrder>[] = [
  { value: 'date', label: 'Date' },
  { value: 'title', label: 'Title' },
  { value: 'status', label: 'Status' },
];

export interface ReleaseSelection {
  searchText: string;
  isMissingOnly: boolean;
  order: ReleaseOrder;
}

interface ReleaseFiltersProps {
  selection: ReleaseSelection;
  releaseCount: number;
  missingCount: number;
  onChange(selection: ReleaseSelection): void;
}

export function ReleaseFilters({
  selection,
  releaseCount,
  missingCount,
  onChange,
}: ReleaseFiltersProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const orderLabel =
    ORDER_OPTIONS.find(({ value }) => value === selection.order)?.label ?? '';
  const openSortSheet = (): void => setIsSortSheetVisible(true);
  return (
    <Frame $gap="xs">
      <Row $gap="xs">
        <Fill>
          <SearchInput
            label="Search title, track, UPC, ISRC"
            value={selection.searchText}
            onChangeText={searchText => onChange({ ...selection, searchText })}
          />
        </Fill>
        {isNarrow && (
          <IconMargin>
            <IconButton
              icon="swap-vertical"
              label={`Sort by: ${orderLabel}`}
              onPress={openSortSheet}
            />
          </IconMargin>
        )}
      </Row>
      <ChipRow>
        <ChipRow role="radiogroup" aria-label="Releases to show">
          <Chip
            role="radio"
            label={`All ${releaseCount}`}
            isSelected={!selection.isMissingOnly}
            onPress={() => onChange({ ...selection, isMissingOnly: false })}
          />
          <Chip
            role="radio"
            label={`Missing somewhere ${missingCount}`}
            isSelected={selection.isMissingOnly}
            onPress={() => onChange({ ...selection, isMissingOnly: true })}
          />
        </ChipRow>
        {!isNarrow && (
          <Chip
            label={orderLabel}
            accessibilityLabel={`Sort by: ${orderLabel}`}
            leadingIcon="swap-vertical"
            onPress={openSortSheet}
          />
        )}
      </ChipRow>
      <OptionSheet
        title="Sort by"
        options={ORDER_OPTIONS}
        value={selection.order}
        isVisible={isSortSheetVisible}
        onChange={order => onChange({ ...selection, order })}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </Frame>
  );
}

const Frame = styled(Panel)`
  margin-bottom: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.xs}px;
`;

const IconMargin = styled.View`
  padding: 0 ${spacing.md}px;
`;

const ChipRow = styled(WrappingRow)`
  max-width: 100%;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;
