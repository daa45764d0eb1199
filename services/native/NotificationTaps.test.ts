import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { FakeKeyValueStorage } from '../../test/fakes/FakeStorage';
import { buildPushMessage } from '../../test/fixtures/pushMessages';
import { NotificationTaps } from './NotificationTaps';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = buildPushMessage();

async function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
  message = MESSAGE,
) {
  const handleEvent = jest.mocked(notifee[source]).mock.lastCall?.[0];
  await handleEvent?.({ type, detail: { notification: { data: message } } });
}

async function subscribeListener(
  taps = new NotificationTaps(new FakeKeyValueStorage()),
) {
  const listener = jest.fn();
  const unsubscribe = taps.subscribe(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

describe('NotificationTaps', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'delivers a tap from %s',
    async source => {
      const { listener } = await subscribeListener();

      await emitEvent(source);

      expect(listener.mock.calls).toEqual([[MESSAGE]]);
    },
  );

  it('ignores a dismissal', async () => {
    const { listener } = await subscribeListener();

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a notification without an artist', async () => {
    const { listener } = await subscribeListener();

    await emitEvent(
      'onForegroundEvent',
      EventType.PRESS,
      buildPushMessage({ artistId: '' }),
    );

    expect(listener).not.toHaveBeenCalled();
  });

  it('holds a tap until a listener subscribes', async () => {
    const taps = new NotificationTaps(new FakeKeyValueStorage());
    await emitEvent('onBackgroundEvent');

    const { listener } = await subscribeListener(taps);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  it('does not repeat a tap for the next listener', async () => {
    const taps = new NotificationTaps(new FakeKeyValueStorage());
    await emitEvent('onBackgroundEvent');
    const { unsubscribe } = await subscribeListener(taps);
    unsubscribe();

    const { listener } = await subscribeListener(taps);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('NotificationTaps after a notification launched the app on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(notifee.getInitialNotification).mockResolvedValue({
      notification: { data: MESSAGE },
      pressAction: { id: 'default' },
    });
  });

  it('delivers the initial notification', async () => {
    const { listener } = await subscribeListener();

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  it('ignores the event for the same tap', async () => {
    const { listener } = await subscribeListener();

    await emitEvent('onBackgroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores the same initial notification after a restart', async () => {
    const storage = new FakeKeyValueStorage();
    await subscribeListener(new NotificationTaps(storage));

    const { listener } = await subscribeListener(new NotificationTaps(storage));

    expect(listener).not.toHaveBeenCalled();
  });
});
