import { deleteSuspendedCompany, setQuota, setSuspension } from './companyChanges';
import { listCompanies, listPayments } from './companyLists';
import { formatCompanies, formatPayments } from './tables';
import type { Database } from '../db/database';
import { StartupError } from '../startupError';

const USAGE = `Usage: node server/dist/manageCompanies.js COMMAND

  list [--json]       Every company with its storage, devices and payments
  payments [--json]   Every recorded payment, newest first
  quota ID GB|none    Set a company's storage quota
  suspend ID          Refuse all of its requests, and keep its data
  resume ID           End a suspension
  delete ID           Erase a suspended company for good`;

/** Returns the text to print. */
export async function executeCommandLine(
  database: Database,
  [commandName, ...commandArguments]: string[],
): Promise<string> {
  const [companyId = '', gigabytes = ''] = commandArguments;
  function formatRows<Row>(rows: Row[], formatTable: (rows: Row[]) => string): string {
    return commandArguments.includes('--json') ? JSON.stringify(rows, null, 2) : formatTable(rows);
  }

  switch (commandName) {
    case 'list':
      return formatRows(await database.runMaintenance(listCompanies), formatCompanies);
    case 'payments':
      return formatRows(await listPayments(database.unscoped), formatPayments);
    case 'quota':
      return setQuota(database, companyId, gigabytes);
    case 'suspend':
      return setSuspension(database, companyId, new Date().toISOString());
    case 'resume':
      return setSuspension(database, companyId, null);
    case 'delete':
      return deleteSuspendedCompany(database, companyId);
    default:
      throw new StartupError(USAGE);
  }
}
