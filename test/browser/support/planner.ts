import { appointmentsApi } from '@crewdocket/domain/api/appointments';

import { createCompany, createEmployee } from '@/test/support/factories';

import { getButton } from './controls';
import { expect } from './fixtures';

export const PLANNER_PATH = '/console/planner';

export async function createTeam(server) {
  const manager = await createCompany(server);
  const luca = await createEmployee(manager);
  const sara = await createEmployee(manager, { displayName: 'Sara Conti' });
  return { manager, luca, sara };
}

export function fetchAppointment(manager, { id }) {
  return manager.request(appointmentsApi.get, { params: { id } });
}

/** The cards in the row of `personName` whose accessible name contains `text`. */
export function getCard(page, personName, text = 'Boiler service') {
  const rowHeader = page.getByRole('rowheader', { name: personName });
  return page.getByRole('row').filter({ has: rowHeader }).getByRole('button', { name: text });
}

export async function addAssignee(page, personName) {
  await page.getByRole('combobox', { name: 'Assignees' }).click();
  await page.getByRole('listbox').getByRole('option', { name: personName }).click();
}

export async function saveAppointment(page) {
  await getButton(page, 'Save appointment').click();
  await expect(getButton(page, 'Save appointment')).toBeHidden();
}
