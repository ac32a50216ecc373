// Every manager's page but the dashboard. Load this module through `createLazyPage`.
import { AccountScreen } from './account/AccountScreen';
import { ClientImportScreen } from './clientImport/ClientImportScreen';
import { ClientScreen } from './clients/ClientScreen';
import { ClientsScreen } from './clients/ClientsScreen';
import { CompanyScreen } from './company/CompanyScreen';
import { OverdueScreen } from './dashboard/OverdueScreen';
import { HoursScreen } from './hours/HoursScreen';
import { LicencesScreen } from './licences/LicencesScreen';
import { PlannerScreen } from './planner/PlannerScreen';
import { ProjectScreen } from './projects/ProjectScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { ReportListScreen } from './reports/ReportListScreen';
import { TeamScreen } from './team/TeamScreen';
import { TemplateScreen } from './template/TemplateScreen';

export const MANAGER_PAGES = {
  AccountScreen,
  ClientImportScreen,
  ClientScreen,
  ClientsScreen,
  CompanyScreen,
  HoursScreen,
  LicencesScreen,
  OverdueScreen,
  PlannerScreen,
  ProjectScreen,
  ProjectsScreen,
  ReportListScreen,
  TeamScreen,
  TemplateScreen,
};
