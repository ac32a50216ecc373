import { accountsApi } from './accounts';
import { activitiesApi } from './activities';
import { agendaApi } from './agenda';
import { alertsApi } from './alerts';
import { appointmentsApi } from './appointments';
import { attachmentsApi } from './attachments';
import { authApi } from './auth';
import { clientsApi } from './clients';
import { companyApi } from './company';
import { dashboardApi } from './dashboard';
import { devicesApi } from './devices';
import { documentationApi } from './documentation';
import type { Endpoint } from './endpoint';
import { exportsApi } from './exports';
import { healthApi } from './health';
import { historyApi } from './history';
import { hoursApi } from './hours';
import { hubApi } from './hub';
import { invitationsApi } from './invitations';
import { licencesApi } from './licences';
import { mailApi } from './mail';
import { phoneAppointmentsApi } from './phoneAppointments';
import { planningApi } from './planning';
import { projectsApi } from './projects';
import { recoveryApi } from './recovery';
import { reportsApi } from './reports';
import { seriesApi } from './series';
import { storageApi } from './storage';
import { syncApi } from './sync';
import { templatesApi } from './templates';
import { timeOffApi } from './timeOff';
import { usersApi } from './users';
import { workRequestsApi } from './workRequests';

/** The route table, by subject. The server refuses to start with an API route that is not here. */
export const API_CONTRACT: Record<string, Record<string, Endpoint>> = {
  accounts: accountsApi,
  activities: activitiesApi,
  agenda: agendaApi,
  alerts: alertsApi,
  appointments: appointmentsApi,
  attachments: attachmentsApi,
  auth: authApi,
  clients: clientsApi,
  company: companyApi,
  dashboard: dashboardApi,
  devices: devicesApi,
  documentation: documentationApi,
  exports: exportsApi,
  health: healthApi,
  history: historyApi,
  hours: hoursApi,
  hub: hubApi,
  invitations: invitationsApi,
  licences: licencesApi,
  mail: mailApi,
  phoneAppointments: phoneAppointmentsApi,
  planning: planningApi,
  projects: projectsApi,
  recovery: recoveryApi,
  reports: reportsApi,
  series: seriesApi,
  storage: storageApi,
  sync: syncApi,
  templates: templatesApi,
  timeOff: timeOffApi,
  users: usersApi,
  workRequests: workRequestsApi,
};

export const ALL_ENDPOINTS = Object.values(API_CONTRACT).flatMap((group) => Object.values(group));
