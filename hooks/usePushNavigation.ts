import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import type { PushMessage } from '../services/types';
import { useSelectArtist } from './useArtist';

/** Opens the subject of a tapped notification under its artist. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const { artists } = useWorkspace();
  const navigation = useNavigation();
  const selectArtist = useSelectArtist();

  const openMessage = useEffectEvent(
    ({ artistId, alertGroupId, releaseId }: PushMessage) => {
      navigation.dispatch(
        StackActions.popTo('Home', {
          screen: alertGroupId ? 'Alerts' : 'Overview',
        }),
      );
      // The artist can be deleted, or belong to the account that was signed in before.
      if (artists.some(({ id }) => id === artistId)) {
        selectArtist(artistId);
      }
      if (alertGroupId) {
        navigation.navigate('AlertDetail', { groupId: alertGroupId });
      } else if (releaseId) {
        navigation.navigate('ReleaseDetail', { releaseId });
      }
    },
  );

  useEffect(() => push.onMessage(message => openMessage(message)), [push]);
}
