// A refused receipt keeps its local effect, or the open screen would queue it again at once.
import { activitiesApi } from '@crewdocket/domain/api/activities';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { applyAlertsRead, applySeenReceipt } from '@crewdocket/domain/rules/workActions';
import { idSchema, instantSchema } from '@crewdocket/domain/schemas/primitives';
import { WORK_ITEM_TYPES } from '@crewdocket/domain/schemas/work';
import { z } from 'zod';

import { defineCommand } from './commandDefinition';

export const markSeen = defineCommand({
  schema: z.object({
    itemType: z.enum(WORK_ITEM_TYPES),
    itemId: idSchema,
    editedAt: instantSchema,
  }),
  isReceipt: true,
  getOrderingKeys: () => [],
  sendRequest(api, { itemType, itemId, editedAt }) {
    const endpoints = itemType === 'appointment' ? appointmentsApi : activitiesApi;
    return api.request(endpoints.markSeen, { params: { id: itemId }, body: { editedAt } });
  },
  localEffects: { appointments: applySeenReceipt, activities: applySeenReceipt },
  resolveRefusal: () => ({ type: 'ignore' }),
});

export const markAlertsRead = defineCommand({
  schema: z.object({ alertIds: z.array(idSchema) }),
  isReceipt: true,
  getOrderingKeys: () => [],
  sendRequest: (api, { alertIds }) => api.request(alertsApi.markRead, { body: { ids: alertIds } }),
  localEffects: { alerts: applyAlertsRead },
  resolveRefusal: () => ({ type: 'ignore' }),
});
