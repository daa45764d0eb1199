import type { Schemas } from './schemas';

export type Distributor = Schemas['Distributor'];
