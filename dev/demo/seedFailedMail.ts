import { reportsApi } from '@crewdocket/domain/api/reports';

import type { DemoCompany } from './demoCompany';
import { listReports } from './listReports';
import { waitForMail } from './mail';
import type { RecordingMailer } from '../server/recordingMailer';

const MISTYPED_ADDRESS = 'acounts@birch-dental.example';

async function mailToMistypedAddress({ manager, clients }: DemoCompany): Promise<void> {
  const [{ id }] = await listReports(manager, clients.dentist.id);
  await manager.request(reportsApi.mail, {
    params: { id },
    query: {},
    body: { to: MISTYPED_ADDRESS },
  });
  await waitForMail(manager, id);
}

export function seedFailedMail(company: DemoCompany, mailer: RecordingMailer): void {
  const { timeline } = company;
  mailer.refusedAddresses.add(MISTYPED_ADDRESS);
  timeline.addStep(timeline.getInstant(-1, 17), () => mailToMistypedAddress(company));
}
