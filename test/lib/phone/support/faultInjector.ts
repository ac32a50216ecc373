import { createHash } from 'node:crypto';

import { addMinutes, hoursToMilliseconds } from 'date-fns';
import { noop } from 'es-toolkit';

import { createHttpBackend } from '@/services/implementations/httpBackend';

import {
  CREATION_REQUEST,
  dropRequest,
  dropResponse,
  interceptRequests,
  respondWithError,
} from './networkFaults';

/** The probability of each fault, per operation. */
const REQUEST_FAULTS = {
  lostRequest: 0.08,
  lostResponse: 0.1,
  serverError: 0.05,
  expiredToken: 0.04,
  killBefore: 0.02,
  killAfter: 0.04,
};
const WRITE_FAULTS = { failedWrite: 0.1, killBefore: 0.02, killAfter: 0.02 };
const REMOVAL_FAULTS = { failedWrite: 0.02, killBefore: 0.005, killAfter: 0.005 };

const CREATION_FAULTS = { refusedCreation: 0.2 };
const CLOCK_FAULTS = { changedClock: 0.3 };

/** Days apart, so that a change between two syncs has one reading and the minutes must be exact. */
const CLOCK_ERRORS_HOURS = [0, 9 * 24 + 0.12, -20 * 24 - 1, -365 * 24];

const NETWORK_BEHAVIOURS = {
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  serverError: respondWithError('internal_error'),
};

const hangForever = () => new Promise(noop);

/** Gives a TestPhone services that fail as `seed` dictates. `faultCounts` is updated in place. */
export class FaultInjector {
  isEnabled = true;
  private drawCounts = new Map();
  private storedCreations = new Set();

  constructor(
    private server,
    private seed,
    private faultCounts,
  ) {}

  /** A number in [0, 1). Each `stream` is independent, so I/O timing does not shift the others. */
  drawNumber(stream) {
    const drawCount = this.drawCounts.get(stream) ?? 0;
    this.drawCounts.set(stream, drawCount + 1);
    const digest = createHash('sha256').update(`${this.seed} ${stream} ${drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  private drawFault(stream, probabilities) {
    let remainder = this.isEnabled ? this.drawNumber(stream) : 1;
    for (const [fault, probability] of Object.entries(probabilities)) {
      remainder -= probability;
      if (remainder < 0) {
        this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
        return fault;
      }
    }
    return undefined;
  }

  /** May set the phone's clock wrong, or right again, without the app being told. */
  changeClock(phone) {
    if (this.drawFault('clock', CLOCK_FAULTS) !== undefined) {
      const index = Math.floor(this.drawNumber('clockError') * CLOCK_ERRORS_HOURS.length);
      phone.clockErrorMs = hoursToMilliseconds(CLOCK_ERRORS_HOURS[index]);
    }
  }

  /** Like the server, this never refuses the repeat of a creation that is stored. */
  private sendOrRefuse = interceptRequests(CREATION_REQUEST, (url, init) => {
    const { id, wasLost } = JSON.parse(init.body);
    const key = `${id} ${wasLost}`;
    if (!this.storedCreations.has(key) && this.drawFault('creation', CREATION_FAULTS)) {
      return respondWithError('invalid_input')();
    }
    this.storedCreations.add(key);
    return fetch(url, init);
  });

  private sendRequest(fault, url, init) {
    const { clock } = this.server;
    if (fault === 'expiredToken') {
      clock.setTime(addMinutes(clock.getTime(), 16).toISOString());
    }
    const failRequest = NETWORK_BEHAVIOURS[fault];
    return failRequest ? failRequest(url, init, this.sendOrRefuse) : this.sendOrRefuse(url, init);
  }

  /** After a kill, `killed` resolves and no operation of the process starts or returns. */
  createProcess(phone) {
    const appProcess = { isKilled: false };
    appProcess.killed = new Promise((resolve) => {
      appProcess.kill = () => {
        appProcess.isKilled = true;
        resolve();
      };
    });

    const runOperation = async (stream, probabilities, operation) => {
      const fault = appProcess.isKilled ? 'killBefore' : this.drawFault(stream, probabilities);
      const result = fault === 'killBefore' ? undefined : await operation(fault);
      if (fault === 'killBefore' || fault === 'killAfter') {
        appProcess.kill();
      }
      return appProcess.isKilled ? hangForever() : result;
    };

    const wrapWrite = (write, probabilities) => (key, value) =>
      runOperation(removeIds(key), probabilities, (fault) =>
        fault === 'failedWrite' ? Promise.reject(new Error('disk I/O error')) : write(key, value),
      );
    const wrapStorage = (storage) => ({
      ...storage,
      setItem: wrapWrite(storage.setItem, WRITE_FAULTS),
      removeItem: wrapWrite(storage.removeItem, REMOVAL_FAULTS),
    });

    const sendRequest = (url, init) =>
      runOperation(init.method + removeIds(new URL(url).pathname), REQUEST_FAULTS, (fault) =>
        this.sendRequest(fault, url, init),
      );

    appProcess.services = {
      ...phone.createServices(),
      storage: wrapStorage(phone.storage),
      secureStorage: wrapStorage(phone.secureStorage),
      backend: createHttpBackend(phone.serverUrl, { sendRequest }),
    };
    return appProcess;
  }
}

function removeIds(text) {
  return text.replaceAll(/[\da-f-]{36}/g, '');
}
