import { defineConfig, type OpenApiDocument } from 'orval';

const input = '../server/openapi.json';

interface ObjectSchema {
  $ref?: string;
  allOf?: ObjectSchema[];
  properties?: object;
  required?: string[];
}

/** `allOf` generates a zod intersection, which more than doubles the time to load the items. */
function flattenAllOf(document: OpenApiDocument): OpenApiDocument {
  const schemas = document.components?.schemas as Record<string, ObjectSchema>;
  for (const schema of Object.values(schemas)) {
    if (!schema.allOf) continue;
    const parts = schema.allOf.map((part) =>
      part.$ref ? schemas[part.$ref.replace('#/components/schemas/', '')] : part,
    );
    Object.assign(schema, {
      type: 'object',
      properties: Object.assign({}, ...parts.map((part) => part?.properties)),
      required: parts.flatMap((part) => part?.required ?? []),
    });
    delete schema.allOf;
  }
  return document;
}

export default defineConfig({
  client: {
    input,
    output: {
      target: 'services/api/generated/index.ts',
      client: 'axios-functions',
      override: { mutator: { path: 'services/api/http-client.ts', name: 'sendRequest' } },
    },
  },
  // The zod schemas validate API data that is read back from device storage.
  schemas: {
    input: { target: input, override: { transformer: flattenAllOf } },
    output: {
      target: 'services/api/generated/schemas.ts',
      client: 'zod',
      override: {
        zod: {
          generateReusableSchemas: true,
          generate: { param: false, query: false, header: false, body: true, response: true },
        },
      },
    },
  },
});
