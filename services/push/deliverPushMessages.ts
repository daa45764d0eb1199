import type { ApiClient } from '../api/client';
import type { PushService } from '../types';

/** Displays the messages that the server holds for this device, and acknowledges each one. */
export async function deliverPushMessages(
  api: ApiClient,
  push: PushService,
): Promise<void> {
  const { items } = await api.get('/push-messages');
  for (const message of items) {
    await push.displayMessage(message);
    await api.delete('/push-messages/{id}', { path: { id: message.id } });
  }
}
