// The fields that the appointment form and the request form have in common.
import { coordinatesTextSchema, formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import { appointmentInputSchema } from '@crewdocket/domain/schemas/appointment';
import { BLANK_CLIENT, type Client } from '@crewdocket/domain/schemas/client';
import type { WorkDetails } from '@crewdocket/domain/schemas/workRequest';
import { z } from 'zod';

import { getSiteValues } from './siteValues';
import { selectedIdSchema } from './workForm';

const { title, clientPhone, address, notes } = appointmentInputSchema.shape;

export const workDetailValuesSchema = z.object({
  title,
  client: z.object({
    name: z.string(),
    clientId: z.string().nullable(),
    /** The id of a client that saving the form creates. */
    newClientId: z.string().optional(),
  }),
  address,
  projectId: selectedIdSchema,
  namedTemplateId: selectedIdSchema.optional(),
  clientPhone,
  coordinates: coordinatesTextSchema,
  notes,
});
export type WorkDetailValues = z.input<typeof workDetailValuesSchema>;

export const WORK_DETAIL_LABELS = {
  title: 'Title',
  address: 'Address',
  clientPhone: 'Phone',
  coordinates: 'Coordinates',
  notes: 'Notes',
};

/** Replaces `client` and `coordinates` with the fields that the API takes. */
export function flattenWorkDetails<Values extends z.output<typeof workDetailValuesSchema>>({
  client,
  coordinates,
  ...fields
}: Values) {
  const clientId = client.newClientId ?? client.clientId;
  return { ...fields, ...coordinates, clientId, clientName: client.name };
}

export function toWorkDetailValues(work: WorkDetails): WorkDetailValues {
  return {
    title: work.title,
    client: { name: work.clientName, clientId: work.clientId },
    address: work.address,
    projectId: work.projectId ?? '',
    namedTemplateId: work.namedTemplateId ?? '',
    clientPhone: work.clientPhone,
    coordinates: formatCoordinates(work),
    notes: work.notes,
  };
}

export function createNewDetailValues(client?: Client, projectId = ''): WorkDetailValues {
  return {
    ...getSiteValues(client ?? BLANK_CLIENT),
    title: '',
    client: { name: client?.name ?? '', clientId: client?.id ?? null },
    projectId,
    namedTemplateId: client?.namedTemplateId ?? '',
    notes: '',
  };
}
