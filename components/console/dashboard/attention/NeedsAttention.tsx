import type { Attention } from '@crewdocket/domain/schemas/attention';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAttention } from '@/hooks/console/dashboard';
import { useLeavers } from '@/hooks/console/leavers';
import { useStorageUsage } from '@/hooks/console/storage';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { listAttentionRows } from '@/lib/console/dashboard/attentionRows';

import { AttentionRow, type AttentionItem } from './AttentionRow';
import {
  buildLeaverItem,
  listDeviceItems,
  listLicenceItems,
  listStorageItems,
} from './companyItems';
import { useRecoveryItems } from './useRecoveryItems';
import {
  buildFlaggedItem,
  buildLateRequestItem,
  buildNewRequestItem,
  buildPhoneAppointmentItem,
  buildUncoveredItem,
  buildUnstartedItem,
  listHoursItems,
  listMailItems,
} from './workItems';

interface NeedsAttentionProps {
  dashboard: Dashboard;
  /** For a company without work, which has its first steps to attend to. */
  isHiddenWhenEmpty?: boolean;
}

function useItemsByKind(
  dashboard: Dashboard,
  attention: Attention,
): Record<string, AttentionItem[]> {
  const { company } = useAccount();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const storageUsage = useStorageUsage();

  return {
    recovery: useRecoveryItems(),
    storage: storageUsage === null ? [] : listStorageItems(storageUsage),
    unstarted: attention.unstartedAppointments.map((each) => buildUnstartedItem(each, now)),
    flagged: attention.flaggedReports.map(buildFlaggedItem),
    mail: listMailItems(attention.mailProblems),
    uncovered: attention.uncoveredTimeOff.map((each) => buildUncoveredItem(each, formatter)),
    leavers: useLeavers().map((each) => buildLeaverItem(each, formatter)),
    fromPhones: attention.phoneAppointments.map(buildPhoneAppointmentItem),
    lateRequests: attention.lateRequests.map((each) =>
      buildLateRequestItem(each, dashboard.date, formatter),
    ),
    newRequests: attention.newRequests.map(buildNewRequestItem),
    hours: listHoursItems(attention, dashboard.date, company),
    devices: listDeviceItems(attention.pendingDevices, dashboard, now),
    licences: listLicenceItems(dashboard, now, formatter),
  };
}

function AttentionCard({
  dashboard,
  attention,
  isHiddenWhenEmpty,
}: NeedsAttentionProps & { attention: Attention }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listAttentionRows(useItemsByKind(dashboard, attention));
  const visibleRows = rows.filter(({ isCollapsible }) => isExpanded || !isCollapsible);
  const hiddenCount = rows.length - visibleRows.length;

  if (rows.length === 0) {
    return isHiddenWhenEmpty ? null : (
      <Card>
        <Row gap={12}>
          <Icon name="check-circle" color="success" />
          <AppText color="muted">Nothing needs your attention.</AppText>
        </Row>
      </Card>
    );
  }

  return (
    <Card role="group" aria-label="Needs attention" title="Needs attention">
      <Column role="list">
        {visibleRows.map(({ key, item }) => (
          <AttentionRow key={key} item={item} />
        ))}
      </Column>
      {hiddenCount > 0 && (
        <Button
          small
          label={`Show ${hiddenCount} more`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

export function NeedsAttention(props: NeedsAttentionProps) {
  const query = useAttention();
  return (
    !query.isPending && (
      <QueryView query={query}>
        {(attention) => <AttentionCard {...props} attention={attention} />}
      </QueryView>
    )
  );
}
