import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { noop } from 'es-toolkit';

import { buildVisibleEntries } from '@/lib/phone/agenda/overlay';
import { buildSubject, queueClockStop, queueTimerStart } from '@/lib/phone/hours/queueTime';
import { listHeldKeys } from '@/lib/phone/outbox/heldEntries';
import { hasPendingEntries } from '@/lib/phone/outbox/outbox';
import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import {
  queueAppointmentEdit,
  queueNewAppointment,
  queueAppointmentEnd,
} from '@/lib/phone/outbox/queueAppointments';
import { StorageError } from '@/services/keyValueStore';

import { attemptSync } from './recovery';
import { fillDraft, findVisibleAppointment, submitStoredValues } from './scenarios';

const SYNC_OPTIONS = { changedTypes: ['appointment'] };
const SYNC_PROBABILITY = 0.25;
const FINAL_FAULTY_SYNC_COUNT = 2;
const CLIENT_PHONES = ['', '01632 960001', '01632 960002'];

/** A technician who works through appointments on a phone whose faults come from `injector`. */
export class SimulatedSchedule {
  /** The last correction of each refused appointment. */
  correctionsById = new Map();

  constructor(
    readonly phone,
    private injector,
    private expectedHours,
  ) {}

  private async launchIfKilled() {
    while (this.appProcess === undefined || this.appProcess.isKilled) {
      this.appProcess = this.injector.createProcess(this.phone);
      await Promise.race([this.phone.launch(this.appProcess.services), this.appProcess.killed]);
    }
  }

  /** Repeats `step` until the app acknowledges it, as a user does after a crash or a warning. */
  private async repeatUntilAcknowledged(step) {
    await this.launchIfKilled();
    try {
      const result = await Promise.race([step(), this.appProcess.killed]);
      if (!this.appProcess.isKilled) {
        return result;
      }
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
    }
    return this.repeatUntilAcknowledged(step);
  }

  private attemptSync() {
    const sync = this.phone.engine.sync(SYNC_OPTIONS).catch(noop);
    return Promise.race([sync, this.appProcess.killed]);
  }

  /** May follow `step` with a sync, which either finishes or overlaps the next steps. */
  private async performStep(step) {
    const result = await this.repeatUntilAcknowledged(step);
    if (this.injector.drawNumber('sync') < SYNC_PROBABILITY) {
      const sync = this.attemptSync();
      if (this.injector.drawNumber('overlap') < 0.5) {
        await sync;
      }
    }
    return result;
  }

  /** A failed save sacrifices the replica, which then has to be downloaded again. */
  private async syncUntilVisible(engine, findRecord) {
    while (findRecord() === undefined) {
      await engine.sync(SYNC_OPTIONS).catch(noop);
    }
    return findRecord();
  }

  /** Runs `step` on `appointment` as the screen shows it. */
  private performOnAppointment(appointment, step) {
    return this.performStep(async () => {
      const { engine } = this.phone;
      const visible = await this.syncUntilVisible(engine, () =>
        findVisibleAppointment({ engine }, appointment),
      );
      await step(engine, visible);
    });
  }

  /** Creates `appointment` without its notes, and adds them by an edit. */
  async addAppointment(appointment) {
    const creation = {
      id: appointment.id,
      fields: { ...appointment, notes: '' },
      startsNow: false,
    };
    await this.performStep(() => queueNewAppointment(this.phone.engine, creation));
    await this.performOnAppointment(appointment, (engine, visible) =>
      queueAppointmentEdit(engine, visible, appointment),
    );
  }

  startAppointment(appointment) {
    return this.performOnAppointment(appointment, async (engine, { id, status }) => {
      if (status === 'planned') {
        this.expectedHours.noteTap(id, 'start');
        await queueWorkCommand(engine, 'startAppointment', id);
      }
    });
  }

  endAppointment({ appointment, end, text }) {
    return this.performOnAppointment(appointment, async (engine, visible) => {
      if (!isClosedStatus(visible.status)) {
        this.expectedHours.noteTap(visible.id, 'stop');
        await queueAppointmentEnd(engine, visible, { end, note: text });
      }
    });
  }

  private async resendRefusedAppointments() {
    await this.launchIfKilled();
    for (const id of listHeldKeys(this.phone.state.actions)) {
      // Few values, so that a correction can also change nothing or return to an earlier version.
      const correction = { clientPhone: this.injector.drawItem('clientPhone', CLIENT_PHONES) };
      this.correctionsById.set(id, correction);
      await this.performOnAppointment({ id }, (engine, visible) =>
        queueAppointmentEdit(engine, visible, { ...visible, ...correction }),
      );
    }
  }

  async submitReport({ appointment, ...content }) {
    const localId = await this.performStep(async () => {
      const { engine, photoFiles } = this.phone;
      await this.syncUntilVisible(
        engine,
        () => engine.store.getState().replica.records.templates[0],
      );
      return fillDraft({ engine, photoFiles }, appointment, content);
    });
    await this.performStep(() => submitStoredValues(this.phone, localId));
  }

  async performOtherWork(note) {
    const findEntry = ({ store, userId }) =>
      buildVisibleEntries(store.getState(), userId).find((entry) => entry.note === note);

    await this.performStep(async () => {
      const { engine } = this.phone;
      if (findEntry(engine) === undefined) {
        this.expectedHours.noteTap(note, 'start');
        await queueTimerStart(engine, buildSubject('other', undefined, note));
      }
    });
    await this.performStep(async () => {
      const { engine } = this.phone;
      const { state } = await this.syncUntilVisible(engine, () => findEntry(engine));
      if (state === 'running') {
        this.expectedHours.noteTap(note, 'stop');
        await queueClockStop(engine);
      }
    });
  }

  /** The server signs the phone out, and its user signs in again. */
  async loseSession(backups, credentials) {
    this.appProcess.kill();
    await this.phone.launch();
    await backups.endSession(this.phone);
    await attemptSync(this.phone);
    await this.phone.session.signIn(credentials);
  }

  async syncUnderFaults() {
    for (let syncCount = 0; syncCount < FINAL_FAULTY_SYNC_COUNT; syncCount += 1) {
      await this.resendRefusedAppointments();
      if (hasPendingEntries(this.phone.state)) {
        await this.attemptSync();
      }
    }
  }

  /** Syncs under faults while anything waits, then once without them, and again after a refusal. */
  async drainOutbox() {
    await this.syncUnderFaults();
    this.injector.isEnabled = false;
    await this.repeatUntilAcknowledged(() => this.phone.engine.sync(SYNC_OPTIONS));
    if (listHeldKeys(this.phone.state.actions).length > 0) {
      await this.resendRefusedAppointments();
      await this.phone.engine.sync(SYNC_OPTIONS);
    }
  }
}
