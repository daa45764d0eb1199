import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../types';

/** Frames use the last three. The library hands other schemes, such as mailto, to the system. */
const PAGE_ORIGINS = ['https://*', 'http://*', 'about:*', 'blob:*', 'data:*'];

/** Pages get no script and no header. Without `onMessage`, the library installs no message bridge. */
export function NativeWebView({
  ref,
  url,
  profileName,
  onNavigate,
  onProgress,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // The library cannot clear cookies on sign-out, so each view starts without them.
      incognito
      // On Android, `incognito` clears cookies but not web storage, which `profile` isolates.
      profile={profileName}
      originWhitelist={PAGE_ORIGINS}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      onNavigationStateChange={page =>
        onNavigate({ url: page.url, canGoBack: page.canGoBack })
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
