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

const CREATION_FAULTS = { refusedCreation: 0.25, refusedStoredCreation: 0.25 };
const CLOCK_FAULTS = { changedClock: 0.3 };

/** Days apart, so that a change between two syncs has one reading and the minutes must be exact. */
const CLOCK_ERRORS_HOURS = [0, 9 * 24 + 0.12, -20 * 24 - 1, -365 * 24];

const refuseRequest = respondWithError('invalid_input');

const NETWORK_BEHAVIOURS = {
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  serverError: respondWithError('internal_error'),
  refusedCreation: refuseRequest,
  // What the phone sees if a response is lost and the server then refuses the repeat.
  refusedStoredCreation: (url, init) => dropResponse(url, init).catch(refuseRequest),
};

const hangForever = () => new Promise(noop);

/** Gives a TestPhone services that fail as `seed` dictates. `faultCounts` is updated in place. */
export class FaultInjector {
  isEnabled = true;
  private drawCounts = new Map();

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

  drawItem(stream, items) {
    return items[Math.floor(this.drawNumber(stream) * items.length)];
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
      phone.clockErrorMs = hoursToMilliseconds(this.drawItem('clockError', CLOCK_ERRORS_HOURS));
    }
  }

  private sendOrRefuse = interceptRequests(CREATION_REQUEST, (url, init) => {
    const sendRequest = NETWORK_BEHAVIOURS[this.drawFault('creation', CREATION_FAULTS)] ?? fetch;
    return sendRequest(url, init);
  });

  private sendRequest(fault, url, init) {
    const { clock } = this.server;
    if (fault === 'expiredToken') {
      clock.setTime(addMinutes(clock.getTime(), 16).toISOString());
    }
    return (NETWORK_BEHAVIOURS[fault] ?? this.sendOrRefuse)(url, init);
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
