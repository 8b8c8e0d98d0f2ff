import type { components } from './schema.generated';

/** The request and response bodies of server/openapi.json, by name. */
export type Schemas = components['schemas'];

export type Tokens = Schemas['TokensResponse'];
