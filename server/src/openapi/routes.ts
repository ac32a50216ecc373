import { documentationApi } from '@crewdocket/domain/api/documentation';
import { once } from 'es-toolkit';

import { buildOpenApiDocument } from './document';
import type { Router } from '../http/router';

const getDocument = once(buildOpenApiDocument);

export function registerOpenApiRoutes(router: Router): void {
  router.handlePublic(documentationApi.getOpenApi, async () => ({ ...getDocument() }));
}
