import type { FastifyInstance } from 'fastify';

import { AccessTokens } from './auth/accessTokens';
import { BackgroundTasks } from './backgroundTasks';
import type { Dependencies } from './context';
import { Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createHttpApp } from './http/app';
import { Router } from './http/router';
import { registerWebFiles } from './http/webFiles';
import { JobQueue } from './jobs/jobQueue';
import { PdfRenderer } from './pdf/renderer';
import { StorageMeter } from './quota/storageMeter';
import { registerRoutes } from './routes';
import { RateLimiter } from './throttling/rateLimiter';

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
  const jobQueue = new JobQueue(config.DATABASE_URL, app.log);
  const pdfRenderer = new PdfRenderer(workers.pdf);
  app.addHook('onClose', async () => {
    await backgroundTasks.waitUntilIdle();
    await jobQueue.stop();
    await pdfRenderer.close();
    await database.close();
  });

  const dependencies = {
    config,
    database,
    mailer,
    workers,
    getCurrentTime,
    backgroundTasks,
    jobQueue,
    pdfRenderer,
    accessTokens: new AccessTokens(config.TOKEN_SECRET),
    rateLimiter: new RateLimiter(config.COMPANY_REQUESTS_PER_MINUTE, getCurrentTime),
    storageMeter: new StorageMeter({ database, backgroundTasks, getCurrentTime }),
    logger: app.log,
  };
  registerRoutes(new Router(app, dependencies), dependencies);
  await registerWebFiles(app, webDirectory);
  app.addHook('onReady', () => jobQueue.start(dependencies));
  return app;
}
