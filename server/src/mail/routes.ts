import { mailApi } from '@crewdocket/domain/api/mail';
import { reportsApi } from '@crewdocket/domain/api/reports';

import { listReportMails, planMailing } from './queries';
import { cancelReportMail, queueMailing, queueReportMail } from './queueReports';
import { enqueueMailJob } from './sendMailJob';
import type { Dependencies } from '../context';
import type { Router } from '../http/router';
import { getReport } from '../reports/queries';

export function registerMailRoutes(router: Router, dependencies: Dependencies): void {
  router.handle(reportsApi.mail, async (context, { params, query, body }) => {
    await queueReportMail(context, params.id, { ...body, ...query });
    await enqueueMailJob(dependencies, context);
  });

  router.handle(mailApi.list, async (context, { params }) => {
    const report = await getReport(context, params.id);
    return { items: await listReportMails(context.tx, report.id) };
  });

  router.handle(mailApi.cancel, (context, { params }) =>
    cancelReportMail(context, params.id, params.mailId),
  );

  router.handle(
    mailApi.previewMailing,
    async (context, { body }) => ({ items: await planMailing(context, body.ids) }),
    'read only',
  );

  router.handle(mailApi.queueMailing, async (context, { query, body }) => {
    const items = await queueMailing(context, { ...body, ...query });
    await enqueueMailJob(dependencies, context);
    return { items };
  });
}
