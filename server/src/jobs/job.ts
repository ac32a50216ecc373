import type { Dependencies } from '../context';

export const JOB_NAMES = ['pruneCompany', 'extendSeries', 'purgeCompany', 'sendMail'] as const;
export type JobName = (typeof JOB_NAMES)[number];

/** A job holds only ids. What is left to do is always read from the product's own tables. */
export interface Job {
  companyId: string;
  recordId: string;
}

export interface JobDefinition {
  /** How often `listDueJobs` runs. Once a minute by default. */
  rebuildIntervalMs?: number;
  /** How many jobs a process runs at once, each for a different record. One by default. */
  workerCount?: number;
  /** Every job that is due, in any company. The queue is rebuilt from this list. */
  listDueJobs: (dependencies: Dependencies) => Promise<Job[]>;
  /** Can run twice for one job, also concurrently and after the record is gone. Throw to retry. */
  runJob: (dependencies: Dependencies, job: Job) => Promise<void>;
}
