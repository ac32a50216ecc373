import { ACTIVITY_STATUSES } from '@crewdocket/domain/schemas/activity';
import { APPOINTMENT_STATUSES } from '@crewdocket/domain/schemas/appointment';
import {
  calendarDateSchema,
  idSchema,
  instantInputSchema,
} from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

/** An invalid value in a hand-edited URL is ignored. */
function ignoreInvalid<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const openItemSchema = ignoreInvalid(z.union([z.literal('new'), idSchema]));

export const plannerParamsSchema = z.object({
  view: z.enum(['day', 'week', 'list']).catch('week'),
  date: ignoreInvalid(calendarDateSchema),
  search: z.string().catch(''),
  /** Whether "To schedule" is beside the board, once the user has chosen. */
  tray: ignoreInvalid(z.stringbool()),

  // The List's filters.
  type: z.enum(['all', 'appointments', 'activities']).catch('all'),
  status: ignoreInvalid(z.enum([...APPOINTMENT_STATUSES, ...ACTIVITY_STATUSES])),
  assigneeId: ignoreInvalid(idSchema),
  overdue: z.stringbool().catch(false),
  from: ignoreInvalid(calendarDateSchema),
  to: ignoreInvalid(calendarDateSchema),

  // The open panel.
  appointment: openItemSchema,
  activity: openItemSchema,
  request: ignoreInvalid(z.union([z.enum(['new', 'list']), idSchema])),
  timeOff: ignoreInvalid(z.union([z.enum(['new', 'holidays']), idSchema])),
  /** The time off or closure whose work the cover panel lists. */
  cover: ignoreInvalid(idSchema),
  /** The person whose work the cover panel hands over. */
  leaver: ignoreInvalid(idSchema),
  mode: ignoreInvalid(z.enum(['edit', 'duplicate', 'book'])),

  // Initial values of a new item.
  personId: ignoreInvalid(idSchema),
  startsAt: ignoreInvalid(instantInputSchema),
  clientId: ignoreInvalid(idSchema),
  projectId: ignoreInvalid(idSchema),
});

export type PlannerParams = z.infer<typeof plannerParamsSchema>;
export type PlannerParamName = keyof PlannerParams;
export type PanelMode = PlannerParams['mode'];
export type BoardView = Exclude<PlannerParams['view'], 'list'>;

export const EMPTY_LIST_FILTERS = {
  type: undefined,
  status: undefined,
  overdue: undefined,
  assigneeId: undefined,
  from: undefined,
  to: undefined,
};

export const CLOSED_PANEL_PARAMS = {
  appointment: undefined,
  activity: undefined,
  request: undefined,
  timeOff: undefined,
  cover: undefined,
  leaver: undefined,
  mode: undefined,
  personId: undefined,
  startsAt: undefined,
  clientId: undefined,
  projectId: undefined,
};
