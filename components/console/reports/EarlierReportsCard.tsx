import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateCompany } from '@/hooks/console/company';
import { showErrorToast, showToast } from '@/lib/toasts';

export function EarlierReportsCard({ isEnabled }: { isEnabled: boolean }) {
  const { mutateAsync } = useUpdateCompany();

  function saveSetting(sharesEarlierReports: boolean): void {
    const message = sharesEarlierReports
      ? 'Phones now show earlier visits'
      : 'Phones remove earlier visits when they next connect';
    mutateAsync({ body: { sharesEarlierReports } }).then(() => showToast(message), showErrorToast);
  }

  return (
    <Card title="Earlier visits">
      <SwitchRow
        label="Show earlier visits on phones"
        description="While someone has an unfinished appointment, they can read the last three reports for that client at that address, whoever wrote them. Photos and signatures are left out."
        value={isEnabled}
        onChange={saveSetting}
      />
    </Card>
  );
}
