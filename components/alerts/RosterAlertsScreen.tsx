import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAlertGroups } from '../../hooks/useAlerts';
import { createAlertFilter, DEFAULT_ALERT_SELECTION } from '../../model/alert';
import { countOpenAlerts } from '../../model/artist';
import { StackScreen } from '../layout/StackScreen';
import { AlertList } from './AlertList';
import { AlertToolbar } from './AlertToolbar';

export function RosterAlertsScreen(): ReactElement {
  const { artists } = useWorkspace();
  const [selection, setSelection] = useState(DEFAULT_ALERT_SELECTION);
  const filter = createAlertFilter(selection, undefined);
  // A refetch requests every loaded page, so the changes behind an open alert share one.
  const query = useAlertGroups(filter, { isSubscribed: useIsFocused() });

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
