import type { ClientType } from '@crewdocket/domain/schemas/session';
import type { User } from '@crewdocket/domain/schemas/user';
import type { FastifyBaseLogger } from 'fastify';

import type { AccessTokens } from './auth/accessTokens';
import type { BackgroundTasks } from './backgroundTasks';
import type { ServerConfig } from './config';
import type { Database, Transaction } from './db/database';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { PdfRenderer } from './pdf/renderer';
import type { MeteredCompany, StorageMeter } from './quota/storageMeter';
import type { RateLimiter } from './throttling/rateLimiter';
import type { WorkerEntries } from './workerPool';

/** Long-lived collaborators, created once per server and passed to the routes that need them. */
export interface Dependencies {
  config: ServerConfig;
  database: Database;
  accessTokens: AccessTokens;
  mailer: Mailer;
  workers: WorkerEntries;
  logger: FastifyBaseLogger;
  backgroundTasks: BackgroundTasks;
  jobQueue: JobQueue;
  pdfRenderer: PdfRenderer;
  rateLimiter: RateLimiter;
  storageMeter: StorageMeter;
  getCurrentTime: () => Date;
}

/** A transaction on behalf of a known user, who need not have a session yet. */
export interface WriteContext {
  tx: Transaction;
  companyId: string;
  actor: { userId: string; displayName: string };
  now: Date;
}

export interface Actor {
  userId: string;
  displayName: string;
  sessionId: string;
  /** Rights follow the client. On a phone, `role` adds only a few over the user's own work. */
  client: ClientType;
  role: User['role'];
  deviceId: string | null;
}

/** A transaction of an authorised request. */
export interface RequestContext extends WriteContext, MeteredCompany {
  actor: Actor;
  /** True for a retired phone, which may deliver its work and must learn nothing new. */
  isDeliveryOnly: boolean;
}
