import { templatesApi } from '@crewdocket/domain/api/templates';

import { createTemplate, getCurrentTemplate, getTemplate, listTemplates } from './queries';
import type { Router } from '../http/router';

export function registerTemplateRoutes(router: Router): void {
  router.handle(templatesApi.getCurrent, ({ tx }) => getCurrentTemplate(tx));

  router.handle(templatesApi.get, ({ tx }, { params }) => getTemplate(tx, params.id));

  router.handle(templatesApi.list, ({ tx }, { query }) => listTemplates(tx, query));

  router.handle(templatesApi.create, (context, { body, reply }) => {
    reply.code(201);
    return createTemplate(context, body);
  });
}
