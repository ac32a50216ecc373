import { Database } from '@crewdocket/server/db/database';
import { mails } from '@crewdocket/server/db/schema/mails';
import { processNextMail } from '@crewdocket/server/mail/sendMailJob';
import { PdfRenderer } from '@crewdocket/server/pdf/renderer';
import { isNotNull } from 'drizzle-orm';
import { afterAll, vi } from 'vitest';

import { SOURCE_WORKERS } from '@/dev/server/sourceWorkers';

/** Does at once what the job queue of `server` does within seconds, and in competition with it. */
export function setUpMailQueue({ config, mailer, clock, app }) {
  const database = new Database(config.DATABASE_URL);
  const pdfRenderer = new PdfRenderer(SOURCE_WORKERS.pdf);
  const getCurrentTime = () => clock.getTime();
  const dependencies = { config, mailer, database, pdfRenderer, getCurrentTime, logger: app.log };
  afterAll(() => Promise.all([database.close(), pdfRenderer.close()]));

  const processNext = ({ company }) => processNextMail(dependencies, company.id);

  async function isIdle(manager) {
    const countLeases = (tx) => tx.$count(mails, isNotNull(mails.leaseExpiresAt));
    return (
      !(await processNext(manager)) &&
      (await database.runInCompany(manager.company.id, countLeases)) === 0
    );
  }

  return {
    processNext,
    /** Resolves when the company of `manager` has no mail that is due or being sent. */
    processDueMail: (manager) =>
      vi.waitUntil(() => isIdle(manager), { timeout: 60_000, interval: 5 }),
  };
}
