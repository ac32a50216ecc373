import { range } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';

import type { Dependencies } from '../context';
import { JOB_DEFINITIONS } from './definitions';
import { adaptConnection } from './install';
import { JOB_NAMES, type Job, type JobName } from './job';
import type { Transaction } from '../db/database';

const POOL_OPTIONS = { max: 2, connectionTimeoutMillis: 10_000, query_timeout: 60_000 };
const POLL_INTERVAL_SECONDS = 1;
const DEFAULT_REBUILD_INTERVAL_MS = 60_000;
/** A job that is still due after its last retry is added again by the next rebuild. */
const RETRY_OPTIONS = { retryLimit: 3, retryDelay: 2, retryBackoff: true };

/** Durable background work, shared by all server processes. */
export class JobQueue {
  private readonly boss: PgBoss;
  private readonly runningJobKeys = new Set<string>();
  private rebuildTimers: NodeJS.Timeout[] = [];

  constructor(databaseUrl: string, logger: FastifyBaseLogger) {
    // `installJobQueue` migrates, and rebuilding replaces schedules.
    const features = { migrate: false, schedule: false };
    this.boss = new PgBoss({ connectionString: databaseUrl, ...POOL_OPTIONS, ...features });
    this.boss.on('error', (error) => logger.warn({ err: error }, 'job queue query failed'));
  }

  /** The job exists only if `tx` commits. */
  async enqueueJob(tx: Transaction, name: JobName, job: Job): Promise<void> {
    const db = adaptConnection(tx.$client);
    await this.boss.send(name, job, { ...RETRY_OPTIONS, singletonKey: job.recordId, db });
  }

  async start(dependencies: Dependencies): Promise<void> {
    await this.boss.start();
    for (const name of JOB_NAMES) {
      const { workerCount = 1 } = JOB_DEFINITIONS[name];
      await Promise.all(range(workerCount).map(() => this.startWorker(dependencies, name)));
    }
    this.rebuildTimers = JOB_NAMES.map((name) => this.startRebuilds(dependencies, name));
  }

  /** Waits up to 30 seconds for the running jobs. */
  async stop(): Promise<void> {
    this.rebuildTimers.forEach((timer) => clearInterval(timer));
    await this.boss.stop();
  }

  private startRebuilds(dependencies: Dependencies, name: JobName): NodeJS.Timeout {
    const { backgroundTasks, logger } = dependencies;
    const { rebuildIntervalMs = DEFAULT_REBUILD_INTERVAL_MS } = JOB_DEFINITIONS[name];
    const logFailure = (error: unknown) => logger.warn({ err: error }, 'job queue rebuild failed');
    const startRebuild = () =>
      backgroundTasks.startTask(() => this.enqueueDueJobs(dependencies, name).catch(logFailure));
    startRebuild();
    return setInterval(startRebuild, rebuildIntervalMs);
  }

  private async enqueueDueJobs(dependencies: Dependencies, name: JobName): Promise<void> {
    const jobs = await JOB_DEFINITIONS[name].listDueJobs(dependencies);
    await this.boss.insert(
      jobs.map((job) => ({ ...RETRY_OPTIONS, name, data: job, singletonKey: job.recordId })),
    );
  }

  /** Skips a job that is running already, so that a slow one cannot occupy every worker. */
  private async runJob(dependencies: Dependencies, name: JobName, job: Job): Promise<void> {
    const jobKey = `${name} ${job.recordId}`;
    if (this.runningJobKeys.has(jobKey)) {
      return;
    }
    this.runningJobKeys.add(jobKey);
    try {
      await JOB_DEFINITIONS[name].runJob(dependencies, job);
    } finally {
      this.runningJobKeys.delete(jobKey);
    }
  }

  private async startWorker(dependencies: Dependencies, name: JobName): Promise<void> {
    const options = { pollingIntervalSeconds: POLL_INTERVAL_SECONDS };
    const workerId = await this.boss.work<Job>(name, options, async (jobs) => {
      try {
        await Promise.all(jobs.map(({ data }) => this.runJob(dependencies, name, data)));
      } catch (error) {
        dependencies.logger.error({ err: error, jobName: name }, 'job failed');
        // pg-boss stores what is thrown, and `error` may quote a company's data.
        throw new Error(`Job ${name} failed`);
      } finally {
        // Otherwise the worker waits for the poll interval after every job.
        this.boss.notifyWorker(workerId);
      }
    });
  }
}
