import BootSplash from 'react-native-bootsplash';
import type { Services } from '../types';

export const splashScreen: Services['splashScreen'] = {
  hide: () => {
    BootSplash.hide({ fade: true });
  },
};
