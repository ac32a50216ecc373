import type { AppointmentLink, WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { StyleSheet } from 'react-native';

import { AttachmentSection } from '@/components/console/attachments/AttachmentSection';
import { DetailList } from '@/components/console/DetailList';
import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useDeleteWorkRequest } from '@/hooks/console/planner/workRequests';
import { useNamedTemplates } from '@/hooks/console/templates';
import { formatLength, REASON_DISPLAY } from '@/lib/console/planner/workRequestText';
import { showErrorToast, showToast } from '@/lib/toasts';

import { AppointmentTimeLink, SourceAppointmentCard } from './SourceAppointmentCard';
import { TextSection } from '../details/TextSection';
import { useSiteDetails } from '../details/useSiteDetails';

const CLOSED_TEXTS = {
  booked: 'This request has been booked.',
  deleted: 'This request was deleted.',
};

function LateWorkBanner({ cancelled }: { cancelled: AppointmentLink }) {
  const { openPanel } = usePlannerParams();
  const action = { label: 'Open', onPress: () => openPanel({ appointment: cancelled.id }) };

  return (
    <Banner action={action}>
      Someone worked on this visit after all. Check it before you book it again.
    </Banner>
  );
}

function RequestSummary({ request }: { request: WorkRequest }) {
  const { dueDate, appointment, status } = request;
  const { formatCalendarDate } = useFormatter();
  const template = useNamedTemplates().find(({ id }) => id === request.namedTemplateId);
  return (
    <Card>
      <DetailList
        details={[
          { icon: 'clock', label: 'Length', value: formatLength(request.durationMinutes) },
          {
            icon: 'flag',
            label: 'Do it by',
            value: dueDate ? formatCalendarDate(dueDate) : 'Any time',
          },
          {
            icon: 'calendar',
            label: status === 'booked' ? 'Booked for' : 'Was planned for',
            value: appointment && <AppointmentTimeLink appointment={appointment} />,
          },
          ...useSiteDetails(request),
          { icon: 'layout', label: 'Template', value: template?.name },
        ]}
      />
    </Card>
  );
}

function RequestActions({ request: { id, appointment } }: { request: WorkRequest }) {
  const { openPanel, closePanel } = usePlannerParams();
  const deleteRequest = useDeleteWorkRequest();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this request?',
      message: appointment
        ? 'The postponed visit stays cancelled. Files that were added to the request are deleted.'
        : 'The work will not be booked. Files that were added to the request are deleted.',
      confirmLabel: 'Delete request',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteRequest.mutateAsync({ params: { id } });
      showToast('Request deleted');
      closePanel();
    }
  }

  return (
    <>
      <Button
        label="Delete"
        variant="danger"
        loading={deleteRequest.isPending}
        style={styles.delete}
        onPress={() => void confirmAndDelete().catch(showErrorToast)}
      />
      <Button
        label="Edit"
        variant="secondary"
        onPress={() => openPanel({ request: id, mode: 'edit' })}
      />
      <Button
        label="Book"
        icon="calendar"
        onPress={() => openPanel({ request: id, mode: 'book' })}
      />
      {confirmDialog}
    </>
  );
}

export function WorkRequestDetails({ request }: { request: WorkRequest }) {
  const { id, status, hasLateWork } = request;
  const { closePanel } = usePlannerParams();
  const isOpen = status === 'open';
  const origin = request.appointment ?? request.sourceAppointment;

  return (
    <SidePanel
      overline="To schedule"
      title={request.title}
      footer={isOpen && <RequestActions request={request} />}
      onClose={closePanel}
    >
      <Column gap={18}>
        <Row>
          <Chip dot {...REASON_DISPLAY[request.reason]} />
        </Row>
        {!isOpen && <Banner tone="info">{CLOSED_TEXTS[status]}</Banner>}
        {isOpen && hasLateWork && origin && <LateWorkBanner cancelled={origin} />}
        <SourceAppointmentCard request={request} />
        <RequestSummary request={request} />
        <TextSection title="Notes" text={request.notes} />
        {isOpen && <AttachmentSection owner={{ ownerType: 'work_request', ownerId: id }} />}
        <RecordHistory recordType="work_request" recordId={id} />
      </Column>
    </SidePanel>
  );
}

const styles = StyleSheet.create({ delete: { marginRight: 'auto' } });
