import type { Schemas } from './schemas';

export type Passkey = Schemas['Passkey'];
