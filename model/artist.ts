import type { Schemas } from './schemas';

export type Artist = Schemas['Artist'];
export type ArtistStatus = Schemas['ArtistStatus'];
export type ArtistUpdate = Schemas['ArtistUpdate'];
