import { formatCount } from '@crewdocket/domain/format';
import {
  computeRenewedExpiry,
  LICENCE_PERIOD_MONTHS,
} from '@crewdocket/domain/rules/licenceExpiry';
import type { LicencePrice } from '@crewdocket/domain/schemas/licence';

import { OWNER_COLUMN } from '@/components/console/team/deviceColumns';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { RECENT_PAYMENT_DAYS, wasRecentlyPaid } from '@/lib/console/team/licenceState';
import type { TeamDevice } from '@/lib/console/team/team';

export function BillingSummary({ devices, price }: { devices: TeamDevice[]; price: LicencePrice }) {
  const { formatInstant, formatMoney } = useFormatter();
  const now = useCurrentTime();
  const { priceCents, currency } = price;

  function renderDevice(device: TeamDevice) {
    const newExpiry = computeRenewedExpiry(device.licenceExpiresAt, now);
    return (
      <Column key={device.id} role="listitem" gap={6}>
        <Row gap={12}>
          <Column fill>{OWNER_COLUMN.renderCell(device)}</Column>
          <Column align="flex-end">
            <AppText variant="caption" color="muted">
              New expiry
            </AppText>
            <AppText weight="semibold">{formatInstant(newExpiry, 'date')}</AppText>
          </Column>
        </Row>
        {wasRecentlyPaid(device, now) && (
          <Row>
            <Chip
              icon="alert-triangle"
              tone="warning"
              label={`Already paid in the last ${RECENT_PAYMENT_DAYS} days`}
            />
          </Row>
        )}
      </Column>
    );
  }

  // The total comes first, so that it is visible however long the list is.
  return (
    <>
      <Row justify="space-between">
        <Column fill>
          <AppText variant="subheading">Total</AppText>
          <AppText variant="label" color="muted">
            {formatCount(devices.length, 'device')} × {formatMoney(priceCents, currency)} for{' '}
            {LICENCE_PERIOD_MONTHS} months
          </AppText>
        </Column>
        <AppText variant="title">{formatMoney(priceCents * devices.length, currency)}</AppText>
      </Row>
      <Divider />
      <Column role="list" gap={12}>
        {devices.map(renderDevice)}
      </Column>
      <Divider />
      <AppText variant="label" color="muted">
        Confirming records the payment and extends the licences at once. No card is charged here.
      </AppText>
    </>
  );
}
