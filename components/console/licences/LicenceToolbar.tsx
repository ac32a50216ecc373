import { formatCount } from '@crewdocket/domain/format';
import { LIMITS } from '@crewdocket/domain/limits';
import { LICENCE_PERIOD_MONTHS } from '@crewdocket/domain/rules/licenceExpiry';
import { StyleSheet } from 'react-native';

import { ButtonGroup } from '@/components/console/toolbarParts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useLicencePrice } from '@/hooks/console/licences';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { listDueDevices } from '@/lib/console/team/licenceState';
import type { TeamDevice } from '@/lib/console/team/team';

interface LicenceToolbarProps {
  devices: TeamDevice[];
  checkedCount: number;
  onCheckedIdsChange: (ids: string[]) => void;
  onPay: () => void;
}

export function LicenceToolbar({
  devices,
  checkedCount,
  onCheckedIdsChange,
  onPay,
}: LicenceToolbarProps) {
  const { data: price } = useLicencePrice();
  const { formatMoney } = useFormatter();
  const now = useCurrentTime();
  const dueIds = listDueDevices(devices, now).map(({ id }) => id);

  return (
    <Row wrap>
      <Column style={styles.summary}>
        <AppText variant="subheading">
          {dueIds.length === 0
            ? 'No payment is due'
            : `${formatCount(dueIds.length, 'licence')} due`}
        </AppText>
        {price && (
          <AppText variant="label" color="muted">
            {formatMoney(price.priceCents, price.currency)} a device for {LICENCE_PERIOD_MONTHS}{' '}
            months, added to any time left.
          </AppText>
        )}
      </Column>
      <ButtonGroup>
        {dueIds.length > 0 && (
          <Button
            label="Select due"
            variant="secondary"
            onPress={() => onCheckedIdsChange(dueIds.slice(0, LIMITS.pageRowCount))}
          />
        )}
        {devices.length > 0 && (
          <Button
            label={checkedCount === 0 ? 'Pay' : `Pay for ${formatCount(checkedCount, 'device')}`}
            icon="award"
            disabled={checkedCount === 0}
            onPress={onPay}
          />
        )}
      </ButtonGroup>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: 260 } });
