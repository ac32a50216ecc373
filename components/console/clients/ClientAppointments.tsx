import { formatCount } from '@crewdocket/domain/format';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { DEFAULT_PAGE_ROW_COUNT } from '@crewdocket/domain/schemas/query';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useUnlinkedGroups } from '@/hooks/console/clients';
import { useAppointmentGroups } from '@/hooks/console/useAppointmentGroups';

import { AppointmentGroupTable } from './AppointmentGroupTable';
import { LinkAppointmentsDialog } from './LinkAppointmentsDialog';

const PERIODS = {
  // Few rows, so that plans cannot bury the past appointments.
  later: { title: 'Later', limit: 5 },
  past: { title: 'Earlier', limit: DEFAULT_PAGE_ROW_COUNT },
};

interface PeriodProps {
  clientId: string;
  period: keyof typeof PERIODS;
}

interface SeriesDialogProps extends PeriodProps {
  /** Any appointment of the series. */
  appointment: Appointment;
  onClose: () => void;
}

function SeriesDialog({ clientId, period, appointment, onClose }: SeriesDialogProps) {
  const seriesId = appointment.seriesId ?? undefined;
  const query = useAppointmentGroups(clientId, { period, seriesId, limit: DEFAULT_PAGE_ROW_COUNT });
  return (
    <Dialog
      overline={PERIODS[period].title}
      title={appointment.title}
      width={760}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(groups) => <AppointmentGroupTable label="Appointments of the series" groups={groups} />}
      </QueryView>
      <LoadMoreButton query={query} />
    </Dialog>
  );
}

/** Draws nothing for a period without appointments. */
function PeriodSection({ clientId, period }: PeriodProps) {
  const { title, limit } = PERIODS[period];
  const query = useAppointmentGroups(clientId, { period, limit });
  const [seriesAppointment, setSeriesAppointment] = useState<Appointment>();

  function renderGroups(groups: NonNullable<typeof query.data>) {
    if (groups.length === 0) {
      return null;
    }
    return (
      <>
        <SectionTitle>{title}</SectionTitle>
        <AppointmentGroupTable label={title} groups={groups} onOpenSeries={setSeriesAppointment} />
        <LoadMoreButton query={query} />
      </>
    );
  }

  return (
    <>
      <QueryView query={query}>{renderGroups}</QueryView>
      {seriesAppointment && (
        <SeriesDialog
          clientId={clientId}
          period={period}
          appointment={seriesAppointment}
          onClose={() => setSeriesAppointment(undefined)}
        />
      )}
    </>
  );
}

export function ClientAppointments({ clientId }: { clientId: string }) {
  const next = useAppointmentGroups(clientId, { period: 'next', limit: 1 });
  const unlinkedGroups = useUnlinkedGroups(clientId).data?.items ?? [];
  const unlinkedCount = sumBy(unlinkedGroups, ({ appointmentCount }) => appointmentCount);
  const [isLinking, setIsLinking] = useState(false);
  const linkAction = { label: 'Link appointments', onPress: () => setIsLinking(true) };

  return (
    <Column gap={16}>
      {unlinkedCount > 0 && (
        <Banner tone="info" icon="link" action={linkAction}>
          This name was typed as plain text in {formatCount(unlinkedCount, 'appointment')}.
        </Banner>
      )}
      <Row justify="space-between">
        <SectionTitle>Next appointment</SectionTitle>
        {unlinkedCount === 0 && <Button small icon="link" variant="plain" {...linkAction} />}
      </Row>
      <QueryView query={next}>
        {(groups) =>
          groups.length === 0 ? (
            <AppText color="muted">Nothing is planned. Choose New appointment.</AppText>
          ) : (
            <AppointmentGroupTable label="Next appointment" groups={groups} />
          )
        }
      </QueryView>
      <PeriodSection clientId={clientId} period="later" />
      <PeriodSection clientId={clientId} period="past" />
      {isLinking && (
        <LinkAppointmentsDialog clientId={clientId} onClose={() => setIsLinking(false)} />
      )}
    </Column>
  );
}
