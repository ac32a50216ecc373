import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ServerConfig } from '@crewdocket/server/config';
import { Database } from '@crewdocket/server/db/database';
import { setQuota } from '@crewdocket/server/operator/companyChanges';

import { signInToConsole } from './apiClient';
import { DEMO_MANAGER, DEMO_PASSWORD } from './people';
import { Roster } from './roster';
import { seedCallOuts } from './seedCallOuts';
import { seedClients } from './seedClients';
import { seedFailedMail } from './seedFailedMail';
import { seedHours } from './seedHours';
import { seedLeaver } from './seedLeaver';
import { seedPhoneSyncs } from './seedPhoneSyncs';
import { seedSeries, seedTimeOff } from './seedPlanning';
import { seedRequests } from './seedRequests';
import { seedRestore } from './seedRestore';
import { seedServiceReports } from './seedServiceReports';
import { seedSpecialCases } from './seedSpecialCases';
import { seedTeam } from './seedTeam';
import { seedActivities, seedRegularAppointments } from './seedWork';
import { Timeline } from './timeline';
import type { RecordingMailer } from '../server/recordingMailer';
import { runWithTemporaryServer } from '../server/temporaryServer';

const QUOTA_GIGABYTES = '10';

function canManagerSignIn(serverUrl: string): Promise<boolean> {
  return signInToConsole(serverUrl, { ...DEMO_MANAGER, password: DEMO_PASSWORD }).then(
    () => true,
    () => false,
  );
}

async function createCompany(serverUrl: string, mailer: RecordingMailer, timeline: Timeline) {
  const team = await seedTeam(serverUrl, mailer, timeline);
  const clients = await seedClients(team.manager);
  const company = { ...team, clients, timeline, roster: new Roster(timeline) };

  await seedServiceReports(company);
  await seedSpecialCases(company);
  await seedSeries(company);
  await seedTimeOff(company);
  await seedActivities(company);
  await seedLeaver(company);
  seedCallOuts(company);
  seedRequests(company);
  seedHours(company);
  seedRestore(company);
  seedFailedMail(company, mailer);
  // After the others, because it fills the time that they have not reserved.
  await seedRegularAppointments(company);
  seedPhoneSyncs(company);

  await timeline.runSteps();
  return team.manager.company;
}

/** A server's first company has no quota until the operator sets one. */
async function seedQuota({ DATABASE_URL }: ServerConfig, companyId: string): Promise<void> {
  const database = new Database(DATABASE_URL);
  await setQuota(database, companyId, QUOTA_GIGABYTES).finally(() => database.close());
}

/** Creates the demo company through the API of a temporary server, unless it already exists. */
export async function seedDemoCompany(config: ServerConfig, present: Date): Promise<void> {
  const timeline = new Timeline(present);
  const options = { config, getCurrentTime: () => timeline.currentTime };
  try {
    await runWithTemporaryServer(options, async (serverUrl, mailer) => {
      // Repeating the sign-up would sign in, and the company would be seeded twice.
      if (!(await canManagerSignIn(serverUrl))) {
        const { id } = await createCompany(serverUrl, mailer, timeline);
        await seedQuota(config, id);
      }
    });
  } catch (error) {
    if (!hasErrorCode(error, 'username_taken')) {
      throw error;
    }
  }
}
