import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { capitalizeText } from '../../formatters/text';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import {
  arrangeInSections,
  type AlertGroup,
  type AlertSection,
} from '../../model/alert';
import { Divider, listContentStyle } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { SectionLabel } from '../../theme/typography';
import { QueryFallback, QueryStatus } from '../common/QueryFallback';
import { SkeletonRows } from '../common/Skeleton';
import { AlertRow } from './AlertRow';
import { NoAlerts, type NoAlertsProps } from './NoAlerts';

type ListItem = AlertSection | AlertGroup;

interface AlertListProps extends NoAlertsProps {
  query: UseInfiniteQueryResult<AlertGroup[]>;
}

export function AlertList({
  filter,
  query,
  onSelect,
}: AlertListProps): ReactElement {
  const { artists } = useWorkspace();
  const refreshControl = useRefreshControl();

  if (!query.data) {
    return <QueryFallback query={query} subject="your alerts" />;
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (isSection(item)) {
      return <SectionHeader>{capitalizeText(item)}</SectionHeader>;
    }
    const artist = filter.artistId
      ? undefined
      : artists.find(({ id }) => id === item.artistId);
    return <AlertRow group={item} artistName={artist?.name} />;
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) {
      return;
    }
    // Cancelling a running refetch would drop the new alert that caused it.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const nextPageStatus = (
    <QueryStatus
      query={{ error: query.error, refetch: loadNextPage }}
      subject="more alerts"
      skeleton={<SkeletonRows rowCount={2} />}
    />
  );
  return (
    <FlashList
      key={JSON.stringify(filter)}
      data={arrangeInSections(query.data)}
      keyExtractor={item => (isSection(item) ? item : item.id)}
      getItemType={item => (isSection(item) ? 'section' : 'group')}
      renderItem={renderItem}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={<NoAlerts filter={filter} onSelect={onSelect} />}
      ListFooterComponent={query.hasNextPage ? nextPageStatus : null}
      onEndReached={loadNextPage}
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
