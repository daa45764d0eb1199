import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { LinkReceiver } from './LinkReceiver';
import type { AccountParamList } from './routes';

export type AccountLinking = LinkingOptions<AccountParamList>;

/** Receives links for as long as the calling component is mounted. */
export function useAccountLinking(apiUrl: string): AccountLinking {
  const [receiver] = useState(() => new LinkReceiver());
  useEffect(() => receiver.start(), [receiver]);
  return useMemo(() => createLinking(apiUrl, receiver), [apiUrl, receiver]);
}

/** The in-app browser has no path, so that a link cannot make it show an arbitrary site. */
function createLinking(apiUrl: string, receiver: LinkReceiver): AccountLinking {
  return {
    prefixes: ['stillspin://', `${apiUrl}/open`],
    getInitialURL: () => receiver.takePendingUrl(),
    subscribe: listener => receiver.subscribe(listener),
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: {
          screens: {
            Overview: 'overview',
            Releases: 'releases',
            Alerts: 'alerts',
            Tools: 'tools/:section?',
            Settings: 'settings',
          },
        },
        ReleaseDetail: 'releases/:releaseId',
        AlertDetail: 'alert-groups/:groupId',
        RosterAlerts: 'alert-groups',
        MoveDetail: 'moves/:moveId',
        Plan: 'plan',
      },
    },
  };
}
