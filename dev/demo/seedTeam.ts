import { authApi } from '@crewdocket/domain/api/auth';
import { companyApi } from '@crewdocket/domain/api/company';
import { devicesApi } from '@crewdocket/domain/api/devices';

import { approveAndPay, createApiClient, type ApiClient } from './apiClient';
import {
  DEMO_EMPLOYEES,
  DEMO_MANAGER,
  DEMO_PASSWORD,
  DEMO_PENDING_EMPLOYEE,
  PREVIEW_INSTALLATION_ID,
} from './people';
import type { SeedClock } from './seedClock';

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

export async function seedTeam(serverUrl: string, clock: SeedClock): Promise<DemoTeam> {
  clock.setTime(clock.getInstant(-20, 9));
  const body = {
    ...DEMO_MANAGER,
    name: 'Alder Heating',
    sector: 'Heating and plumbing',
    timeZone: clock.timeZone,
    email: 'marta@alder-heating.example',
    password: DEMO_PASSWORD,
  };
  const manager = await createApiClient(serverUrl, (backend) =>
    backend.request(authApi.signUp, { body }),
  );
  const { joinCode } = await manager.request(companyApi.update, {
    body: { address: '12 Forge Lane, Ashford' },
  });

  const employees: ApiClient[] = [];
  for (const [index, employee] of DEMO_EMPLOYEES.entries()) {
    clock.setTime(clock.getInstant(-19 + index, 9));
    const { client, device } = await joinWithDevice(serverUrl, joinCode, employee);
    await approveAndPay(manager, device.id);
    employees.push(client);
  }

  clock.setTime(clock.getInstant(-3, 9));
  await joinWithDevice(serverUrl, joinCode, DEMO_PENDING_EMPLOYEE);
  return { manager, employees };
}
