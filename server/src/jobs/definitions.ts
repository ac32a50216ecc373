import type { JobDefinition, JobName } from './job';
import { purgeCompanyJob } from '../accounts/deleteCompany';

export const JOB_DEFINITIONS: Record<JobName, JobDefinition> = {
  purgeCompany: purgeCompanyJob,
};
