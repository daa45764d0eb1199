import type { components } from '../services/api/schema.gen';

/** The types generated from server/openapi.yaml. */
export type Schemas = components['schemas'];
