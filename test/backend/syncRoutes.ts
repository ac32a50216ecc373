import { createHash } from 'node:crypto';

import { syncApi } from '@crewdocket/domain/api/sync';
import { LIMITS } from '@crewdocket/domain/limits';
import {
  diffVersions,
  filterIdsByBucket,
  listStaleBuckets,
} from '@crewdocket/domain/rules/versions';
import { DEFAULT_PAGE_ROW_COUNT } from '@crewdocket/domain/schemas/query';
import { chunk, mapValues, omit, pick, pickBy, union, uniqBy } from 'es-toolkit';

import { listOwnAttachments } from './attachmentRoutes';
import { listOwnFacts } from './hoursRoutes';
import { listOwnReports } from './reportRoutes';
import { getAgenda, listOwnAlerts } from './workRoutes';

function getSyncedAgenda(request) {
  return getAgenda({ ...request, query: { ...request.body, includeOverdue: true } });
}

function listSyncedAlerts(request) {
  const alerts = listOwnAlerts(request);
  const unreadAlerts = alerts.filter(({ readAt }) => readAt === null);
  return union(
    alerts.slice(-LIMITS.syncedAlertCount),
    unreadAlerts.slice(-LIMITS.syncedUnreadAlertCount),
  );
}

const COLLECTION_QUERIES = {
  account: ({ state, user }) => [
    { id: user.id, user: omit(user, ['password']), company: omit(state.company, ['joinCode']) },
  ],
  activities: (request) => getSyncedAgenda(request).activities,
  alerts: listSyncedAlerts,
  appointments: (request) => getSyncedAgenda(request).appointments,
  attachments: listOwnAttachments,
  clockFacts: listOwnFacts,
  deletedAppointments: (request) =>
    getSyncedAgenda(request).deletedAppointmentIds.map((id) => ({ id })),
  earlierReports: ({ state }) => state.earlierReports,
  reports: (request) => listOwnReports(request).slice(-DEFAULT_PAGE_ROW_COUNT),
  returnVisits: (request) =>
    getSyncedAgenda(request).appointments.flatMap(({ id, returnVisit }) =>
      returnVisit ? { id, ...returnVisit } : [],
    ),
  templates: ({ state }) =>
    uniqBy(state.templates.toReversed(), ({ namedTemplateId }) => namedTemplateId),
  timeOff: ({ state, user }) =>
    state.timeOff.filter(({ userId }) => [null, user.id].includes(userId)),
};

function listEntries(request, name) {
  return COLLECTION_QUERIES[name](request).map((record) => {
    const hash = createHash('sha256').update(JSON.stringify(record)).digest();
    return { id: record.id, version: hash.readUIntBE(0, 6), record };
  });
}

function getVersions(request, name) {
  return Object.fromEntries(listEntries(request, name).map(({ id, version }) => [id, version]));
}

function compareDigests(request) {
  const knownDigests = pick(request.body.digests, Object.keys(COLLECTION_QUERIES));
  const staleBuckets = mapValues(knownDigests, (digests, name) =>
    listStaleBuckets(getVersions(request, name), digests),
  );
  return { staleBuckets: pickBy(staleBuckets, (buckets) => buckets.length > 0) };
}

function compareVersions(request) {
  const versions = getVersions(request, request.params.collection);
  const ids = filterIdsByBucket(Object.keys(versions), request.body);
  const { changedIds, removedIds } = diffVersions(pick(versions, ids), request.body.versions);
  return { changedIdBatches: chunk([...changedIds], LIMITS.pageRowCount), removedIds };
}

function getRecords(request) {
  const entries = listEntries(request, request.params.collection);
  return { entries: entries.filter(({ id }) => request.body.ids.includes(id)) };
}

export const SYNC_ROUTES = [
  { endpoint: syncApi.compareDigests, handle: compareDigests },
  { endpoint: syncApi.compareVersions, handle: compareVersions },
  { endpoint: syncApi.getRecords, handle: getRecords },
];
