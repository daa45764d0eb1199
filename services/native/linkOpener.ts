import { Linking } from 'react-native';
import type { LinkOpener } from '../types';

export const linkOpener: LinkOpener = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
