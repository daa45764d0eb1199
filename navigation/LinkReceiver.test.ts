import { Linking } from 'react-native';
import { LinkReceiver } from './LinkReceiver';

function startReceiver() {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('stillspin://alerts');
  const receiver = new LinkReceiver();
  receiver.start();
  return receiver;
}

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

it('returns the launch URL', async () => {
  expect(await startReceiver().takePendingUrl()).toBe('stillspin://alerts');
});

it('returns a URL only once', async () => {
  const receiver = startReceiver();
  await receiver.takePendingUrl();

  expect(await receiver.takePendingUrl()).toBeNull();
});

it('passes a URL to its subscriber', () => {
  const listener = jest.fn();
  startReceiver().subscribe(listener);

  emitUrl('stillspin://plan');

  expect(listener).toHaveBeenCalledWith('stillspin://plan');
});

it('keeps a URL that arrives without a subscriber', async () => {
  const receiver = startReceiver();
  const unsubscribe = receiver.subscribe(jest.fn());
  unsubscribe();

  emitUrl('stillspin://plan');

  expect(await receiver.takePendingUrl()).toBe('stillspin://plan');
});
