import { ConsolePage } from '@/components/console/ConsolePage';
import { DevicePanel } from '@/components/console/team/DevicePanel';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/States';
import { useTeam } from '@/hooks/console/team';
import { useUrlParams } from '@/hooks/console/useUrlParams';
import { listPayableDevices } from '@/lib/console/team/licenceState';
import type { Team } from '@/lib/console/team/team';

import { BillingDialog } from './BillingDialog';
import { LicenceTable } from './LicenceTable';
import { LicenceToolbar } from './LicenceToolbar';
import { PaymentsSection } from './PaymentsSection';

/** Unlike a comma, it is not percent-encoded in the URL. */
const ID_SEPARATOR = '_';

export function LicencesScreen() {
  const team = useTeam();
  const { params, pushParams, replaceParams } = useUrlParams<'selected' | 'step' | 'device'>();
  const allDevices = team.data?.devices ?? [];
  const devices = listPayableDevices(allDevices);
  const checkedIds = params.selected?.split(ID_SEPARATOR) ?? [];
  const checkedDevices = devices.filter(({ id }) => checkedIds.includes(id));
  const openDevice = allDevices.find(({ id }) => id === params.device);
  const setCheckedIds = (ids: string[]) => replaceParams({ selected: ids.join(ID_SEPARATOR) });

  function renderLicences(loadedTeam: Team) {
    return (
      <>
        <LicenceToolbar
          devices={devices}
          checkedCount={checkedDevices.length}
          onCheckedIdsChange={setCheckedIds}
          onPay={() => replaceParams({ step: 'billing' })}
        />
        {devices.length === 0 ? (
          <Card>
            <EmptyView
              icon="award"
              title="No devices yet"
              message="A phone appears here when someone joins with the company code from Team and devices."
            />
          </Card>
        ) : (
          <LicenceTable
            devices={devices}
            checkedIds={checkedIds}
            openId={params.device}
            onCheckedIdsChange={setCheckedIds}
            onOpen={({ id }) => pushParams({ device: id })}
          />
        )}
        <PaymentsSection team={loadedTeam} />
      </>
    );
  }

  return (
    <ConsolePage
      title="Licences"
      panel={
        openDevice && (
          <DevicePanel
            key={openDevice.id}
            device={openDevice}
            allDevices={allDevices}
            onClose={() => pushParams({ device: undefined })}
          />
        )
      }
    >
      <QueryView query={team}>{renderLicences}</QueryView>
      {params.step === 'billing' && checkedDevices.length > 0 && (
        <BillingDialog
          devices={checkedDevices}
          onPaid={() => replaceParams({ step: undefined, selected: undefined })}
          onCancel={() => replaceParams({ step: undefined })}
        />
      )}
    </ConsolePage>
  );
}
