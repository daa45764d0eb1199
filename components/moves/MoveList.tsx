import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWriteRestriction } from '../../hooks/usePlan';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sortActiveMovesFirst, type Move } from '../../model/move';
import { Divider, listContentStyle } from '../../theme/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListCell } from '../common/ListCell';
import { QueryFallback } from '../common/QueryFallback';
import { RestrictionNote } from '../common/RestrictionNote';
import { ScreenFooter } from '../layout/ScreenContainer';
import { MoveRow } from './MoveRow';

export function MoveList({
  query,
}: {
  query: UseQueryResult<Move[]>;
}): ReactElement {
  const navigation = useNavigation();
  const restriction = useWriteRestriction();
  const refreshControl = useRefreshControl();

  if (!query.data) {
    return <QueryFallback query={query} subject="your moves" />;
  }
  return (
    <>
      <FlashList
        data={sortActiveMovesFirst(query.data)}
        keyExtractor={move => move.id}
        renderItem={({ item }) => <MoveRow move={item} />}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="swap-horizontal"
            title="No moves yet"
            message="Switching distributors or uploading a release again? We watch for the new version and tell you when the old one can come down."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
      />
      <ScreenFooter>
        <RestrictionNote restriction={restriction} action="start a move" />
        <Button
          variant={query.data.length === 0 ? 'filled' : 'outlined'}
          icon="plus"
          label="Start move"
          isDisabled={restriction !== undefined}
          onPress={() => navigation.navigate('MoveForm', {})}
        />
      </ScreenFooter>
    </>
  );
}
