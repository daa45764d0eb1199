import { useEffect, type ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import type { AccountScreenProps } from '../../navigation/routes';
import { invalidateChangedQueries } from '../../services/cache/invalidation';
import { BrowserView } from './BrowserView';

export function WebsiteScreen({
  route,
}: AccountScreenProps<'Website'>): ReactElement {
  const { api, queryClient } = useSession();

  // The user can change the plan, the artists and the catalog on the website.
  useEffect(() => {
    return () => {
      invalidateChangedQueries(queryClient, [{ topic: 'workspace' }]);
    };
  }, [queryClient]);

  // A link signs in once, so every load needs its own.
  async function createWebLink(): Promise<string> {
    const { url } = await api.post('/web-links', { body: route.params });
    return url;
  }

  return <BrowserView resolveUrl={createWebLink} />;
}
