import type { Schemas } from './schemas';

export type Release = Schemas['Release'];
export type ReleaseDetail = Schemas['ReleaseDetail'];
export type ReleaseType = Schemas['ReleaseType'];
export type Recording = Schemas['Recording'];
export type Track = Schemas['Track'];
export type Listing = Schemas['Listing'];
export type ListingState = Schemas['ListingState'];
