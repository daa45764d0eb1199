import type { ArtistStatus } from '../model/artist';
import type { ColorName } from '../theme/palettes';

export const STATUS_COLORS: Record<ArtistStatus, ColorName> = {
  green: 'success',
  amber: 'warningFill',
  red: 'danger',
  grey: 'neutral',
};

export const STATUS_LABELS: Record<ArtistStatus, string> = {
  green: 'No open alerts',
  amber: 'Needs a look',
  red: 'Needs action',
  grey: 'Monitoring is off',
};
