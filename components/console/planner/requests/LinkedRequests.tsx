import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';

import { RecordLink } from '@/components/console/RecordLink';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useLinkedWorkRequests } from '@/hooks/console/planner/workRequests';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

import { AppointmentTimeLink, SourceAppointmentCard } from './SourceAppointmentCard';

function OpenRequestBanner({ request, children }: { request: WorkRequest; children: string }) {
  const { openPanel } = usePlannerParams();
  const action = { label: 'Open request', onPress: () => openPanel({ request: request.id }) };
  return (
    <Banner tone="info" icon="inbox" action={action}>
      {children}
    </Banner>
  );
}

/** Links an appointment to those before and after it, and to its requests. */
export function LinkedRequests({ appointmentId }: { appointmentId: string }) {
  const { origin, followUp } = useLinkedWorkRequests(appointmentId).data ?? {};
  return (
    <>
      {origin?.status === 'open' && (
        <OpenRequestBanner request={origin}>This visit went back to To schedule.</OpenRequestBanner>
      )}
      {followUp?.status === 'open' && (
        <OpenRequestBanner request={followUp}>
          The return visit is waiting in To schedule.
        </OpenRequestBanner>
      )}
      {origin?.status === 'booked' && (
        <FactRow icon="inbox" label="Booked from">
          <RecordLink href={buildPlannerLink({ request: origin.id })}>A request</RecordLink>
        </FactRow>
      )}
      {followUp?.status === 'booked' && followUp.appointment && (
        <FactRow icon="repeat" label="Return visit">
          <AppointmentTimeLink appointment={followUp.appointment} />
          <StatusChip status={followUp.appointment.status} />
        </FactRow>
      )}
      {origin && <SourceAppointmentCard request={origin} />}
    </>
  );
}
