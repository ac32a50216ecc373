import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ServerConfig } from '@crewdocket/server/config';

import { signInToConsole } from './apiClient';
import { DEMO_MANAGER, DEMO_PASSWORD } from './people';
import { Roster } from './roster';
import { seedCallOuts } from './seedCallOuts';
import { seedClients } from './seedClients';
import { seedHours } from './seedHours';
import { seedPhoneSyncs } from './seedPhoneSyncs';
import { seedSeries, seedTimeOff } from './seedPlanning';
import { seedRequests } from './seedRequests';
import { seedServiceReports } from './seedServiceReports';
import { seedSpecialCases } from './seedSpecialCases';
import { seedTeam } from './seedTeam';
import { seedActivities, seedRegularAppointments } from './seedWork';
import { Timeline } from './timeline';
import type { RecordingMailer } from '../server/recordingMailer';
import { runWithTemporaryServer } from '../server/temporaryServer';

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
  seedCallOuts(company);
  seedRequests(company);
  seedHours(company);
  // After the others, because it fills the time that they have not reserved.
  await seedRegularAppointments(company);
  seedPhoneSyncs(company);

  await timeline.runSteps();
}

/** Creates the demo company through the API of a temporary server, unless it already exists. */
export async function seedDemoCompany(config: ServerConfig, present: Date): Promise<void> {
  const timeline = new Timeline(present);
  const options = { config, getCurrentTime: () => timeline.currentTime };
  try {
    await runWithTemporaryServer(options, async (serverUrl, mailer) => {
      // Repeating the sign-up would sign in, and the company would be seeded twice.
      if (!(await canManagerSignIn(serverUrl))) {
        await createCompany(serverUrl, mailer, timeline);
      }
    });
  } catch (error) {
    if (!hasErrorCode(error, 'username_taken')) {
      throw error;
    }
  }
}
