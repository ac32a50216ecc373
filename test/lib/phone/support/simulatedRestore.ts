import { saveTemplateVersion } from './recovery';

const RESTORE_PROBABILITY = 0.15;
const NEW_TEMPLATE_PROBABILITY = 0.5;
const EARLY_RESTORE_PROBABILITY = 0.25;
const SIGN_OUT_PROBABILITY = 0.4;

/** In some schedules, backs the company up at the start and restores it after a later step. */
export class SimulatedRestore {
  isDone = false;

  constructor(
    private company,
    private schedule,
    private injector,
  ) {
    this.isPlanned = injector.drawNumber('restore') < RESTORE_PROBABILITY;
  }

  async backUp() {
    const { backups, manager } = this.company;
    await backups.backUp(manager);
    if (this.injector.drawNumber('newTemplate') < NEW_TEMPLATE_PROBABILITY) {
      await saveTemplateVersion(manager);
    }
  }

  async restoreAtRandom() {
    if (this.injector.drawNumber('earlyRestore') < EARLY_RESTORE_PROBABILITY) {
      await this.restoreIfPending();
    }
  }

  async restoreIfPending() {
    if (!this.isPlanned || this.isDone) {
      return;
    }
    const { backups, manager, employee } = this.company;
    this.isDone = true;
    await this.schedule.syncUnderFaults();
    await backups.restore(manager);
    if (this.injector.drawNumber('signOut') < SIGN_OUT_PROBABILITY) {
      await this.schedule.loseSession(backups, employee.credentials);
    }
  }
}
