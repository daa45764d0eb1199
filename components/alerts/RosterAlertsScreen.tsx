import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAlertGroups } from '../../hooks/useAlerts';
import { createAlertFilter, DEFAULT_ALERT_SELECTION } from '../../model/alert';
import { countOpenAlerts } from '../../model/artist';
import { discardLaterPages } from '../../services/cache/alertLists';
import { StackScreen } from '../layout/StackScreen';
import { AlertList } from './AlertList';
import { AlertToolbar } from './AlertToolbar';

export function RosterAlertsScreen(): ReactElement {
  const { queryClient } = useSession();
  const { artists } = useWorkspace();
  const [selection, setSelection] = useState(DEFAULT_ALERT_SELECTION);
  const filter = useMemo(
    () => createAlertFilter(selection, undefined),
    [selection],
  );
  // A refetch requests every loaded page, so the changes behind an open alert share one.
  const query = useAlertGroups(filter, { isSubscribed: useIsFocused() });
  useEffect(() => {
    return () => discardLaterPages(queryClient, filter);
  }, [filter, queryClient]);

  return (
    <StackScreen title="All artists" query={query}>
      <AlertToolbar
        filter={filter}
        groups={query.data}
        openCount={countOpenAlerts(artists)}
        onSelect={setSelection}
      />
      <AlertList filter={filter} query={query} onSelect={setSelection} />
    </StackScreen>
  );
}
