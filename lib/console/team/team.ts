import type { Device, DeviceStatus } from '@crewdocket/domain/schemas/device';
import type { User, UserRole } from '@crewdocket/domain/schemas/user';
import { keyBy } from 'es-toolkit/array/keyBy';

export const ROLE_LABELS: Record<UserRole, string> = { manager: 'Manager', staff: 'Employee' };

export const PLATFORM_LABELS: Record<Device['platform'], string> = {
  ios: 'iOS',
  android: 'Android',
};

/** Devices that wait for a decision come first, and removed ones last. */
const STATUS_RANKS: Record<DeviceStatus, number> = {
  pending: 0,
  active: 1,
  suspended: 1,
  removed: 2,
};

export interface TeamDevice extends Device {
  owner: User;
}

export interface Team {
  users: User[];
  devices: TeamDevice[];
}

function compareDevices(first: TeamDevice, second: TeamDevice): number {
  const rankDifference = STATUS_RANKS[first.status] - STATUS_RANKS[second.status];
  return rankDifference || first.owner.displayName.localeCompare(second.owner.displayName);
}

/** Gives each device its owner and a name to display. */
export function buildTeam(users: User[], devices: Device[]): Team {
  const usersById = keyBy(users, (user) => user.id);
  const teamDevices = devices.flatMap((device) => {
    // The lists are fetched separately, so a new device can arrive before its owner.
    const owner = usersById[device.userId];
    const name = device.name || `${PLATFORM_LABELS[device.platform]} phone`;
    return owner === undefined ? [] : [{ ...device, name, owner }];
  });
  return { users, devices: teamDevices.sort(compareDevices) };
}

/** "Luca Bell’s Pixel 9". */
export function describeDevice({ owner, name }: TeamDevice): string {
  return `${owner.displayName}’s ${name}`;
}
