import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ServerConfig } from '@crewdocket/server/config';

import { signInToConsole } from './apiClient';
import { DEMO_MANAGER, DEMO_PASSWORD } from './people';
import { seedCallOuts } from './seedCallOuts';
import { seedClients } from './seedClients';
import { SeedClock } from './seedClock';
import { seedHours } from './seedHours';
import { seedPlanning } from './seedPlanning';
import { seedProgress } from './seedProgress';
import { seedRequests } from './seedRequests';
import { seedServiceReports } from './seedServiceReports';
import { seedSpecialCases } from './seedSpecialCases';
import { confirmManagerEmail, seedTeam } from './seedTeam';
import { seedActivities, seedAppointments } from './seedWork';
import { runWithTemporaryServer } from '../server/temporaryServer';

function canManagerSignIn(serverUrl: string): Promise<boolean> {
  return signInToConsole(serverUrl, { ...DEMO_MANAGER, password: DEMO_PASSWORD }).then(
    () => true,
    () => false,
  );
}

/** Creates the demo company through the API of a temporary server, unless it already exists. */
export async function seedDemoCompany(config: ServerConfig, present: Date): Promise<void> {
  const clock = new SeedClock(present);
  const options = { config, getCurrentTime: () => clock.currentTime };
  try {
    await runWithTemporaryServer(options, async (serverUrl, mailer) => {
      // Repeating the sign-up would sign in, and the company would be seeded twice.
      if (await canManagerSignIn(serverUrl)) {
        return;
      }
      const team = await seedTeam(serverUrl, clock);
      clock.setTime(clock.getInstant(-8, 16));
      await confirmManagerEmail(team, mailer);
      const clients = await seedClients(team);
      const appointments = await seedAppointments(team, clients, clock);
      await seedActivities(team, clock);
      await seedSpecialCases(team, clients, clock);
      await seedServiceReports(team, clients, clock);
      await seedPlanning(team, clients, clock);
      await seedProgress(team, appointments, clock);
      await seedHours(team, appointments, clock);
      await seedCallOuts(team, clock);
      await seedRequests(team, clients, appointments, clock);
    });
  } catch (error) {
    if (!hasErrorCode(error, 'username_taken')) {
      throw error;
    }
  }
}
