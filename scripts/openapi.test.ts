import { expect, test } from 'vitest';
import { createOpenApiDocument } from './openapi.ts';

// `npm run openapi` rewrites the file.
test('docs/openapi.json matches the zod schemas', async () => {
  await expect(`${JSON.stringify(createOpenApiDocument(), null, 1)}\n`).toMatchFileSnapshot(
    '../docs/openapi.json',
  );
});
