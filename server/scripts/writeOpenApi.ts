import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../src/openapi/document';

const outputFile = new URL('../../docs/openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
