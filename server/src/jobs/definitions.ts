import type { JobDefinition, JobName } from './job';
import { pruneCompanyJob } from './pruneCompany';
import { purgeCompanyJob } from '../accounts/deleteCompany';

export const JOB_DEFINITIONS: Record<JobName, JobDefinition> = {
  pruneCompany: pruneCompanyJob,
  purgeCompany: purgeCompanyJob,
};
