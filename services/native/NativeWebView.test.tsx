import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const handlers = {
    onNavigate: jest.fn(),
    onProgress: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <NativeWebView
      ref={null}
      url="https://example.test/form"
      profileName="account-1"
      {...handlers}
    />,
  );
  return handlers;
}

describe('NativeWebView', () => {
  it('requests the page without headers', () => {
    renderWebView();

    expect(screen.root).toHaveProp('source', {
      uri: 'https://example.test/form',
    });
  });

  it('starts without the cookies of earlier pages', () => {
    renderWebView();

    expect(screen.root).toHaveProp('incognito', true);
  });

  it('keeps web storage in the given profile', () => {
    renderWebView();

    expect(screen.root).toHaveProp('profile', 'account-1');
  });

  it.each([
    'injectedJavaScript',
    'injectedJavaScriptBeforeContentLoaded',
    'injectedJavaScriptObject',
    'onMessage',
  ])('does not set %s', propName => {
    renderWebView();

    expect(screen.root).not.toHaveProp(propName);
  });

  it('reports a navigation', () => {
    const { onNavigate } = renderWebView();
    const page = { url: 'https://example.test/sent', canGoBack: true };

    fireEvent(screen.root, 'navigationStateChange', { ...page, title: 'Sent' });

    expect(onNavigate).toHaveBeenCalledWith(page);
  });

  it('reports load progress', () => {
    const { onProgress } = renderWebView();

    fireEvent(screen.root, 'loadProgress', { nativeEvent: { progress: 0.4 } });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports %s as a failed load',
    eventName => {
      const { onError } = renderWebView();

      fireEvent(screen.root, eventName);

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});
