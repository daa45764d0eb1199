import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/RuntimeContext';
import { isSecureUrl } from '../model/url';

/** Returns a function that opens a public page in the platform's own app, or else in a browser. */
export function useOpenMusicLink(): (url: string) => void {
  const navigation = useNavigation();
  const { linkOpener } = useServices();
  return url => {
    const openInApp = (): void => navigation.navigate('Browser', { url });
    // The URL comes from a platform's response, so it must not launch an arbitrary app.
    if (isSecureUrl(url)) {
      linkOpener.openUrl(url).catch(openInApp);
    } else {
      openInApp();
    }
  };
}
