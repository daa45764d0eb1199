import type { FieldChange } from '../model/alert';
import { formatReleaseDate } from './dates';
import { formatCount } from './text';

type ChangedField = FieldChange['field'];

export const FIELD_LABELS: Record<ChangedField, string> = {
  title: 'Title',
  date: 'Release date',
  artistName: 'Artist name',
  trackCount: 'Track count',
  playback: 'Playback outside SoundCloud',
  upc: 'UPC',
  isrcs: 'ISRCs',
};

export function formatFieldValue(field: ChangedField, value: string): string {
  if (value === '') {
    return 'None';
  }
  switch (field) {
    case 'date':
      return formatReleaseDate(value);
    case 'trackCount':
      return formatCount(Number(value), 'track');
    case 'playback':
      return value === '0'
        ? 'Allowed'
        : `Blocked for ${formatCount(Number(value), 'track')}`;
    case 'isrcs':
      return value.replace(/, ?/g, '\n');
    default:
      return value;
  }
}
