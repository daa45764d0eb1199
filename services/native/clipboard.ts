import Clipboard from '@react-native-clipboard/clipboard';
import type { Services } from '../types';

export const clipboard: Services['clipboard'] = {
  copyText: text => Clipboard.setString(text),
};
