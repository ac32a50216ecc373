import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { companyApi } from '@crewdocket/domain/api/company';
import { devicesApi } from '@crewdocket/domain/api/devices';
import type { DeviceRegistration } from '@crewdocket/domain/schemas/device';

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

interface DemoEmployee extends Pick<DeviceRegistration, 'platform'> {
  username: string;
  displayName: string;
  deviceName: string;
  installationId?: string;
}

/** The phone that the first employee replaced three days ago. */
const EARLIER_PHONE = {
  deviceName: 'Galaxy A34',
  platform: 'android',
  installationId: 'earlier-phone',
} as const;

async function joinWithDevice(serverUrl: string, companyCode: string, employee: DemoEmployee) {
  const { username, displayName, platform, deviceName } = employee;
  const body = { companyCode, username, displayName, password: DEMO_PASSWORD };
  const client = await createApiClient(serverUrl, (backend) =>
    backend.request(authApi.join, { body }),
  );
  const device = await client.request(devicesApi.register, {
    body: {
      installationId: employee.installationId ?? PREVIEW_INSTALLATION_ID,
      platform,
      name: deviceName,
    },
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
  const { manager: founder, joinCode } = await signUpCompany(serverUrl, clock.timeZone);
  const [firstEmployee, ...colleagues] = DEMO_EMPLOYEES;
  const withEarlierPhone = { ...firstEmployee, ...EARLIER_PHONE };
  for (const [index, employee] of [withEarlierPhone, ...colleagues].toReversed().entries()) {
    clock.setTime(clock.getInstant(FOUNDING_DAY_OFFSET + index * HIRING_INTERVAL_DAYS, 9));
    const { device } = await joinWithDevice(serverUrl, joinCode, employee);
    await approveAndPay(founder, device.id);
  }

  // The first sessions have expired by now. Repeating a join signs in.
  clock.setTime(clock.getInstant(-3, 9));
  const manager = await signInToConsole(serverUrl, { ...DEMO_MANAGER, password: DEMO_PASSWORD });
  await joinWithDevice(serverUrl, joinCode, DEMO_PENDING_EMPLOYEE);
  const earlierPhone = await joinWithDevice(serverUrl, joinCode, withEarlierPhone);
  const newPhone = await joinWithDevice(serverUrl, joinCode, firstEmployee);
  await manager.request(devicesApi.approveAsReplacement, {
    params: { id: newPhone.device.id },
    body: { replacedDeviceId: earlierPhone.device.id },
  });

  const employees: ApiClient[] = [];
  for (const employee of DEMO_EMPLOYEES) {
    employees.push((await joinWithDevice(serverUrl, joinCode, employee)).client);
  }
  return { manager, employees };
}
