import { z } from 'zod';

import type { Appointment } from './appointment';
import { addressSchema, optionalNameSchema } from './primitives';

/** The text that identifies an appointment on a report or on a linked activity. */
export const headingSchema = z.object({
  title: optionalNameSchema,
  client: optionalNameSchema,
  address: addressSchema,
  project: optionalNameSchema,
});
export type Heading = z.infer<typeof headingSchema>;

export function getHeading({ title, client, address, projectName }: Appointment): Heading {
  return { title, client, address, project: projectName };
}
