import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { AppointmentReview } from '@crewdocket/domain/schemas/phoneAppointment';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useLikelyMatches } from '@/hooks/console/clients';
import { useApiMutation } from '@/hooks/useApiMutation';
import { describeMatchReasons } from '@/lib/console/clientMessages';
import { showErrorToast, showToast } from '@/lib/toasts';

const PROPOSAL_COUNT = 3;

type ClientChoice = Omit<AppointmentReview, 'revision'>;

interface ClientChoicesProps {
  appointment: Appointment;
  disabled: boolean;
  onChoose: (choice: ClientChoice, toastMessage: string) => void;
}

function ClientChoices({ appointment, disabled, onChoose }: ClientChoicesProps) {
  const { clientName: name, clientPhone: phone, address } = appointment;
  const matches = useLikelyMatches({ name, phone, address });

  return (
    <QueryView query={matches}>
      {({ items }) => (
        <>
          {items.slice(0, PROPOSAL_COUNT).map(({ client, reasons }, index) => (
            <Row key={client.id}>
              <Column fill>
                <AppText weight="semibold">
                  {[client.name, client.address].filter(Boolean).join(' · ')}
                </AppText>
                <AppText variant="label" color="muted">
                  Has {describeMatchReasons(reasons)}
                </AppText>
              </Column>
              <Button
                small
                label="Link"
                aria-label={`Link to ${client.name}`}
                icon="link"
                variant={index === 0 ? 'primary' : 'secondary'}
                disabled={disabled}
                onPress={() => onChoose({ clientId: client.id }, `Linked to ${client.name}`)}
              />
            </Row>
          ))}
          {name !== '' && (
            <Button
              small
              label={`Add ${name} as a new client`}
              icon="plus"
              variant={items.length === 0 ? 'primary' : 'secondary'}
              disabled={disabled}
              onPress={() => onChoose({ addsClient: true }, `${name} added as a client`)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

/** Each of its buttons marks an appointment from a phone as reviewed. */
export function PhoneReviewCard({ appointment }: { appointment: Appointment }) {
  const { id, revision, clientId, clientName, clientPhone, address } = appointment;
  const review = useApiMutation(phoneAppointmentsApi.review, {
    changes: ['appointment', 'client', 'report', 'work_request'],
  });
  const hasTypedClient = clientId === null && [clientName, clientPhone, address].some(Boolean);

  function saveReview(choice: ClientChoice, toastMessage: string): void {
    review
      .mutateAsync({ params: { id }, body: { ...choice, revision } })
      .then(() => showToast(toastMessage), showErrorToast);
  }

  return (
    <Card
      title="Added on a phone"
      action={
        <Button
          small
          label={hasTypedClient ? 'Leave as typed' : 'Mark as checked'}
          variant={hasTypedClient ? 'plain' : 'primary'}
          disabled={review.isPending}
          onPress={() => saveReview({}, 'Marked as checked')}
        />
      }
    >
      {hasTypedClient && (
        <ClientChoices
          // A new key drops the proposals for the previous text.
          key={`${id}/${revision}`}
          appointment={appointment}
          disabled={review.isPending}
          onChoose={saveReview}
        />
      )}
    </Card>
  );
}
