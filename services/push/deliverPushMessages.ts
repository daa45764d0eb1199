import { ignoreNotFound } from '../api/ApiError';
import type { Session } from '../session/openSession';
import type { Services } from '../types';

/** Displays the messages that the server holds for this device, and acknowledges each one. */
export async function deliverPushMessages(
  { push, tokenStorage }: Services,
  { api, token }: Pick<Session, 'api' | 'token'>,
): Promise<void> {
  // Without permission, delivery would acknowledge messages that were never displayed.
  if ((await push.permission()) !== 'granted') {
    return;
  }
  const { items } = await api.get('/push-messages');
  for (const message of items) {
    // A response can arrive after a sign-out has removed the account's notifications.
    if ((await tokenStorage.load())?.token !== token) {
      return;
    }
    await push.displayMessage(message);
    // Background fetch and the open app can deliver the same message.
    await api
      .delete('/push-messages/{id}', { path: { id: message.id } })
      .catch(ignoreNotFound);
  }
}
