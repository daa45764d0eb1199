import type { Services } from '../types';

export const openEventSocket: Services['openEventSocket'] = (
  url,
  token,
  listeners,
) => {
  const socket = new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(event.data);
  // A close event also follows every error event.
  socket.onclose = () => listeners.onClose();
  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
