import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { AccountParamList } from './routes';

export type AccountLinking = LinkingOptions<AccountParamList>;

/** The in-app browser has no path, so that a link cannot make it show an arbitrary site. */
export function createLinking(apiUrl: string): AccountLinking {
  let isLaunchUrlHandled = false;

  // The system returns the launch URL for the life of the process, and each navigation container asks for it.
  async function getInitialURL(): Promise<string | null> {
    if (isLaunchUrlHandled) {
      return null;
    }
    isLaunchUrlHandled = true;
    return Linking.getInitialURL();
  }

  return {
    prefixes: ['stillspin://', `${apiUrl}/open`],
    getInitialURL,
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
