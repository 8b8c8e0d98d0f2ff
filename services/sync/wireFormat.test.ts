import { z } from 'zod';

import { entityNames, entitySchemas } from '../../domain/entities/entity';
import openapi from '../../server/openapi.json';

/** zod counts text in a refinement, which JSON Schema does not show, so lengths are probed below. */
const LIMIT_KEYWORDS = [
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'multipleOf',
  'minItems',
  'maxItems',
  'enum',
];

function resolveSchema(schema) {
  const nonNullSchema = schema.anyOf?.find(option => option.type !== 'null') ?? schema;
  return openapi.components.schemas[nonNullSchema.$ref?.split('/').pop()] ?? nonNullSchema;
}

/** Returns the limits of `schema` and of everything nested in it. Timestamps differ in type. */
function listLimits(unresolvedSchema) {
  const schema = resolveSchema(unresolvedSchema);
  const children = {
    ...schema.properties,
    items: schema.items,
    keys: schema.propertyNames,
    values: schema.additionalProperties,
  };
  return Object.fromEntries([
    ...LIMIT_KEYWORDS.map(keyword => [keyword, schema[keyword]]),
    ...Object.entries(children)
      .filter(([name, child]) => child && !name.endsWith('At'))
      .map(([name, child]) => [name, listLimits(child)]),
  ]);
}

const getServerSchema = entity =>
  openapi.components.schemas[`Synced${entity[0].toUpperCase()}${entity.slice(1)}`];

const textFields = entityNames.flatMap(entity =>
  Object.entries(getServerSchema(entity).properties)
    .map(([field, schema]) => [entity, field, resolveSchema(schema).maxLength])
    .filter(([, , maxLength]) => maxLength),
);

test.each(entityNames)('the app and the server have the same limits for a %s row', entity => {
  const appSchema = z.toJSONSchema(entitySchemas[entity]);

  expect(listLimits(appSchema)).toEqual(listLimits(getServerSchema(entity)));
});

test.each(textFields)(
  'the app limits %s.%s to the server’s %i characters',
  (entity, field, max) => {
    const isValid = length =>
      entitySchemas[entity].shape[field].safeParse('🍲'.repeat(length)).success;

    expect([isValid(max), isValid(max + 1)]).toEqual([true, false]);
  },
);
