import type { ReactElement } from 'react';
import {
  includesAllOpenAlerts,
  type AlertFilter,
  type AlertSelection,
} from '../../model/alert';
import { EmptyState } from '../common/EmptyState';

const WATCH_MESSAGE =
  "Takedowns, other people's tracks on your profile and changed details show up here.";

export interface NoAlertsProps {
  filter: AlertFilter;
  onSelect(selection: AlertSelection): void;
}

export function NoAlerts({ filter, onSelect }: NoAlertsProps): ReactElement {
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
  if (filter.state === 'open') {
    return (
      <EmptyState
        icon="bell-check-outline"
        title="No open alerts"
        message={WATCH_MESSAGE}
        action={{ label: 'See past alerts', onPress: showAllAlerts }}
      />
    );
  }
  return (
    <EmptyState
      icon="bell-outline"
      title="No alerts so far"
      message={WATCH_MESSAGE}
    />
  );
}
