import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { authApi } from '@crewdocket/domain/api/auth';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { isPlainObject, mapValues } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { getTestInstant } from '@/test/support/testClock';

import phoneRequests from './fixtures/1.1.0/phoneRequests.json';
import phoneStorage from './fixtures/1.1.0/phoneStorage.json';
import phoneView from './fixtures/1.1.0/phoneView.json';
import { createUpgradedPhone, signInAsManager, startUpgradedServer } from './support/release110';

async function syncUpgradedPhone(server) {
  const phone = createUpgradedPhone(server);
  await phone.launch();
  await phone.engine.sync();
}

function buildRequestInit({ method, body, photo }, accessToken) {
  const headers = { authorization: `Bearer ${accessToken}` };
  if (photo === undefined) {
    headers['content-type'] = 'application/json';
    return { method, headers, body: JSON.stringify(body) };
  }
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(photo, 'base64')]));
  return { method, headers, body: form };
}

/** Sends what the app of release 1.1.0 sent for this outbox, and returns the response bodies. */
async function replayRecordedRequests(server) {
  const { refreshToken } = JSON.parse(phoneStorage.secureStorage['crewdocket.tokens']).data;
  const { accessToken } = await server.backend.request(authApi.refresh, { body: { refreshToken } });
  // The server chooses a report's id, which the uploads of its photos then name.
  const actualIds = new Map();
  const bodies = [];
  for (const request of phoneRequests) {
    const path = request.path.replace(/[\da-f-]{36}/, (id) => actualIds.get(id) ?? id);
    const response = await fetch(server.url + path, buildRequestInit(request, accessToken));
    bodies.push(await response.json());
    actualIds.set(request.response.id, bodies.at(-1).id);
  }
  return bodies;
}

function replaceValuesWithTypes(value) {
  if (Array.isArray(value)) {
    return value.map(replaceValuesWithTypes);
  }
  return isPlainObject(value) ? mapValues(value, replaceValuesWithTypes) : typeof value;
}

test('the app of release 1.1.0 gets responses of the types that it parses', async () => {
  const bodies = await replayRecordedRequests(await startUpgradedServer());

  const recordedBodies = phoneRequests.map(({ response }) => response);
  expect(replaceValuesWithTypes(bodies)).toMatchObject(replaceValuesWithTypes(recordedBodies));
});

describe.for([
  ['the updated app', syncUpgradedPhone],
  ['the app of release 1.1.0', replayRecordedRequests],
])('the outbox of release 1.1.0, sent by %s', ([, sendOutbox]) => {
  let manager;

  beforeEach(async () => {
    const server = await startUpgradedServer();
    await sendOutbox(server);
    manager = await signInAsManager(server);
  });

  test('delivers each submitted report once, with its answers and photos', async () => {
    const submittedReports = phoneView.reports.filter(({ status }) => status !== 'draft');

    for (const { appointmentId, values } of submittedReports) {
      const { items } = await manager.request(reportsApi.list, { query: { appointmentId } });
      expect(items).toHaveLength(1);
      const report = await manager.request(reportsApi.get, { params: { id: items[0].id } });
      expect(report).toMatchObject({ values, missingPhotos: [] });
    }
  });

  test.for([
    ['Boiler service', 'done', appointmentsApi.list],
    ['Replace pump', 'in_progress', appointmentsApi.list],
    ['Collect valves', 'done', activitiesApi.list],
  ])('sets "%s" to %s', async ([search, status, endpoint]) => {
    const { items } = await manager.request(endpoint, { query: { search } });

    expect(items).toMatchObject([{ status }]);
  });

  test('stops the clock that ran through the upgrade, and adds the offline one', async () => {
    const query = { from: getTestInstant({ hours: -8 }), to: getTestInstant({ hours: 8 }) };

    const { items } = await manager.request(hoursApi.listEntries, { query });

    expect(items).toMatchObject([
      { title: 'Replace pump', minutes: 30 },
      { title: 'Boiler service', minutes: 60 },
    ]);
  });
});
