import { LIMITS } from '@crewdocket/domain/limits';
import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import fastify, { type FastifyInstance } from 'fastify';

import { purgeClosedCompanies } from './accounts/deleteCompany';
import { AccessTokens } from './auth/accessTokens';
import { BackgroundTasks } from './backgroundTasks';
import type { Dependencies } from './context';
import { Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { handleError } from './http/errorHandler';
import { createLoggerOptions } from './http/logging';
import { Router } from './http/router';
import { registerWebFiles } from './http/webFiles';
import { registerWebSockets } from './http/webSockets';
import { registerRoutes } from './routes';

export interface ServerOptions extends Pick<Dependencies, 'config' | 'mailer' | 'getCurrentTime'> {
  /** An Expo web export to serve next to the API. */
  webDirectory?: string;
}

/** Migrates the database and returns a server that is ready to listen. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { config, mailer, getCurrentTime, webDirectory } = options;
  await migrateDatabase(config.DATABASE_URL);

  const database = new Database(config.DATABASE_URL);
  const accessTokens = new AccessTokens(config.TOKEN_SECRET);

  const app = fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    logger: createLoggerOptions(config.LOG_LEVEL),
    trustProxy: config.TRUST_PROXY,
  });
  const logger = app.log;
  const backgroundTasks = new BackgroundTasks(logger);
  app.addHook('onClose', async () => {
    await backgroundTasks.waitUntilIdle();
    await database.close();
  });
  app.setErrorHandler(handleError);
  await app.register(fastifyCookie);
  await app.register(fastifyMultipart);
  await registerWebSockets(app);

  const dependencies = {
    config,
    database,
    accessTokens,
    mailer,
    getCurrentTime,
    logger,
    backgroundTasks,
  };
  registerRoutes(new Router(app, dependencies), dependencies);
  await registerWebFiles(app, webDirectory);
  backgroundTasks.startTask(() => purgeClosedCompanies(database));
  return app;
}
