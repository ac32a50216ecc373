export const DEMO_PASSWORD = 'alder2027';

/** The phone preview uses this installation id, so the demo devices are already approved. */
export const PREVIEW_INSTALLATION_ID = '00000000-0000-4000-8000-000000000001';

export const DEMO_MANAGER = { username: 'marta', displayName: 'Marta Reed' };

export const DEMO_EMPLOYEES = [
  { username: 'luca.b', displayName: 'Luca Bell', platform: 'android', deviceName: 'Pixel 9' },
  { username: 'sara.c', displayName: 'Sara Conti', platform: 'ios', deviceName: 'iPhone 16' },
  { username: 'omar.h', displayName: 'Omar Hale', platform: 'android', deviceName: 'Galaxy A56' },
  { username: 'ivy.n', displayName: 'Ivy Novak', platform: 'ios', deviceName: 'iPhone SE' },
  {
    username: 'tom.w',
    displayName: 'Tom Weiss',
    platform: 'android',
    deviceName: 'Galaxy XCover 7',
  },
] as const;

export const DEMO_LEAVER = {
  username: 'nina.f',
  displayName: 'Nina Ford',
  platform: 'android',
  deviceName: 'Pixel 8a',
} as const;

export const DEMO_PENDING_EMPLOYEE = {
  username: 'jon.m',
  displayName: 'Jon Marsh',
  platform: 'ios',
  deviceName: 'iPhone 15',
} as const;
