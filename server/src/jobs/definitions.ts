import type { JobDefinition, JobName } from './job';
import { pruneCompanyJob } from './pruneCompany';
import { purgeCompanyJob } from '../accounts/deleteCompany';
import { sendMailJob } from '../mail/sendMailJob';
import { extendSeriesJob } from '../series/extend';

export const JOB_DEFINITIONS: Record<JobName, JobDefinition> = {
  extendSeries: extendSeriesJob,
  pruneCompany: pruneCompanyJob,
  purgeCompany: purgeCompanyJob,
  sendMail: sendMailJob,
};
