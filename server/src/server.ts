import type { FastifyInstance } from 'fastify';

import { purgeClosedCompanies } from './accounts/deleteCompany';
import { AccessTokens } from './auth/accessTokens';
import { BackgroundTasks } from './backgroundTasks';
import type { Dependencies } from './context';
import { Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createHttpApp } from './http/app';
import { Router } from './http/router';
import { registerWebFiles } from './http/webFiles';
import { registerRoutes } from './routes';

export interface ServerOptions extends Pick<
  Dependencies,
  'config' | 'mailer' | 'workers' | 'getCurrentTime'
> {
  /** An Expo web export to serve next to the API. */
  webDirectory?: string;
}

/** Migrates the database and returns a server that is ready to listen. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { config, mailer, workers, getCurrentTime, webDirectory } = options;
  await migrateDatabase(config.DATABASE_URL);

  const app = await createHttpApp(config);
  const database = new Database(config.DATABASE_URL);
  const backgroundTasks = new BackgroundTasks(app.log);
  app.addHook('onClose', async () => {
    await backgroundTasks.waitUntilIdle();
    await database.close();
  });

  const dependencies = {
    config,
    database,
    mailer,
    workers,
    getCurrentTime,
    backgroundTasks,
    accessTokens: new AccessTokens(config.TOKEN_SECRET),
    logger: app.log,
  };
  registerRoutes(new Router(app, dependencies), dependencies);
  await registerWebFiles(app, webDirectory);
  backgroundTasks.startTask(() => purgeClosedCompanies(database));
  return app;
}
