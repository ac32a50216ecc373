import { templatesApi } from '@crewdocket/domain/api/templates';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import { listStarterTemplates } from '@crewdocket/domain/starterTemplates/library';

import { createNamedTemplate, listNamedTemplates, updateNamedTemplate } from './namedTemplates';
import { createTemplate, getCurrentTemplate, getTemplate, listTemplates } from './queries';
import { getCompany } from '../companies/queries';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerTemplateRoutes(router: Router): void {
  router.handle(templatesApi.getCurrent, ({ tx }) => getCurrentTemplate(tx, null));

  router.handle(templatesApi.get, ({ tx }, { params }) => getTemplate(tx, params.id));

  router.handle(templatesApi.list, ({ tx }, { query }) => listTemplates(tx, query));

  router.handle(templatesApi.create, (context, { body, reply }) => {
    reply.code(201);
    return createTemplate(context, body);
  });

  router.handle(templatesApi.listNamed, async ({ tx }) => ({
    items: await listNamedTemplates(tx),
  }));

  router.handle(templatesApi.listStarters, async ({ tx }) => {
    const { documentLanguage } = await getCompany(tx);
    return { items: listStarterTemplates(TRANSLATORS[documentLanguage]) };
  });

  router.handle(templatesApi.createNamed, async (context, { body, reply }) =>
    respondToCreation(reply, await createNamedTemplate(context, body)),
  );

  router.handle(templatesApi.updateNamed, (context, { params, body }) =>
    updateNamedTemplate(context, params.id, body),
  );
}
