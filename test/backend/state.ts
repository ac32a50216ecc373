import { randomUUID } from 'node:crypto';

import { createApiError } from '@crewdocket/domain/errors';

import { TEST_TIME_ZONE } from '@/test/support/testClock';

/** Every record of one company. */
export function createState(getCurrentTime: () => Date) {
  const getTimestamp = () => getCurrentTime().toISOString();
  return {
    getCurrentTime,
    getTimestamp,
    company: {
      id: randomUUID(),
      name: 'Alder Heating',
      sector: 'Heating',
      timeZone: TEST_TIME_ZONE,
      address: '',
      country: 'FR',
      joinCode: 'K7P2QX9M',
      createdAt: getTimestamp(),
    },
    users: [],
    sessions: [],
    devices: [],
    payments: [],
    clients: [],
    appointments: [],
    activities: [],
    alerts: [],
    clockFacts: [],
    timeOff: [],
    templates: [],
    reports: [],
    earlierReports: [],
    changeIds: new Set(),
  };
}

export function insertRecord(state, tableName: string, fields) {
  const record = { id: randomUUID(), companyId: state.company.id, ...fields };
  state[tableName].push(record);
  return record;
}

export function requireRecord(records, id: string) {
  const record = records.find((candidate) => candidate.id === id);
  if (record === undefined) {
    throw createApiError('not_found');
  }
  return record;
}

/** The latest version of a named template. The default template's id is null. */
export function getCurrentTemplate(state, namedTemplateId = null) {
  return state.templates.findLast((template) => template.namedTemplateId === namedTemplateId);
}

export function insertUser(state, { username, password, displayName = username, role = 'staff' }) {
  return insertRecord(state, 'users', {
    username,
    password,
    displayName,
    role,
    authSubject: randomUUID(),
    email: null,
    emailConfirmedAt: null,
    deactivatedAt: null,
    createdAt: state.getTimestamp(),
  });
}

/** Reverses `records` into a first page, which is the only page that a phone requests. */
export function buildNewestFirstPage(records, limit: number) {
  return { items: records.toReversed().slice(0, limit), nextCursor: null };
}
