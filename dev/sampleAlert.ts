import type { PushMessage } from '../services/types';

/** The sample belongs to no artist, so a tap only dismisses it. */
export function createSampleAlert(): PushMessage {
  return {
    id: `sample-${Date.now()}`,
    artistId: '',
    title: 'Low Tide Radio is gone from Deezer',
    body: 'Sample alert. Missing on two checks in a row.',
  };
}
