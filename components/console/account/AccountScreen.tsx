import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { EditPersonButton } from '@/components/console/team/EditPersonButton';
import { ButtonGroup } from '@/components/console/toolbarParts';
import { AppearanceControl } from '@/components/shared/account/AppearanceControl';
import { ChangePasswordButton } from '@/components/shared/account/ChangePasswordButton';
import { DeleteAccountButton } from '@/components/shared/account/DeleteAccountButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';

import { EmailCard } from './EmailCard';

export function AccountScreen() {
  const { user, company } = useAccount();
  const { signOut } = useConsoleSession();

  return (
    <ConsolePage title="Account">
      <Column gap={16} style={styles.content}>
        <Card>
          <Row gap={14}>
            <Avatar name={user.displayName} size={56} />
            <Column fill>
              <AppText variant="heading">{user.displayName}</AppText>
              <AppText color="muted">
                {user.username} · Manager of {company.name}
              </AppText>
            </Column>
          </Row>
          <ButtonGroup>
            <EditPersonButton user={user} />
            <ChangePasswordButton />
          </ButtonGroup>
        </Card>
        <EmailCard />
        <Card title="Appearance">
          <AppearanceControl />
        </Card>
        <Card title="Leave the company">
          <AppText color="muted">
            Another manager must remain. To close the whole company, go to the Company page.
          </AppText>
          <Row>
            <DeleteAccountButton onDeleted={signOut} />
          </Row>
        </Card>
      </Column>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ content: { width: '100%', maxWidth: 640 } });
