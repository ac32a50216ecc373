import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import type { Removal } from '@/hooks/console/planner/useRemoveAppointment';

import { ClashWarnings } from '../ClashWarnings';
import { AppointmentFacts } from './AppointmentFacts';
import { AppointmentReports } from './AppointmentReports';
import { AppointmentStatusBar } from './AppointmentStatusBar';
import { AssigneeList } from './AssigneeList';
import { TextSection } from './DetailParts';
import { DetailsPanel } from './DetailsPanel';
import { RemovalDialog } from './RemovalDialog';

export function AppointmentDetails({ appointment }: { appointment: Appointment }) {
  const [removal, setRemoval] = useState<Removal>();

  return (
    <DetailsPanel item={appointment} onDelete={() => setRemoval('delete')}>
      <AppointmentStatusBar appointment={appointment} onCancel={() => setRemoval('cancel')} />
      {!isClosedStatus(appointment.status) && (
        <ClashWarnings assigneeIds={appointment.assigneeIds} booking={appointment} />
      )}
      <AppointmentFacts appointment={appointment} />
      <AssigneeList assignees={appointment.assignees} />
      <TextSection title="Notes" text={appointment.notes} />
      <TextSection title="Access notes" text={appointment.accessNotes} />
      <Column gap={8}>
        <SectionTitle>Reports</SectionTitle>
        {appointment.hasReport ? (
          <AppointmentReports appointmentId={appointment.id} />
        ) : (
          <AppText color="muted">No report yet.</AppText>
        )}
      </Column>
      {removal && (
        <RemovalDialog
          appointment={appointment}
          removal={removal}
          onClose={() => setRemoval(undefined)}
        />
      )}
    </DetailsPanel>
  );
}
