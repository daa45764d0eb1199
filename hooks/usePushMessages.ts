import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import { useSession } from '../contexts/SessionContext';
import { isRetryable } from '../services/api/ApiError';
import { deliverPushMessages } from '../services/push/deliverPushMessages';
import { useSelectArtist } from './useArtist';
import { usePushSetting } from './usePushSetting';

/** Requests in one scope run one after another, so that no message is displayed twice. */
const PUSH_REQUEST_OPTIONS = {
  scope: { id: 'push' },
  networkMode: 'online',
  retry: (_retryCount: number, error: Error) => isRetryable(error),
} as const;

/** Registers the device and displays its messages while the app is open. */
export function usePushDelivery(): void {
  const { push } = useServices();
  const { api, liveUpdates } = useSession();
  const { isOn } = usePushSetting();

  const { mutate: registerDevice } = useMutation({
    ...PUSH_REQUEST_OPTIONS,
    mutationFn: async () => {
      const token = await push.register();
      if (token) {
        await api.post('/devices', { body: { token } });
      }
    },
  });
  const { mutate: deliverMessages } = useMutation({
    ...PUSH_REQUEST_OPTIONS,
    mutationFn: () => deliverPushMessages(api, push),
  });

  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    registerDevice();
    deliverMessages();
    return liveUpdates.subscribe(({ topic }) => {
      if (topic === 'push') {
        deliverMessages();
      }
    });
  }, [isOn, liveUpdates, registerDevice, deliverMessages]);
}

/** Opens the subject of a tapped notification under its artist. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const selectArtist = useSelectArtist();

  useEffect(
    () =>
      push.onMessage(({ artistId, alertGroupId, releaseId }) => {
        navigation.dispatch(
          StackActions.popTo('Home', {
            screen: alertGroupId ? 'Alerts' : 'Overview',
          }),
        );
        selectArtist(artistId);
        if (alertGroupId) {
          navigation.navigate('AlertDetail', { groupId: alertGroupId });
        } else if (releaseId) {
          navigation.navigate('ReleaseDetail', { releaseId });
        }
      }),
    [navigation, push, selectArtist],
  );
}
