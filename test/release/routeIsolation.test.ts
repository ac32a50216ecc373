import { randomUUID } from 'node:crypto';

import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { sumBy, zip } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { addEmployeeFixture, createCompanyFixture } from './support/fixtures';
import { listPaths, replaceInputValues, sendRequest } from './support/requests';
import { buildSamples, ROUTES, setUpRouteTable } from './support/routeTable';

const { server, snapshot, own, colleague, otherCompany } = await setUpRouteTable(async (server) => {
  const own = await createCompanyFixture(server);
  const colleague = await addEmployeeFixture(server, own);
  return { own, colleague, otherCompany: await createCompanyFixture(server) };
});

/** The ids in which two inputs differ: each alone, and then all together. */
function listIdPathGroups(ownInput, foreignInput) {
  const idPaths = listPaths(ownInput).filter((path) => {
    const value = get(ownInput, path);
    return idSchema.safeParse(value).success && value !== get(foreignInput, path);
  });
  const singlePaths = idPaths.map((path) => [path]);
  return idPaths.length > 1 ? [...singlePaths, idPaths] : singlePaths;
}

/** Pairs of requests: one with ids from `foreignFixture`, one with ids that nobody has. */
function listSwaps(route, foreignFixture) {
  const samplePairs = zip(buildSamples(route, own), buildSamples(route, foreignFixture));
  return samplePairs.flatMap(([sample, { input: foreignInput }]) =>
    listIdPathGroups(sample.input, foreignInput).map((paths) => {
      const foreignIds = paths.map((path) => [path, get(foreignInput, path)]);
      const unknownIds = paths.map((path) => [path, randomUUID()]);
      return [
        `${route.name} as ${sample.role}, ${paths.map((path) => path.join('.')).join(' and ')}`,
        replaceInputValues(sample, foreignIds),
        replaceInputValues(sample, unknownIds),
      ];
    }),
  );
}

/** A ZIP file or workbook is unpacked, because the time that it holds compresses unevenly. */
function measureBody(bytes) {
  const parts = bytes.toString('ascii', 0, 2) === 'PK' ? Object.values(unzipSync(bytes)) : [bytes];
  return sumBy(parts, ({ length }) => length);
}

/** Ids and instants have a fixed width, so the length compares JSON, PDF and ZIP bodies alike. */
async function observeRequest(request, protectedIds) {
  const { status, error, bytes } = await sendRequest(server, request);
  const response = { status, error, byteLength: measureBody(bytes) };
  if (request.endpoint.method === 'GET') {
    return { response };
  }
  const protectedRows = await snapshot.readChecksums(protectedIds.join('|'));
  await snapshot.restore();
  return { response, protectedRows };
}

async function expectSameOutcome(foreignRequest, unknownRequest, protectedIds) {
  const foreignOutcome = await observeRequest(foreignRequest, protectedIds);

  expect(foreignOutcome).toEqual(await observeRequest(unknownRequest, protectedIds));
  expect(foreignOutcome.response.status).toBeLessThan(500);
}

test.each(ROUTES.flatMap((route) => listSwaps(route, otherCompany)))(
  "%s: another company's id has the effect of an unknown id",
  async (_title, foreignRequest, unknownRequest) => {
    await expectSameOutcome(foreignRequest, unknownRequest, [otherCompany.manager.company.id]);
  },
);

const colleagueIds = [
  colleague.employee.user,
  colleague.appointment,
  colleague.phoneAppointment,
  colleague.activity,
  colleague.report,
].map(({ id }) => id);

const phoneSwaps = ROUTES.flatMap((route) => listSwaps(route, colleague)).filter(
  ([_title, { role }]) => role === 'employee',
);

test.each(phoneSwaps)(
  "%s: a colleague's id has the effect of an unknown id",
  async (_title, foreignRequest, unknownRequest) => {
    await expectSameOutcome(foreignRequest, unknownRequest, colleagueIds);
  },
);

test.each(phoneSwaps)(
  "%s: on a manager's phone, an employee's id has the effect of an unknown id",
  async (_title, foreignRequest, unknownRequest) => {
    const { accessToken } = own.managerPhone;

    await expectSameOutcome(
      { ...foreignRequest, accessToken },
      { ...unknownRequest, accessToken },
      colleagueIds,
    );
  },
);

test.each(ROUTES.filter(({ endpoint }) => endpoint.method === 'GET'))(
  '$name returns no text or id of another company',
  async (route) => {
    for (const sample of buildSamples(route, own)) {
      const { bytes } = await sendRequest(server, sample);

      expect(bytes.toString()).not.toContain(otherCompany.marker);
      expect(bytes.toString()).not.toContain(otherCompany.manager.company.id);
    }
  },
);
