import { useState } from 'react';

import { DeletionDialog } from '@/components/shared/account/DeletionDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { useDeleteCompany } from '@/hooks/accounts';
import { showToast } from '@/lib/toasts';

export function DeleteCompanyCard() {
  const { company } = useAccount();
  const { signOut } = useConsoleSession();
  const deleteCompany = useDeleteCompany();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(password: string): Promise<void> {
    await deleteCompany.mutateAsync({ body: { password } });
    await signOut();
    showToast('The company was deleted');
  }

  return (
    <Card title="Delete the company">
      <AppText color="muted">
        Erases every account, appointment, report and photo. Export the reports that you need first.
      </AppText>
      <Row>
        <Button
          label="Delete company"
          icon="trash-2"
          variant="danger"
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {isOpen && (
        <DeletionDialog
          title={`Delete ${company.name}?`}
          description="Everyone is signed out, and all accounts, licences, work and reports are erased."
          warning="This cannot be undone."
          submitLabel="Delete everything"
          onConfirm={confirmDeletion}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
