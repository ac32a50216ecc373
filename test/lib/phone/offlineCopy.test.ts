import { describe, expect, test, vi } from 'vitest';

import { containsRange } from '@/lib/phone/agenda/storedRange';
import { resolveAccess } from '@/lib/phone/sync/deviceGate';
import { browseRange } from '@/lib/phone/sync/downloads';
import { createAppointment, createCompany, generateCredentials } from '@/test/support/factories';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { dropRequest, interceptRequests } from './support/networkFaults';
import { createPhoneScenario, findVisibleAppointment } from './support/scenarios';
import { TestPhone } from './support/testPhone';

const server = await setUpTestServer();
const AFTER_LICENCE_EXPIRY = getTestInstant({ days: 367 });

function getSpan(days) {
  return { startsAt: getTestInstant({ days }), endsAt: getTestInstant({ days, hours: 1 }) };
}

describe('the agenda copy', () => {
  test('holds 31 days back to 62 ahead, and opens without the network', async () => {
    const { manager, employee, phone } = await createPhoneScenario(server);
    await createAppointment(manager, [employee], getSpan(61));
    await createAppointment(manager, [employee], getSpan(64));
    await phone.engine.sync();

    phone.sendRequest = dropRequest;
    await phone.launch();

    const { records, coverage } = phone.state.replica;
    expect(records.appointments).toHaveLength(2);
    expect(
      containsRange(coverage.range, { from: getSpan(-30).startsAt, to: getSpan(61).endsAt }),
    ).toBe(true);
  });

  test('gains a range outside the stored one on demand', async () => {
    const { manager, employee, phone } = await createPhoneScenario(server);
    const appointment = await createAppointment(manager, [employee], getSpan(200));

    await browseRange(phone.engine, { from: appointment.startsAt, to: appointment.endsAt });

    expect(findVisibleAppointment(phone, appointment)).toMatchObject({ id: appointment.id });
  });

  test('counts as not downloaded when a slice is corrupt', async () => {
    const { phone } = await createPhoneScenario(server);
    const keys = await phone.storage.getAllKeys();
    const sliceKey = keys.find((key) => key.includes('slice.appointments'));
    await phone.storage.setItem(sliceKey, '{"form');

    await phone.launch();

    expect(phone.state.replica.coverage).toBeNull();
  });

  test('costs one write when a sync finds no change', async () => {
    const { phone } = await createPhoneScenario(server);
    const setItem = vi.spyOn(phone.storage, 'setItem');
    server.clock.setTime(getTestInstant({ minutes: 5 }));

    await phone.engine.sync();

    expect(setItem).toHaveBeenCalledOnce();
  });
});

describe('the device gate', () => {
  test('a join that was cut off before the device registration resumes', async () => {
    const { company } = await createCompany(server);
    const phone = new TestPhone(server);
    await phone.launch();
    phone.sendRequest = interceptRequests(/\/devices$/, dropRequest);
    await phone.session.joinCompany({ companyCode: company.joinCode, ...generateCredentials() });

    phone.sendRequest = fetch;
    await phone.launch();
    await phone.engine.sync();

    expect(phone.state.device).toMatchObject({ status: 'pending' });
  });

  test('offline, the last known expiry decides', async () => {
    const { phone } = await createPhoneScenario(server);

    await phone.launch();

    expect(resolveAccess(phone.state, new Date(TEST_START))).toBe('granted');
    expect(resolveAccess(phone.state, new Date(AFTER_LICENCE_EXPIRY))).toBe('expired');
  });

  test('online, a phone clock that is ahead does not block the app', async () => {
    const { phone } = await createPhoneScenario(server);

    expect(resolveAccess(phone.state, new Date(AFTER_LICENCE_EXPIRY))).toBe('granted');
  });

  test("setting the phone's clock back does not renew a licence", async () => {
    const { employee, phone } = await createPhoneScenario(server);
    await phone.session.signOut();
    server.clock.setTime(AFTER_LICENCE_EXPIRY);
    phone.clock.getTime = () => new Date(TEST_START);

    await phone.session.signIn(employee.credentials);
    await phone.engine.sync();
    await phone.launch();

    expect(resolveAccess(phone.state, phone.clock.getTime())).toBe('expired');
  });
});
