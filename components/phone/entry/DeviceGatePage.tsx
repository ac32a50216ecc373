import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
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
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useExternalActions } from '@/hooks/phone/externalApps';
import { useRefresh, useSyncStatus, useUnsentWorkText } from '@/hooks/phone/sync';
import { showToast } from '@/lib/toasts';

interface DeviceGatePageProps {
  title: string;
  reason: string;
  /** Replaces `reason` for a manager, who unlocks the phone on the console's page `consolePath`. */
  managerHelp?: { reasonCode: PlainMessageCode; consolePath: string };
  /** A retired phone waits for no change of access, and cannot delete its account. */
  isRetired?: boolean;
}

function ConsoleLink({ path }: { path: string }) {
  const { formatMessage } = useFormatter();
  const url = usePhoneServices().consoleUrl + path;
  const { openLink } = useExternalActions();
  return (
    <Column gap={6}>
      <Button
        label={formatMessage('entry.openConsole')}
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
  const { formatMessage } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) {
    return <DeletePhoneAccountButton />;
  }
  return (
    <Button
      small
      label={formatMessage('entry.accountNotNeeded')}
      variant="plain"
      onPress={() => setIsOpen(true)}
    />
  );
}

/** The only page of a signed-in device without access. The app leaves it once access is granted. */
export function DeviceGatePage(props: DeviceGatePageProps) {
  const { title, reason, isRetired = false } = props;
  const { formatMessage } = useFormatter();
  const { user, company } = useAccount();
  const managerHelp = user.role === 'manager' ? props.managerHelp : undefined;
  const { isOffline } = useSyncStatus();
  const unsentWork = useUnsentWorkText();
  const { refresh, isRefreshing } = useRefresh({
    onSuccess: isRetired ? undefined : () => showToast(formatMessage('entry.noChange')),
  });
  const { signOut, signOutDialog } = useSignOut();

  return (
    <EntryPage
      title={title}
      subtitle={managerHelp ? formatMessage(managerHelp.reasonCode) : reason}
    >
      {managerHelp && <ConsoleLink path={managerHelp.consolePath} />}
      {isOffline && (
        <Banner icon="wifi-off" title={formatMessage('sync.offline')}>
          · {formatMessage('entry.connectToCheck')}
        </Banner>
      )}
      <SyncProblemBanner />
      <ClockBar />
      {unsentWork !== '' && (
        <Banner tone="info" icon="upload-cloud">
          {formatMessage('entry.unsentWork', { work: unsentWork })}
        </Banner>
      )}
      <Column gap={12}>
        <Button
          label={formatMessage('common.refresh')}
          icon="refresh-cw"
          loading={isRefreshing}
          onPress={refresh}
        />
        <Button
          label={formatMessage('account.signOut')}
          variant="secondary"
          icon="log-out"
          onPress={signOut}
        />
      </Column>
      <AppText variant="caption" color="muted" align="center">
        {formatMessage('entry.signedInAs', { username: user.username, company: company.name })}
      </AppText>
      {!isRetired && <AccountDeletionOffer />}
      {signOutDialog}
    </EntryPage>
  );
}
