import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { companyApi } from '@crewdocket/domain/api/company';
import { devicesApi } from '@crewdocket/domain/api/devices';

import { approveAndPay, createApiClient, signInToConsole, type ApiClient } from './apiClient';
import {
  DEMO_EMPLOYEES,
  DEMO_MANAGER,
  DEMO_PASSWORD,
  DEMO_PENDING_EMPLOYEE,
  PREVIEW_INSTALLATION_ID,
} from './people';
import type { SeedClock } from './seedClock';
import type { RecordingMailer } from '../server/recordingMailer';

/** Nearly a year ago, so that the first licence is about to end. */
const FOUNDING_DAY_OFFSET = -340;
const HIRING_INTERVAL_DAYS = 28;

export interface DemoTeam {
  manager: ApiClient;
  employees: ApiClient[];
}

type DemoEmployee = (typeof DEMO_EMPLOYEES)[number] | typeof DEMO_PENDING_EMPLOYEE;

async function joinWithDevice(serverUrl: string, companyCode: string, employee: DemoEmployee) {
  const { username, displayName, platform, deviceName } = employee;
  const body = { companyCode, username, displayName, password: DEMO_PASSWORD };
  const client = await createApiClient(serverUrl, (backend) =>
    backend.request(authApi.join, { body }),
  );
  const device = await client.request(devicesApi.register, {
    body: { installationId: PREVIEW_INSTALLATION_ID, platform, name: deviceName },
  });
  return { client, device };
}

async function signUpCompany(serverUrl: string, timeZone: string) {
  const body = {
    ...DEMO_MANAGER,
    name: 'Alder Heating',
    sector: 'Heating and plumbing',
    timeZone,
    email: 'marta@alder-heating.example',
    password: DEMO_PASSWORD,
  };
  const manager = await createApiClient(serverUrl, (backend) =>
    backend.request(authApi.signUp, { body }),
  );
  const { joinCode } = await manager.request(companyApi.update, {
    body: { address: '12 Forge Lane, Ashford' },
  });
  return { manager, joinCode };
}

export async function confirmManagerEmail({ manager }: DemoTeam, mailer: RecordingMailer) {
  await manager.request(accountsApi.sendEmailCode, {});
  const [code = ''] = mailer.messages.at(-1)?.text.match(/\d{8}/) ?? [];
  await manager.request(accountsApi.confirmEmail, { body: { code } });
}

export async function seedTeam(serverUrl: string, clock: SeedClock): Promise<DemoTeam> {
  clock.setTime(clock.getInstant(FOUNDING_DAY_OFFSET, 8));
  const { manager, joinCode } = await signUpCompany(serverUrl, clock.timeZone);
  for (const [index, employee] of DEMO_EMPLOYEES.toReversed().entries()) {
    clock.setTime(clock.getInstant(FOUNDING_DAY_OFFSET + index * HIRING_INTERVAL_DAYS, 9));
    const { device } = await joinWithDevice(serverUrl, joinCode, employee);
    await approveAndPay(manager, device.id);
  }

  clock.setTime(clock.getInstant(-3, 9));
  await joinWithDevice(serverUrl, joinCode, DEMO_PENDING_EMPLOYEE);

  // The first sessions have expired by now. Repeating a join signs in.
  const employees: ApiClient[] = [];
  for (const employee of DEMO_EMPLOYEES) {
    employees.push((await joinWithDevice(serverUrl, joinCode, employee)).client);
  }
  const credentials = { username: DEMO_MANAGER.username, password: DEMO_PASSWORD };
  return { manager: await signInToConsole(serverUrl, credentials), employees };
}
