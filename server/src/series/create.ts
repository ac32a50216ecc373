import { randomUUID } from 'node:crypto';

import { listVisitSpans } from '@crewdocket/domain/rules/repeat';
import type { SeriesInput, SeriesResult } from '@crewdocket/domain/schemas/series';

import { listVisitStarts } from './queries';
import { toEditableColumns } from '../appointments/create';
import { upsertAssignees } from '../appointments/participants';
import { findAppointment, getAppointment } from '../appointments/queries';
import { recordChange } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import type { Creation } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { series } from '../db/schema/series';
import { applyUsualTemplate } from '../templates/usualTemplate';
import { buildAlerts } from '../work/alerts';
import { assertValidReferences } from '../work/references';

async function getExistingSeries(tx: Transaction, id: string): Promise<SeriesResult> {
  const appointment = await getAppointment(tx, id);
  const { seriesId } = appointment;
  const visitCount = seriesId === null ? 1 : (await listVisitStarts(tx, seriesId)).length;
  return { appointment, visitCount };
}

export async function createSeries(
  context: WriteContext,
  input: SeriesInput,
): Promise<Creation<SeriesResult>> {
  const { tx, companyId, now } = context;
  const { id = randomUUID(), assigneeIds, repeat } = input;

  // A repeat is not validated again, because a record that it refers to may be gone by now.
  if (input.id && (await findAppointment(tx, id))) {
    return { record: await getExistingSeries(tx, id), isNew: false };
  }
  await assertValidReferences(tx, input);
  const { timeZone } = await getCompany(tx);
  const [, ...laterSpans] = listVisitSpans(input, repeat, timeZone);

  const timestamps = { editedAt: now.toISOString(), updatedAt: now.toISOString() };
  const columns = toEditableColumns(await applyUsualTemplate(tx, input));
  const firstRow = { ...columns, ...timestamps, id, companyId, seriesId: id };
  const { rowCount } = await tx.insert(appointments).values(firstRow).onConflictDoNothing();
  if (rowCount === 0) {
    return { record: await getExistingSeries(tx, id), isNew: false };
  }

  const laterRows = laterSpans.map((span) => ({ ...firstRow, ...span, id: randomUUID() }));
  const appointmentIds = [id, ...laterRows.map((row) => row.id)];
  await tx.insert(series).values({ id, companyId, unit: repeat.unit, interval: repeat.interval });
  await tx.insert(appointments).values(laterRows);
  await upsertAssignees(tx, { appointmentIds, assigneeIds });

  const appointment = await getAppointment(tx, id);
  const visitCount = appointmentIds.length;
  const alerts = buildAlerts('assigned', appointment);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: appointmentIds,
    action: 'created',
    phoneAudience: assigneeIds,
    alerts: alerts.map((alert) => ({ ...alert, itemCount: visitCount })),
  });
  return { record: { appointment, visitCount }, isNew: true };
}
