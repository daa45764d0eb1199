import type { NetworkStatus, Services } from '../../services/types';

export const browserNetworkStatus: NetworkStatus = {
  subscribe: listener => {
    const subscription = new AbortController();
    const reportStatus = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, subscription);
    window.addEventListener('offline', reportStatus, subscription);
    reportStatus();
    return () => subscription.abort();
  },
};

/** A browser cannot set a WebSocket's headers, so the dev server reads the token from a cookie. */
export const openBrowserEventSocket: Services['openEventSocket'] = (
  url,
  token,
  listeners,
) => {
  document.cookie = `stillspin_preview_token=${token}; Path=/events; SameSite=Strict`;
  const subscription = new AbortController();
  const socket = new WebSocket(url);
  socket.addEventListener('open', listeners.onOpen, subscription);
  socket.addEventListener(
    'message',
    event => listeners.onMessage(event.data),
    subscription,
  );
  socket.addEventListener('close', listeners.onClose, subscription);
  return () => {
    subscription.abort();
    socket.close();
  };
};
