import { useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import type { WebViewProps } from '../../services/types';

/**
 * Shows its current URL as text with the label "Web page". Tests drive it by firing
 * `followLink`, `progress` and `error` events on that element.
 */
export function FakeWebView({ ref, url, onNavigate }: WebViewProps) {
  const [followedUrls, setFollowedUrls] = useState<string[]>([]);

  function updateHistory(urls: string[]) {
    setFollowedUrls(urls);
    onNavigate({ url: urls.at(-1) ?? url, canGoBack: urls.length > 0 });
  }

  useImperativeHandle(ref, () => ({
    goBack: () => updateHistory(followedUrls.slice(0, -1)),
  }));

  return (
    <Page
      url={followedUrls.at(-1) ?? url}
      onFollowLink={linkUrl => updateHistory([...followedUrls, linkUrl])}
    />
  );
}

function Page({ url }: { url: string; onFollowLink(url: string): void }) {
  return <Text aria-label="Web page">{url}</Text>;
}
