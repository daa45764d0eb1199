import type { Schemas } from '../../../model/schemas';
import { changeListItems, changeResponses } from './responses';

export const LONG_TITLE =
  'The Night the Lighthouse Keeper Finally Came Down the Stairs (Live at the Old Customs House, 2026 Anniversary Remaster)';
export const LONG_ARTIST_NAME =
  'The Greater Harbor Lanterns Philharmonic and Community Choir';
export const RIGHT_TO_LEFT_NAME = 'فرقة أضواء الميناء';
const NAMES = [
  LONG_ARTIST_NAME,
  RIGHT_TO_LEFT_NAME,
  '港の灯り',
  'Портовые огни',
  'אורות הנמל',
];
const TITLES = [
  LONG_TITLE,
  'ليالي الميناء (٢٠٢٦)',
  '引き潮のラジオ',
  'Donaudampfschifffahrtsgesellschaftskapitänslied',
];
const ROSTER_ARTIST_COUNT = 200;
const ALBUM_TRACK_COUNT = 60;

export const serveLargeRoster = changeResponses<Schemas['Workspace']>(
  '/workspace',
  ({ artists }) => {
    const copies = Array.from(
      { length: ROSTER_ARTIST_COUNT / artists.length },
      () => artists,
    ).flat();
    return {
      artists: copies.map((artist, index) => ({
        ...artist,
        id: index < artists.length ? artist.id : `artist-${index}`,
        name:
          NAMES[Math.ceil(index / artists.length)] ?? `Touring Band ${index}`,
        coverUrl: index % 3 === 0 ? artist.coverUrl : undefined,
        status: index > NAMES.length * artists.length ? 'green' : artist.status,
      })),
    };
  },
);

export const serveExtremeReleases = changeListItems<Schemas['Release']>(
  '/artists/*/releases*',
  (release, index) => ({
    title: TITLES[index] ?? release.title,
    coverUrl: index % 2 === 0 ? undefined : release.coverUrl,
  }),
);

export const serveLargeAlbum = changeResponses<Schemas['ReleaseDetail']>(
  '/releases/*',
  () => {
    const tracks = Array.from({ length: ALBUM_TRACK_COUNT }, (_, index) => ({
      id: `track-${index}`,
      position: index + 1,
      title: TITLES[index] ?? `Variation ${index + 1}`,
      isrc: `QZABC26${10_000 + index}`,
      unplayableOn: [],
    }));
    return {
      title: LONG_TITLE,
      coverUrl: undefined,
      tracks,
      recordings: tracks,
    };
  },
);

export const serveLongAlert = changeResponses<Schemas['AlertGroup']>(
  '/alert-groups/*',
  ({ firstAlert }) => ({
    title: `${LONG_TITLE} is gone from Deezer`,
    firstAlert: {
      ...firstAlert,
      releaseTitle: LONG_TITLE,
      coverUrl: undefined,
    },
  }),
);

export const serveExtremeAlerts = changeListItems<Schemas['AlertGroup']>(
  '/alert-groups*',
  (_, index) => ({
    title: `${TITLES[index % TITLES.length]} is gone from Deezer`,
  }),
);

export const serveExtremeReports = changeListItems<Schemas['Report']>(
  '/artists/*/reports*',
  (_, index) => ({
    releaseTitle: TITLES[index],
    coverUrl: undefined,
  }),
);

export const serveLongMove = changeResponses<Schemas['Move']>(
  '/moves/*',
  ({ kit }) => ({
    kit: { ...kit, title: LONG_TITLE },
    coverUrl: undefined,
    isOverdue: true,
  }),
);
