import { pick } from 'es-toolkit';

import { buildEmptyInput } from './helpers';

const FIELDS = [{ key: 'fuel', label: 'Fuel', kind: 'choice', required: true, options: ['Gas'] }];

export const RECOVERY_SAMPLES = {
  'recovery.findMissing': ({ changeId, report, appointment, seriesAppointment }) => ({
    body: {
      actionIds: [changeId],
      reports: [{ id: report.id, missingPhotoCount: 1 }],
      assignedAppointmentIds: [appointment.id],
      linkedAppointmentIds: [seriesAppointment.id],
      templateIds: [report.templateId],
    },
  }),
  'recovery.restoreAppointment': ({ appointment, report }) => ({
    body: {
      ...pick(appointment, ['id', 'projectId', 'clientId', 'startsAt', 'endsAt']),
      namedTemplateId: report.namedTemplateId,
      title: 'Flue check',
      status: 'in_progress',
      outcome: 'return_visit',
      isAssignee: true,
      client: 'Hotel Marina',
      clientName: 'Hotel Marina',
      clientPhone: '01632 960342',
      address: '4 Quay Road',
      lat: 51.15,
      lng: 0.87,
      notes: 'Ask at reception',
    },
  }),
  'recovery.restoreTemplate': ({ report: { templateId, namedTemplateId } }) => ({
    body: { id: templateId, namedTemplateId, name: 'Flue check', version: 2, fields: FIELDS },
  }),
  'recovery.getNotice': buildEmptyInput,
  'recovery.dismissNotice': buildEmptyInput,
};
