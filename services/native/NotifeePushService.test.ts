import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { FakeKeyValueStorage } from '../../test/fakes/FakeStorage';
import { buildPushMessage } from '../../test/fixtures/pushMessages';
import { NotifeePushService } from './NotifeePushService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  return settings;
}

function createService(storage = new FakeKeyValueStorage()) {
  return new NotifeePushService(storage);
}

beforeEach(() => {
  jest.clearAllMocks();
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

describe('NotifeePushService.register', () => {
  it('returns a token after the user grants permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);
    jest
      .mocked(notifee.requestPermission)
      .mockImplementationOnce(async () =>
        setAuthorizationStatus(AuthorizationStatus.AUTHORIZED),
      );

    expect(await createService().register()).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('returns null when permission is denied', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createService().register()).toBeNull();
  });

  it('returns the same token after a restart', async () => {
    const storage = new FakeKeyValueStorage();
    const firstToken = await createService(storage).register();

    expect(await createService(storage).register()).toBe(firstToken);
  });

  it('returns another token for another installation', async () => {
    const firstToken = await createService().register();

    expect(await createService().register()).not.toBe(firstToken);
  });
});

describe('NotifeePushService.permission', () => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'undetermined'],
  ] as const)(
    'reads %s as %s before the first request',
    async (status, expected) => {
      setAuthorizationStatus(AuthorizationStatus[status]);

      expect(await createService().permission()).toBe(expected);
    },
  );

  it('is denied after a refused request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    const push = createService();

    await push.register();

    expect(await push.permission()).toBe('denied');
  });

  it('is denied while the channel is blocked', async () => {
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

    expect(await createService().permission()).toBe('denied');
  });
});

describe('NotifeePushService.displayMessage', () => {
  it('displays the message under its own ID', async () => {
    const message = buildPushMessage({ id: 'message-7' });

    await createService().displayMessage(message);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'message-7', data: message }),
    );
  });

  it('keeps markup in a title as text', async () => {
    await createService().displayMessage(
      buildPushMessage({ title: 'Salt & <Smoke>' }),
    );

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: Platform.select({
          ios: 'Salt & <Smoke>',
          android: 'Salt &amp; &lt;Smoke>',
        }),
      }),
    );
  });
});
