import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument } from '../http/openApi.js';
import { ROUTES } from '../routes.js';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(generateOpenApiDocument(ROUTES), null, 2)}\n`,
);
