import { formatCount } from '@crewdocket/domain/format';
import { DELETED_USER_NAME } from '@crewdocket/domain/schemas/account';
import type { LicencePayment } from '@crewdocket/domain/schemas/licence';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useLicencePayments } from '@/hooks/console/licences';
import { describeDevice, type Team } from '@/lib/console/team/team';

export function PaymentsSection({ team }: { team: Team }) {
  const payments = useLicencePayments();
  const { formatInstant, formatMoney } = useFormatter();

  function renderDate({ paidAt, payerId }: LicencePayment) {
    const payerName = team.users.find(({ id }) => id === payerId)?.displayName ?? DELETED_USER_NAME;
    return <TitleCell title={formatInstant(paidAt, 'date')} subtitle={`By ${payerName}`} />;
  }

  function renderDevices({ deviceIds }: LicencePayment) {
    const names = team.devices.filter(({ id }) => deviceIds.includes(id)).map(describeDevice);
    return (
      <TitleCell title={formatCount(deviceIds.length, 'device')} subtitle={names.join(', ')} />
    );
  }

  const columns: TableColumn<LicencePayment>[] = [
    { title: 'Paid', renderCell: renderDate },
    { title: 'For', flex: 2, minTableWidth: 480, renderCell: renderDevices },
    {
      title: 'Amount',
      width: 120,
      align: 'end',
      renderCell: ({ amountCents, currency }) => (
        <AppText weight="semibold">{formatMoney(amountCents, currency)}</AppText>
      ),
    },
  ];

  function renderPayments(items: LicencePayment[]) {
    if (items.length === 0) {
      return <AppText color="muted">No payments yet.</AppText>;
    }
    return <RecordTable label="Past payments" columns={columns} items={items} />;
  }

  return (
    <>
      <SectionTitle>Past payments</SectionTitle>
      <QueryView query={payments}>{renderPayments}</QueryView>
      <LoadMoreButton query={payments} />
    </>
  );
}
