import type { ReactElement } from 'react';
import { isGoogleSignInUrl, isSecureUrl } from '../../model/url';
import type { AccountScreenProps } from '../../navigation/routes';
import { BrowserView } from './BrowserView';

export function BrowserScreen({
  route,
}: AccountScreenProps<'Browser'>): ReactElement {
  // A Google sign-in depends on the web view's cookies, so it restarts from the first page.
  async function resolveUrl(currentUrl: string): Promise<string> {
    const canResume = isSecureUrl(currentUrl) && !isGoogleSignInUrl(currentUrl);
    return canResume ? currentUrl : route.params.url;
  }

  return <BrowserView resolveUrl={resolveUrl} />;
}
