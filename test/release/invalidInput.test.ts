import { once } from 'node:events';

import { authApi } from '@crewdocket/domain/api/auth';
import { healthApi } from '@crewdocket/domain/api/health';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { errorBodySchema } from '@crewdocket/domain/errors';
import { AccessTokens } from '@crewdocket/server/auth/accessTokens';
import { omit, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { submitReport } from '@/test/support/factories';
import { HANDSHAKE_FRAME, openRawSocket, requestHubToken } from '@/test/support/hubClients';
import { describePhoto } from '@/test/support/photos';

import { createCompanyFixture } from './support/fixtures';
import {
  createBrokenFileArbitrary,
  invalidJsonValue,
  invalidUrlValue,
  malformedBody,
  malformedContent,
} from './support/invalidInputs';
import { listPaths, replaceInputValues, sendRequest } from './support/requests';
import { buildSamples, ROUTES, setUpRouteTable } from './support/routeTable';

const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 400);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

// For long runs.
vi.setConfig({ testTimeout: 900_000 });

/** A refused attempt is meant to be counted in these tables. */
const ATTEMPT_TABLES = ['attempt_counters', 'verification_codes'];

const { server, snapshot, fixture } = await setUpRouteTable(async (server) => ({
  fixture: await createCompanyFixture(server),
}));

const accessTokens = new AccessTokens(server.settings.TOKEN_SECRET);

/** A long run outlasts the fixture's tokens, and a refresh would change the tables under test. */
function renewAccessToken(accessToken) {
  const claims = accessTokens.verifyToken(accessToken, new Date(0), 'api');
  return accessTokens.signToken(claims, new Date());
}

/** One generator for each part of `sample` that can be replaced by an invalid value. */
function listMutations(sample) {
  const { endpoint, input } = sample;
  const urlPaths = listPaths(omit(input, ['body', 'file'])).filter((path) => path.length > 1);
  const targets = [...urlPaths, ['query', 'unknown']].map((path) => [path, invalidUrlValue]);
  if (endpoint.method !== 'GET') {
    const bodyPaths = listPaths({ body: input.body });
    targets.push(
      [['rawBody'], malformedBody],
      ...bodyPaths.map((path) => [path, invalidJsonValue]),
    );
  }
  if (input.file !== undefined) {
    targets.push([['file'], createBrokenFileArbitrary(input.file)]);
  }
  return targets.map(([path, values]) =>
    values.map((value) => replaceInputValues(sample, [[path, value]])),
  );
}

async function expectSafeResponse(request) {
  const accessToken = request.accessToken && renewAccessToken(request.accessToken);
  const { status, error } = await sendRequest(server, { ...request, accessToken });

  expect(status, server.outputLines.at(-1)).toBeLessThan(500);
  if (error !== undefined) {
    expect(error).toEqual(errorBodySchema.parse(error));
  }
  return { isAccepted: error === undefined };
}

/** A refused write must change nothing, and an accepted one must not break `readRequest`. */
async function expectSafeWrite(request, readRequest) {
  const { isAccepted } = await expectSafeResponse(request);
  if (isAccepted) {
    await expectSafeResponse(readRequest);
  } else {
    const changedTables = await snapshot.listChangedTables();
    expect(changedTables.filter((table) => !ATTEMPT_TABLES.includes(table))).toEqual([]);
  }
}

function assertProperty(property, share) {
  // A seed per test, so that the few runs in CI do not try the same values on every route.
  const seed = SEED + fc.hash(expect.getState().currentTestName);
  const numRuns = Math.ceil(REQUEST_COUNT * share);
  return fc.assert(property, { seed, numRuns, unbiased: true, endOnFailure: true });
}

const routes = ROUTES.map((route) => ({
  ...route,
  mutations: buildSamples(route, fixture).flatMap(listMutations),
}));
const mutationCount = sumBy(routes, ({ mutations }) => mutations.length);
const readRoutes = routes.filter(({ endpoint }) => endpoint.method === 'GET');
const writeRoutes = routes.filter(({ endpoint }) => endpoint.method !== 'GET');
const validRead = fc.constantFrom(...readRoutes.flatMap((route) => buildSamples(route, fixture)));

test.each(readRoutes)('$name survives invalid input', async ({ mutations }) => {
  const property = fc.asyncProperty(fc.oneof(...mutations), async (request) => {
    await expectSafeResponse(request);
  });

  await assertProperty(property, mutations.length / mutationCount);
});

test.each(writeRoutes)(
  '$name survives invalid input without a partial write',
  async ({ mutations }) => {
    const property = fc.asyncProperty(fc.oneof(...mutations), validRead, expectSafeWrite);

    await assertProperty(property.afterEach(snapshot.restore), mutations.length / mutationCount);
  },
);

test('a broken image that its report lists is refused, or else renders in the PDF', async () => {
  const { employee, appointment, photo } = fixture;
  const { accessToken } = employee;

  const property = fc.asyncProperty(createBrokenFileArbitrary(photo.bytes), async (file) => {
    const values = { work_done: 'Replaced the valve', photos: [describePhoto(file).hash] };
    const params = { id: (await submitReport(employee, appointment, { values })).id };
    const upload = { endpoint: reportsApi.uploadPhoto, input: { params, file }, accessToken };
    if ((await expectSafeResponse(upload)).isAccepted) {
      await expectSafeResponse({ endpoint: reportsApi.getPdf, input: { params }, accessToken });
    }
  });

  await assertProperty(property, 0.015);
});

test('the hub survives invalid frames before and after the handshake', async () => {
  const jsonFrame = invalidJsonValue.map((value) => `${JSON.stringify(value)}\u001e`);
  const anyFrame = fc.oneof(fc.constant(HANDSHAKE_FRAME), jsonFrame, malformedContent);

  const property = fc.asyncProperty(fc.array(anyFrame), fc.boolean(), async (frames, binary) => {
    const socket = await openRawSocket(server, await requestHubToken(fixture.employee));
    frames.forEach((frame) => socket.send(frame, { binary }));
    socket.close();
    await once(socket, 'close');

    expect(await fixture.employee.request(healthApi.check, {})).toEqual({ status: 'ok' });
  });

  await assertProperty(property, 0.03);
});

// Otherwise every request above would have passed as a 401.
test('a valid request is accepted', async () => {
  const { accessToken } = fixture.manager;
  const accountRequest = { endpoint: authApi.getAccount, input: {}, accessToken };

  expect(await expectSafeResponse(accountRequest)).toEqual({ isAccepted: true });
});
