import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDraftDeletion } from '../../hooks/useDraftDeletion';
import { useIsReadOnly } from '../../hooks/usePlan';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sortOpenReportsFirst, type Report } from '../../model/report';
import { Divider, listContentStyle } from '../../theme/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListCell } from '../common/ListCell';
import { QueryFallback } from '../common/QueryFallback';
import { RestrictionNote } from '../common/RestrictionNote';
import { ResultMessage } from '../common/ResultMessage';
import { ScreenFooter } from '../layout/ScreenContainer';
import { ReportRow } from './ReportRow';

export function ReportList({
  query,
}: {
  query: UseQueryResult<Report[]>;
}): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const refreshControl = useRefreshControl();
  const { deletedDraft, deleteDraft, restoreDraft } = useDraftDeletion();

  if (!query.data) {
    return <QueryFallback query={query} subject="your reports" />;
  }
  return (
    <>
      <FlashList
        data={sortOpenReportsFirst(query.data)}
        keyExtractor={report => report.id}
        renderItem={({ item }) => (
          <ReportRow report={item} onDelete={() => deleteDraft(item)} />
        )}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="file-document-edit-outline"
            title="No reports yet"
            message="When a release goes missing or someone copies your music, we write the message and you send it."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
      />
      <ScreenFooter>
        {deletedDraft && (
          <ResultMessage
            key={deletedDraft.id}
            tone="neutral"
            icon="trash-can-outline"
            title="Draft deleted."
            actions={[
              { label: 'Undo', onPress: () => restoreDraft(deletedDraft) },
            ]}
          />
        )}
        <RestrictionNote
          restriction={isReadOnly ? 'read_only' : undefined}
          action="start a report"
        />
        <Button
          variant={query.data.length === 0 ? 'filled' : 'outlined'}
          icon="plus"
          label="Start report"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('ReportWizard', {})}
        />
      </ScreenFooter>
    </>
  );
}
