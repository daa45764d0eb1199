import type { ReactElement } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import {
  includesAllOpenAlerts,
  type AlertFilter,
  type AlertSelection,
} from '../../model/alert';
import { EmptyState } from '../common/EmptyState';

const ALERT_TYPES_MESSAGE =
  "Takedowns, other people's tracks on your profile and changed details show up here.";

export interface NoAlertsProps {
  filter: AlertFilter;
  onSelect(selection: AlertSelection): void;
}

export function NoAlerts({ filter, onSelect }: NoAlertsProps): ReactElement {
  const artist = useWorkspace().artists.find(
    ({ id }) => id === filter.artistId,
  );
  const showAllAlerts = (): void => onSelect({ state: 'all', type: 'all' });

  if (!includesAllOpenAlerts(filter)) {
    return (
      <EmptyState
        icon="filter-outline"
        title="No matching alerts"
        message="No alert has this state and type."
        action={{ label: 'Show all alerts', onPress: showAllAlerts }}
      />
    );
  }

  const isOpenFilter = filter.state === 'open';
  const action = isOpenFilter
    ? { label: 'See past alerts', onPress: showAllAlerts }
    : undefined;
  // Without checks, an empty list does not show that the releases are live.
  if (artist?.status === 'grey') {
    return (
      <EmptyState
        icon="bell-off-outline"
        iconColor="neutral"
        title="Checks aren't running"
        message="We won't notice a takedown or any other problem until monitoring is back on."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="bell-check-outline"
      title={isOpenFilter ? 'No open alerts' : 'No alerts so far'}
      message={ALERT_TYPES_MESSAGE}
      action={action}
    />
  );
}
