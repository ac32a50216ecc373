import { ConsolePage } from '@/components/console/ConsolePage';
import { SearchFilter } from '@/components/console/filters/SearchFilter';
import { ButtonGroup } from '@/components/console/toolbarParts';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTeam } from '@/hooks/console/team';
import { useUrlParams } from '@/hooks/console/useUrlParams';
import type { Team } from '@/lib/console/team/team';

import { DevicePanel } from './DevicePanel';
import { DeviceTable } from './DeviceTable';
import { InvitationsCard } from './InvitationsCard';
import { InviteManagerButton } from './InviteManagerButton';
import { JoinCodeCard } from './JoinCodeCard';
import { LeaverNotices } from './LeaverNotices';
import { PeopleTable } from './PeopleTable';
import { PersonPanel } from './PersonPanel';

const VIEW_OPTIONS = [
  { value: 'devices', label: 'Devices' },
  { value: 'people', label: 'People' },
];

export function TeamScreen() {
  const team = useTeam();
  const { params, pushParams } = useUrlParams<'view' | 'search' | 'open'>();
  const { search = '', open: openId } = params;
  const view = params.view === 'people' ? 'people' : 'devices';
  const openPanel = ({ id }: { id: string }) => pushParams({ open: id });
  const closePanel = () => pushParams({ open: undefined });

  function renderPanel({ users, devices }: Team) {
    const device = devices.find(({ id }) => id === openId);
    if (device !== undefined) {
      return <DevicePanel key={openId} device={device} allDevices={devices} onClose={closePanel} />;
    }
    const user = users.find(({ id }) => id === openId);
    return user && <PersonPanel key={openId} user={user} onClose={closePanel} />;
  }

  function renderTable(loadedTeam: Team) {
    const tableProps = { search, openId, onOpen: openPanel };
    return view === 'people' ? (
      <PeopleTable {...tableProps} team={loadedTeam} />
    ) : (
      <DeviceTable {...tableProps} devices={loadedTeam.devices} />
    );
  }

  return (
    <ConsolePage title="Team and devices" panel={team.data && renderPanel(team.data)}>
      <LeaverNotices />
      <JoinCodeCard />
      <InvitationsCard />
      <Row wrap>
        <SegmentedControl
          label="Show"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => pushParams({ view: value, open: undefined })}
        />
        <SearchFilter label="Search the team" />
        <ButtonGroup>
          <InviteManagerButton />
        </ButtonGroup>
      </Row>
      <QueryView query={team}>{renderTable}</QueryView>
    </ConsolePage>
  );
}
