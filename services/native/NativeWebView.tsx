import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../types';

/** Frames use the last three. The library hands other schemes, such as mailto, to the system. */
const PAGE_ORIGINS = ['https://*', 'http://*', 'about:*', 'blob:*', 'data:*'];

/** Pages get no script and no header. Without `onMessage`, the library installs no message bridge. */
export function NativeWebView({
  ref,
  url,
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
