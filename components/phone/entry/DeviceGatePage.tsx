import { useState } from 'react';

import { DeletePhoneAccountButton } from '@/components/phone/DeletePhoneAccountButton';
import { ClockBar } from '@/components/phone/hours/ClockBar';
import { SyncProblemBanner } from '@/components/phone/SyncProblemBanner';
import { useSignOut } from '@/components/phone/useSignOut';
import { EntryPage } from '@/components/shared/shell/EntryPage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useExternalActions } from '@/hooks/phone/externalApps';
import { useRefresh, useSyncStatus, useUnsentCounts } from '@/hooks/phone/sync';
import { describeUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { showToast } from '@/lib/toasts';

interface DeviceGatePageProps {
  title: string;
  reason: string;
  /** Replaces `reason` for a manager, who unlocks the phone on the console's page `consolePath`. */
  managerHelp?: { reason: string; consolePath: string };
  canDeleteAccount?: boolean;
}

function ConsoleLink({ path }: { path: string }) {
  const url = usePhoneServices().consoleUrl + path;
  const { openLink } = useExternalActions();
  return (
    <Column gap={6}>
      <Button
        label="Open the console"
        icon="external-link"
        variant="secondary"
        onPress={() => openLink({ url, text: url })}
      />
      <AppText selectable variant="caption" color="muted" align="center">
        {url}
      </AppText>
    </Column>
  );
}

function AccountDeletionOffer() {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) {
    return <DeletePhoneAccountButton />;
  }
  return (
    <Button
      small
      label="No longer need this account?"
      variant="plain"
      onPress={() => setIsOpen(true)}
    />
  );
}

/** The only page of a signed-in device without access. The app leaves it once access is granted. */
export function DeviceGatePage(props: DeviceGatePageProps) {
  const { title, reason, canDeleteAccount = true } = props;
  const { user, company } = useAccount();
  const managerHelp = user.role === 'manager' ? props.managerHelp : undefined;
  const { isOffline } = useSyncStatus();
  const unsentWork = describeUnsentWork(useUnsentCounts());
  const { refresh, isRefreshing } = useRefresh({ onSuccess: () => showToast('No change yet') });
  const { signOut, signOutDialog } = useSignOut();

  return (
    <EntryPage title={title} subtitle={managerHelp?.reason ?? reason}>
      {managerHelp && <ConsoleLink path={managerHelp.consolePath} />}
      {isOffline && (
        <Banner icon="wifi-off" title="Offline">
          · Connect to check again.
        </Banner>
      )}
      <SyncProblemBanner />
      <ClockBar />
      {unsentWork !== '' && (
        <Banner tone="info" icon="upload-cloud">
          Not yet sent: {unsentWork}. Your work is safe on this phone.
        </Banner>
      )}
      <Column gap={12}>
        <Button label="Refresh" icon="refresh-cw" loading={isRefreshing} onPress={refresh} />
        <Button label="Sign out" variant="secondary" icon="log-out" onPress={signOut} />
      </Column>
      <AppText variant="caption" color="muted" align="center">
        Signed in as {user.username} · {company.name}
      </AppText>
      {canDeleteAccount && <AccountDeletionOffer />}
      {signOutDialog}
    </EntryPage>
  );
}
