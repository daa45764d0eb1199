import { openEventSocket } from './openEventSocket';

const EVENTS_URL = 'wss://api.example.test/events';

function openFakeSocket() {
  const socket = {
    close: jest.fn(() => socket.onclose?.({} as never)),
  } as unknown as WebSocket;
  globalThis.WebSocket = jest.fn(() => socket) as never;
  const listeners = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const closeSocket = openEventSocket(EVENTS_URL, 'token-1', listeners);
  return { socket, listeners, closeSocket };
}

describe('openEventSocket', () => {
  it('sends the token in a header', () => {
    openFakeSocket();

    expect(WebSocket).toHaveBeenCalledWith(EVENTS_URL, null, {
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  it('passes on the text of a message', () => {
    const { socket, listeners } = openFakeSocket();

    socket.onmessage?.({ data: '{"topic":"push"}' } as never);

    expect(listeners.onMessage).toHaveBeenCalledWith('{"topic":"push"}');
  });

  it('reports a close by the server', () => {
    const { socket, listeners } = openFakeSocket();

    socket.close();

    expect(listeners.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes the socket', () => {
    const { socket, closeSocket } = openFakeSocket();

    closeSocket();

    expect(socket.close).toHaveBeenCalledTimes(1);
  });

  it('does not report a close by the caller', () => {
    const { listeners, closeSocket } = openFakeSocket();

    closeSocket();

    expect(listeners.onClose).not.toHaveBeenCalled();
  });
});
