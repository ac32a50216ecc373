import { API_CONTRACT } from '@crewdocket/domain/api/contract';
import { pick } from 'es-toolkit';
import { afterAll, afterEach, assert } from 'vitest';

import { createReleaseEnvironment } from './environment';
import { ACCOUNT_SAMPLES } from './samples/accounts';
import { AVAILABILITY_SAMPLES } from './samples/availability';
import { OFFICE_SAMPLES } from './samples/office';
import { PHONE_APPOINTMENT_SAMPLES } from './samples/phoneAppointments';
import { PLANNING_SAMPLES } from './samples/planning';
import { RECOVERY_SAMPLES } from './samples/recovery';
import { REPORT_SAMPLES } from './samples/reports';
import { UNPLANNED_WORK_SAMPLES } from './samples/unplannedWork';
import { createDatabaseSnapshot } from './snapshot';

/** Each builder takes a fixture with its `caller`, and returns one or several valid inputs. */
const SAMPLE_BUILDERS = {
  ...ACCOUNT_SAMPLES,
  ...AVAILABILITY_SAMPLES,
  ...OFFICE_SAMPLES,
  ...PHONE_APPOINTMENT_SAMPLES,
  ...PLANNING_SAMPLES,
  ...RECOVERY_SAMPLES,
  ...REPORT_SAMPLES,
  ...UNPLANNED_WORK_SAMPLES,
};

const ROLES_BY_ACCESS = {
  public: ['anonymous'],
  console: ['manager'],
  phone: ['employee'],
  manager_phone: ['managerPhone'],
  phone_session: ['employee'],
  member: ['manager', 'employee'],
  session: ['manager', 'employee'],
};

/** Every HTTP route of the contract. The hub's WebSocket has tests of its own. */
export const ROUTES = Object.entries(API_CONTRACT)
  .flatMap(([subject, endpoints]) =>
    Object.entries(endpoints).map(([key, endpoint]) => ({ name: `${subject}.${key}`, endpoint })),
  )
  .filter(({ endpoint }) => !endpoint.isWebSocket);

for (const { name } of ROUTES) {
  assert(
    name in SAMPLE_BUILDERS,
    `Add a sample request for ${name} to test/release/support/samples`,
  );
}

/** Valid requests for `route`, as `{ endpoint, role, accessToken, input }`. */
export function buildSamples({ name, endpoint }, fixture) {
  const buildInputs = SAMPLE_BUILDERS[name];
  return ROLES_BY_ACCESS[endpoint.access].flatMap((role) => {
    const inputs = [buildInputs({ ...fixture, caller: fixture[role] })].flat();
    return inputs.map(({ caller = fixture[role], ...input }) => ({
      // Without the schemas, which would fill the report of a failed property.
      endpoint: pick(endpoint, ['method', 'path']),
      role,
      input,
      accessToken: caller?.accessToken,
    }));
  });
}

async function startServerWithFixtures(
  { databaseUrl, smtpListener, startProcess },
  createFixtures,
) {
  // The account helpers read mail in the shape of the recording mailer.
  const mailer = {
    get messages() {
      return smtpListener.messages.map(({ recipients, text }) => ({ to: recipients[0], text }));
    },
  };
  const server = { ...(await startProcess()), databaseUrl, mailer };
  const fixtures = await createFixtures(server);
  const snapshot = await createDatabaseSnapshot(databaseUrl);
  afterEach(snapshot.restore);
  return { ...fixtures, server, snapshot };
}

/** One release server for the calling file. Each test starts from the data of `createFixtures`. */
export async function setUpRouteTable(createFixtures) {
  const environment = await createReleaseEnvironment(afterAll);
  try {
    return await startServerWithFixtures(environment, createFixtures);
  } catch (error) {
    // Vitest runs no hook of a file that fails while it is loaded.
    await environment.cleanUp();
    throw error;
  }
}
