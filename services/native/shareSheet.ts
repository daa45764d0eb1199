import { Share } from 'react-native';
import type { Services } from '../types';

export const shareSheet: Services['shareSheet'] = {
  shareText: async message => {
    await Share.share({ message });
  },
};
