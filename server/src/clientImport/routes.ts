import { clientsApi } from '@crewdocket/domain/api/clients';
import type { ImportOptions } from '@crewdocket/domain/schemas/clientImport';
import type { FastifyRequest } from 'fastify';

import { ClientFileParser } from './fileParser';
import { compareWithClients, importClients } from './importClients';
import { listImports, undoImport } from './undoImport';
import { getCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import type { Router, TransactionRunner } from '../http/router';
import { readUploadedFile } from '../http/upload';

export function registerClientImportRoutes(router: Router, { workers }: Dependencies): void {
  const parser = new ClientFileParser(workers.clientImport);
  router.onClose(() => parser.close());

  async function parseUpload(
    runTransaction: TransactionRunner,
    { request, query }: { request: FastifyRequest; query: ImportOptions },
  ) {
    const bytes = await readUploadedFile(request, clientsApi.import.upload);
    const { country } = await runTransaction(({ tx }) => getCompany(tx), 'read only');
    return parser.parseFile(runTransaction.companyId, { bytes, options: query, country });
  }

  router.handleInSteps(clientsApi.previewImport, async (runTransaction, call) => {
    const file = await parseUpload(runTransaction, call);
    return runTransaction((context) => compareWithClients(context, file), 'read only');
  });
  router.handleInSteps(clientsApi.import, async (runTransaction, call) => {
    const file = await parseUpload(runTransaction, call);
    return runTransaction((context) => importClients(context, file, call.query));
  });
  router.handle(clientsApi.listImports, async ({ tx }) => ({ items: await listImports(tx) }));
  router.handle(clientsApi.undoImport, (context, { params }) => undoImport(context, params.id));
}
