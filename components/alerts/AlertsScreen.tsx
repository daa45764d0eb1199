import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useAlertGroups } from '../../hooks/useAlerts';
import { createAlertFilter, DEFAULT_ALERT_SELECTION } from '../../model/alert';
import type { TabScreenProps } from '../../navigation/routes';
import { TabScreen } from '../layout/TabScreen';
import { AlertList } from './AlertList';
import { AlertToolbar } from './AlertToolbar';

/** Its selection is in the route's params, so that Overview's count can lead to the open alerts. */
export function AlertsScreen({
  navigation,
  route,
}: TabScreenProps<'Alerts'>): ReactElement {
  const artist = useCurrentArtist();
  const selection = { ...DEFAULT_ALERT_SELECTION, ...route.params };
  const filter = createAlertFilter(selection, artist.id);
  const query = useAlertGroups(filter);

  return (
    <TabScreen query={query}>
      <AlertToolbar
        filter={filter}
        groups={query.data}
        openCount={artist.openAlertCount}
        onSelect={navigation.setParams}
      />
      <AlertList
        filter={filter}
        query={query}
        onSelect={navigation.setParams}
      />
    </TabScreen>
  );
}
