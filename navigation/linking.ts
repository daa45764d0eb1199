import type { LinkingOptions } from '@react-navigation/native';
import type { AccountParamList } from './routes';

/** The in-app browser has no path, so that a link cannot make it show an arbitrary site. */
export function createLinking(
  apiUrl: string,
): LinkingOptions<AccountParamList> {
  return {
    prefixes: ['stillspin://', `${apiUrl}/open`],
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
