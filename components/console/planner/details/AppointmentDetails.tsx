import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useState } from 'react';

import { AttachmentSection } from '@/components/console/attachments/AttachmentSection';
import { ReportRequiredDialog } from '@/components/console/template/ReportRequiredDialog';
import { AppointmentOutcomeBanner } from '@/components/shared/AppointmentOutcomeBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import type { Removal } from '@/hooks/console/planner/useRemoveAppointment';

import { ClashWarnings } from '../ClashWarnings';
import { AppointmentReports } from './AppointmentReports';
import { AppointmentSummary } from './AppointmentSummary';
import { AssigneeList } from './AssigneeList';
import { DetailsPanel } from './DetailsPanel';
import { PhoneReviewCard } from './PhoneReviewCard';
import { RemovalDialog } from './RemovalDialog';
import { TextSection } from './TextSection';
import { WorkStatusBar } from './WorkStatusBar';
import { LinkedRequests } from '../requests/LinkedRequests';
import { PostponeButton } from '../requests/PostponeButton';

export function AppointmentDetails({ appointment }: { appointment: Appointment }) {
  const [removal, setRemoval] = useState<Removal>();
  const [isReportRequired, setIsReportRequired] = useState(false);
  const isUnfinished = !isClosedStatus(appointment.status);

  return (
    <DetailsPanel item={appointment} onDelete={() => setRemoval('delete')}>
      <WorkStatusBar item={appointment} onReportRequired={() => setIsReportRequired(true)}>
        <PostponeButton appointment={appointment} />
        {isUnfinished && (
          <Button
            small
            variant="secondary"
            label="Cancel appointment"
            onPress={() => setRemoval('cancel')}
          />
        )}
      </WorkStatusBar>
      {isUnfinished && <ClashWarnings appointment={appointment} />}
      <AppointmentOutcomeBanner appointment={appointment} />
      {appointment.awaitsReview && <PhoneReviewCard appointment={appointment} />}
      <LinkedRequests appointmentId={appointment.id} />
      <AppointmentSummary appointment={appointment} />
      <AssigneeList item={appointment} />
      <TextSection title="Notes" text={appointment.notes} />
      <TextSection title="Access notes" text={appointment.accessNotes} />
      <AttachmentSection
        owner={{ ownerType: 'appointment', ownerId: appointment.id }}
        seriesId={appointment.seriesId}
      />
      <Column gap={8}>
        <SectionTitle>Reports</SectionTitle>
        {appointment.hasReport ? (
          <AppointmentReports appointmentId={appointment.id} />
        ) : (
          <AppText color="muted">No report yet.</AppText>
        )}
      </Column>
      {isReportRequired && (
        <ReportRequiredDialog
          appointment={appointment}
          onCancelAppointment={() => {
            setIsReportRequired(false);
            setRemoval('cancel');
          }}
          onClose={() => setIsReportRequired(false)}
        />
      )}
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
