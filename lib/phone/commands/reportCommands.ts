import { reportsApi } from '@crewdocket/domain/api/reports';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { defineCommand } from './commandDefinition';

export const markPhotosLost = defineCommand({
  schema: z.object({ reportId: idSchema, hashes: z.array(z.string()) }),
  isReceipt: true,
  getOrderingKeys: () => [],
  sendRequest: (api, { reportId, hashes }) =>
    api.request(reportsApi.markPhotosLost, { params: { id: reportId }, body: { hashes } }),
  localEffects: {},
  resolveRefusal: () => ({ type: 'ignore' }),
});
