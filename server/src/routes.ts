import { registerAccountRoutes } from './accounts/routes';
import { registerActivityRoutes } from './activities/routes';
import { registerAgendaRoutes } from './agenda/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerAppointmentRoutes } from './appointments/routes';
import { registerAttachmentRoutes } from './attachments/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerAvailabilityRoutes } from './availability/routes';
import { registerBulkRoutes } from './bulk/routes';
import { registerClientImportRoutes } from './clientImport/routes';
import { registerClientRoutes } from './clients/routes';
import { registerCompanyRoutes } from './companies/routes';
import type { Dependencies } from './context';
import { registerCoverRoutes } from './cover/routes';
import { registerDashboardRoutes } from './dashboard/routes';
import { registerDeviceRoutes } from './devices/routes';
import { registerExportRoutes } from './exports/routes';
import { registerHealthRoutes } from './health/routes';
import { registerHistoryRoutes } from './history/routes';
import { registerHoursRoutes } from './hours/routes';
import type { Router } from './http/router';
import { registerHubRoutes } from './hub/routes';
import { registerInvitationRoutes } from './invitations/routes';
import { registerLicenceRoutes } from './licences/routes';
import { registerMailRoutes } from './mail/routes';
import { registerOpenApiRoutes } from './openapi/routes';
import { registerPhoneAppointmentRoutes } from './phoneAppointments/routes';
import { registerProjectRoutes } from './projects/routes';
import { registerQuotaRoutes } from './quota/routes';
import { registerRecoveryRoutes } from './recovery/routes';
import { registerReportRoutes } from './reports/routes';
import { registerSeriesRoutes } from './series/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTemplateRoutes } from './templates/routes';
import { registerTimeOffRoutes } from './timeOff/routes';
import { registerUserRoutes } from './users/routes';
import { registerWorkRequestRoutes } from './workRequests/routes';

type RouteRegistrar = (router: Router, dependencies: Dependencies) => void;

const ROUTE_REGISTRARS: RouteRegistrar[] = [
  registerAccountRoutes,
  registerActivityRoutes,
  registerAgendaRoutes,
  registerAlertRoutes,
  registerAppointmentRoutes,
  registerAttachmentRoutes,
  registerAuthRoutes,
  registerAvailabilityRoutes,
  registerBulkRoutes,
  registerClientImportRoutes,
  registerClientRoutes,
  registerCompanyRoutes,
  registerCoverRoutes,
  registerDashboardRoutes,
  registerDeviceRoutes,
  registerExportRoutes,
  registerHealthRoutes,
  registerHistoryRoutes,
  registerHoursRoutes,
  registerHubRoutes,
  registerInvitationRoutes,
  registerLicenceRoutes,
  registerMailRoutes,
  registerOpenApiRoutes,
  registerPhoneAppointmentRoutes,
  registerProjectRoutes,
  registerQuotaRoutes,
  registerRecoveryRoutes,
  registerReportRoutes,
  registerSeriesRoutes,
  registerSyncRoutes,
  registerTemplateRoutes,
  registerTimeOffRoutes,
  registerUserRoutes,
  registerWorkRequestRoutes,
];

export function registerRoutes(router: Router, dependencies: Dependencies): void {
  for (const registerSubject of ROUTE_REGISTRARS) {
    registerSubject(router, dependencies);
  }
}
