import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import { useSession } from '../contexts/SessionContext';
import type { WebViewProps } from '../services/types';
import { useAndroidBack } from './useAndroidBack';

/** Returns the URL to open. `currentUrl` is empty until a page has started to load. */
export type UrlResolver = (currentUrl: string) => Promise<string>;

interface Browser {
  currentUrl: string;
  canGoBack: boolean;
  progress: number;
  hasLoadFailed: boolean;
  hasExternalOpenFailed: boolean;
  /** Undefined while there is no page to show. */
  webViewProps: WebViewProps | undefined;
  goBack(): void;
  retryLoad(): void;
  openExternally(): void;
}

/** The state of the in-app browser. `resolveUrl` runs for every load and every external open. */
export function useBrowser(resolveUrl: UrlResolver): Browser {
  const { linkOpener } = useServices();
  const { accountId } = useSession();
  const webViewRef = useRef<{ goBack(): void }>(null);
  const [page, setPage] = useState({ url: '', canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [startUrl, setStartUrl] = useState<string>();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const { mutate: loadPage } = useMutation({
    mutationFn: resolveUrl,
    onSuccess: url => {
      setStartUrl(url);
      setPage({ url, canGoBack: false });
    },
    onError: showLoadError,
  });
  const externalOpen = useMutation({
    mutationFn: async () => linkOpener.openUrl(await resolveUrl(page.url)),
  });
  const canGoBack = page.canGoBack && !hasLoadFailed;

  useEffect(() => loadPage(''), [loadPage]);
  useAndroidBack(canGoBack, goBack);

  function goBack(): void {
    webViewRef.current?.goBack();
  }

  function showLoadError(): void {
    setStartUrl(undefined);
    setHasLoadFailed(true);
  }

  function retryLoad(): void {
    setProgress(0);
    setHasLoadFailed(false);
    loadPage(page.url);
  }

  return {
    currentUrl: page.url,
    canGoBack,
    progress,
    hasLoadFailed,
    hasExternalOpenFailed: externalOpen.isError,
    webViewProps: startUrl
      ? {
          ref: webViewRef,
          url: startUrl,
          profileName: accountId,
          onNavigate: setPage,
          onProgress: setProgress,
          onError: showLoadError,
        }
      : undefined,
    goBack,
    retryLoad,
    openExternally: externalOpen.mutate,
  };
}
