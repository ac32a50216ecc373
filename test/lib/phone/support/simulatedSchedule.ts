import { noop } from 'es-toolkit';

import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { StorageError } from '@/services/keyValueStore';

import { fillDraft, findVisibleAppointment, submitStoredValues } from './scenarios';

const SYNC_OPTIONS = { changedTypes: ['appointment'] };
const SYNC_PROBABILITY = 0.25;
const FINAL_FAULTY_SYNC_COUNT = 2;

/** A technician who works through jobs on a phone whose faults come from `injector`. */
export class SimulatedSchedule {
  constructor(
    private phone,
    private injector,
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

  /** Taps a button unless the screen already shows `expectedStatus`. */
  private async changeStatus(appointment, commandType, expectedStatus) {
    const { engine } = this.phone;
    // A failed save sacrifices the agenda copy, which then has to be downloaded again.
    while (findVisibleAppointment({ engine }, appointment) === undefined) {
      await engine.sync(SYNC_OPTIONS).catch(noop);
    }
    if (findVisibleAppointment({ engine }, appointment).status !== expectedStatus) {
      await queueWorkCommand(engine, commandType, appointment.id);
    }
  }

  async performJob({ appointment, ...content }) {
    await this.performStep(() => this.changeStatus(appointment, 'startAppointment', 'in_progress'));
    const localId = await this.performStep(() => fillDraft(this.phone, appointment, content));
    await this.performStep(() => submitStoredValues(this.phone, localId));
    await this.performStep(() => this.changeStatus(appointment, 'completeAppointment', 'done'));
  }

  /** Syncs under faults, and then exactly once without them. */
  async drainOutbox() {
    for (let syncCount = 0; syncCount < FINAL_FAULTY_SYNC_COUNT; syncCount += 1) {
      await this.launchIfKilled();
      await this.attemptSync();
    }
    this.injector.isEnabled = false;
    await this.repeatUntilAcknowledged(() => this.phone.engine.sync(SYNC_OPTIONS));
  }
}
