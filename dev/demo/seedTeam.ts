import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { companyApi } from '@crewdocket/domain/api/company';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { usersApi } from '@crewdocket/domain/api/users';
import type { DeviceRegistration } from '@crewdocket/domain/schemas/device';

import { approveAndPay, createApiClient, signInToConsole, type ApiClient } from './apiClient';
import type { DemoTeam } from './demoCompany';
import { drawLogo } from './drawings';
import {
  DEMO_EMPLOYEES,
  DEMO_LEAVER,
  DEMO_MANAGER,
  DEMO_PASSWORD,
  DEMO_PENDING_EMPLOYEE,
  PREVIEW_INSTALLATION_ID,
} from './people';
import type { Timeline } from './timeline';
import type { RecordingMailer } from '../server/recordingMailer';

/** Nearly a year ago, so that the first licence is about to end. */
const FOUNDING_DAY_OFFSET = -243;
const HIRING_INTERVAL_DAYS = 20;
/** The day before the first appointment, on which the office enters its clients and plans. */
const PLANNING_DAY_OFFSET = -6;

interface DemoEmployee extends Pick<DeviceRegistration, 'platform'> {
  username: string;
  displayName: string;
  deviceName: string;
  installationId?: string;
}

/** The phone that the first employee replaces on the planning day. */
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
    body: {
      address: '12 Forge Lane, Ashford',
      country: 'GB',
      phone: '01632 960000',
      email: 'office@alder-heating.example',
      sharesEarlierReports: true,
    },
  });
  await manager.request(companyApi.setLogo, { file: new Blob([new Uint8Array(await drawLogo())]) });
  return { manager, joinCode };
}

async function confirmManagerEmail(manager: ApiClient, mailer: RecordingMailer) {
  await manager.request(accountsApi.sendEmailCode, {});
  const [code = ''] = mailer.messages.at(-1)?.text.match(/\d{8}/) ?? [];
  await manager.request(accountsApi.confirmEmail, { body: { code } });
}

/** Leaves the timeline on the planning day. */
export async function seedTeam(
  serverUrl: string,
  mailer: RecordingMailer,
  timeline: Timeline,
): Promise<DemoTeam> {
  timeline.currentTime = timeline.getInstant(FOUNDING_DAY_OFFSET, 8);
  const { manager: founder, joinCode } = await signUpCompany(serverUrl, timeline.timeZone);
  await confirmManagerEmail(founder, mailer);
  const joinCompany = (employee: DemoEmployee) => joinWithDevice(serverUrl, joinCode, employee);

  const [luca, sara, omar, ivy, tom] = DEMO_EMPLOYEES;
  const lucaWithEarlierPhone = { ...luca, ...EARLIER_PHONE };
  const hiringOrder = [tom, ivy, omar, DEMO_LEAVER, sara, lucaWithEarlierPhone];
  for (const [index, employee] of hiringOrder.entries()) {
    const dayOffset = FOUNDING_DAY_OFFSET + index * HIRING_INTERVAL_DAYS;
    timeline.currentTime = timeline.getInstant(dayOffset, 9);
    const { client, device } = await joinCompany(employee);
    await approveAndPay(founder, device.id);
    await founder.request(usersApi.update, {
      params: { id: client.user.id },
      body: { phone: `07700 90010${index}` },
    });
  }

  // The first sessions have expired by now. Repeating a join signs in.
  timeline.currentTime = timeline.getInstant(PLANNING_DAY_OFFSET, 9);
  const manager = await signInToConsole(serverUrl, { ...DEMO_MANAGER, password: DEMO_PASSWORD });
  const earlierPhone = await joinCompany(lucaWithEarlierPhone);
  const newPhone = await joinCompany(luca);
  await manager.request(devicesApi.approveAsReplacement, {
    params: { id: newPhone.device.id },
    body: { replacedDeviceId: earlierPhone.device.id },
  });
  timeline.addStep(timeline.getInstant(-1, 16), () => joinCompany(DEMO_PENDING_EMPLOYEE));

  const signInEmployee = async (employee: DemoEmployee) => (await joinCompany(employee)).client;
  const employees = {
    luca: await signInEmployee(luca),
    sara: await signInEmployee(sara),
    omar: await signInEmployee(omar),
    ivy: await signInEmployee(ivy),
    tom: await signInEmployee(tom),
  };
  return { manager, employees, leaver: await signInEmployee(DEMO_LEAVER) };
}
