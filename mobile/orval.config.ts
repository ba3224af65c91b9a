import { defineConfig } from 'orval';

const input = '../server/openapi.json';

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
    input,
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
