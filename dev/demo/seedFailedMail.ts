import { mailApi } from '@crewdocket/domain/api/mail';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { retry } from 'es-toolkit';

import type { DemoCompany } from './demoCompany';
import { listReports } from './listReports';
import type { RecordingMailer } from '../server/recordingMailer';

const MISTYPED_ADDRESS = 'acounts@birch-dental.example';
const POLL_OPTIONS = { retries: 600, delay: 100 };

async function mailToMistypedAddress({ manager, clients }: DemoCompany): Promise<void> {
  const [{ id }] = await listReports(manager, clients.dentist.id);
  await manager.request(reportsApi.mail, {
    params: { id },
    query: {},
    body: { to: MISTYPED_ADDRESS },
  });

  // A background job makes the attempt, and the mailer of a later server would accept it.
  await retry(async () => {
    const { items } = await manager.request(mailApi.list, { params: { id } });
    if (items[0]?.status !== 'failed') {
      throw new Error(`The mail to ${MISTYPED_ADDRESS} has not failed`);
    }
  }, POLL_OPTIONS);
}

export function seedFailedMail(company: DemoCompany, mailer: RecordingMailer): void {
  const { timeline } = company;
  mailer.refusedAddresses.add(MISTYPED_ADDRESS);
  timeline.addStep(timeline.getInstant(-1, 17), () => mailToMistypedAddress(company));
}
