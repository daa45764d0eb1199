import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import { useSession } from '../contexts/SessionContext';
import { deliverPushMessages } from '../services/push/deliverPushMessages';
import { usePushSetting } from './usePushSetting';

/** Registers the device and displays its messages while the app is open. */
export function usePushDelivery(): void {
  const services = useServices();
  const session = useSession();
  const { isOn } = usePushSetting();
  const isRegistered = useRef(false);

  async function registerDevice(): Promise<void> {
    const { push } = services;
    // `isOn` can come from the offline cache, and `register` would prompt for a revoked permission.
    if (isRegistered.current || (await push.permission()) !== 'granted') {
      return;
    }
    const token = await push.register();
    if (token) {
      await session.api.post('/devices', { body: { token } });
      isRegistered.current = true;
    }
  }

  // No retries: every query's refetch on reconnect waits for paused mutations to finish.
  // Each socket connection repeats this mutation instead.
  const { mutate: syncMessages } = useMutation({
    // Mutations in one scope run sequentially, so that no message is displayed twice.
    scope: { id: 'push' },
    mutationFn: async () => {
      await registerDevice();
      await deliverPushMessages(services, session);
    },
  });

  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    syncMessages();
    return session.liveUpdates.subscribe(({ topic }) => {
      if (topic === 'push') {
        syncMessages();
      }
    });
  }, [isOn, session, syncMessages]);
}
