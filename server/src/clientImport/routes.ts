import { clientsApi } from '@crewdocket/domain/api/clients';
import type { ImportOptions } from '@crewdocket/domain/schemas/clientImport';
import type { FastifyRequest } from 'fastify';

import { ClientFileParser } from './fileParser';
import { importClients, previewImport } from './importClients';
import type { Dependencies } from '../context';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';

export function registerClientImportRoutes(router: Router, { workers }: Dependencies): void {
  const parser = new ClientFileParser(workers.clientImport);
  router.onClose(() => parser.close());

  async function parseUpload(companyId: string, request: FastifyRequest, options: ImportOptions) {
    const bytes = await readUploadedFile(request, clientsApi.import.upload);
    return parser.parseFile(companyId, { bytes, options });
  }

  router.handleInSteps(clientsApi.previewImport, async (runTransaction, { request, query }) => {
    const file = await parseUpload(runTransaction.companyId, request, query);
    return runTransaction((context) => previewImport(context, file));
  });

  router.handleInSteps(clientsApi.import, async (runTransaction, { request, query }) => {
    const file = await parseUpload(runTransaction.companyId, request, query);
    return runTransaction((context) => importClients(context, file));
  });
}
