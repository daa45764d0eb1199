import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { capitalizeText } from '../../formatters/text';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import {
  arrangeInSections,
  type AlertFilter,
  type AlertGroup,
  type AlertSection,
} from '../../model/alert';
import { Divider, listContentStyle } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { SectionLabel } from '../../theme/typography';
import { ListCell } from '../common/ListCell';
import { AlertRow } from './AlertRow';

type ListItem = AlertSection | AlertGroup;

interface AlertSectionsProps extends Pick<
  FlashListProps<ListItem>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
> {
  filter: AlertFilter;
  groups: readonly AlertGroup[];
}

/** The unread groups, then the read ones. */
export function AlertSections({
  filter,
  groups,
  ...listProps
}: AlertSectionsProps): ReactElement {
  const { artists } = useWorkspace();
  const refreshControl = useRefreshControl();

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (isSection(item)) {
      return <SectionHeader>{capitalizeText(item)}</SectionHeader>;
    }
    const artist = filter.artistId
      ? undefined
      : artists.find(({ id }) => id === item.artistId);
    return <AlertRow group={item} artistName={artist?.name} />;
  }

  return (
    <FlashList
      key={JSON.stringify(filter)}
      {...listProps}
      data={arrangeInSections(groups)}
      keyExtractor={item => (isSection(item) ? item : item.id)}
      getItemType={item => (isSection(item) ? 'section' : 'group')}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={listContentStyle}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function isSection(item: ListItem): item is AlertSection {
  return typeof item === 'string';
}

interface RowSeparatorProps {
  leadingItem: ListItem;
  trailingItem: ListItem;
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: RowSeparatorProps): ReactElement | null {
  return isSection(leadingItem) || isSection(trailingItem) ? null : <Divider />;
}

const SectionHeader = styled(SectionLabel)`
  padding: ${spacing.md}px 0 ${spacing.xs}px;
`;
