import type { Schemas } from './schemas';

export type Alert = Schemas['Alert'];
export type AlertGroup = Schemas['AlertGroup'];
export type AlertGroupPage = Schemas['AlertGroupList'];
export type AlertState = Schemas['AlertState'];
export type AlertType = Schemas['AlertType'];
export type FieldChange = Schemas['FieldChange'];

/** Without `artistId`, the filter covers every artist. */
export type AlertFilter = {
  artistId?: string;
  type?: AlertType;
  state?: AlertState;
};
