import { createApiError, type ApiError } from '@crewdocket/domain/errors';
import { minBy, pull } from 'es-toolkit';

/** Below the time after which the server closes a silent connection. */
const DEFAULT_WAIT_TIMEOUT_MS = 150_000;

interface ConcurrencyLimiterOptions {
  /** The total weight of the running tasks of one key. */
  keyConcurrency: number;
  /** The same for all keys together. Unlimited by default. */
  concurrency?: number;
  /** Per key. One more task is refused with `unavailable`, as is one that waits too long. */
  maxWaitingCount: number;
  waitTimeoutMs?: number;
  fullQueueMessage: string;
}

interface Queue {
  runningWeight: number;
  waiters: { weight: number; start: () => void }[];
}

/** Shares capacity between keys, such as company ids. The key that uses least goes next. */
export class ConcurrencyLimiter {
  /** Ordered by the time at which each key last finished a task, which breaks ties. */
  private readonly queues = new Map<string, Queue>();
  private runningWeight = 0;

  constructor(private readonly options: ConcurrencyLimiterOptions) {}

  async runTask<Result>(key: string, task: () => Promise<Result>, weight = 1): Promise<Result> {
    const queue = this.queues.get(key) ?? { runningWeight: 0, waiters: [] };
    if (queue.waiters.length >= this.options.maxWaitingCount) {
      throw this.createRefusal();
    }
    this.queues.set(key, queue);
    await this.waitForCapacity(key, queue, weight);
    try {
      return await task();
    } finally {
      this.addRunningWeight(queue, -weight);
      this.requeueKey(key, queue);
    }
  }

  private waitForCapacity(key: string, queue: Queue, weight: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        pull(queue.waiters, [waiter]);
        this.requeueKey(key, queue);
        reject(this.createRefusal());
      }, this.options.waitTimeoutMs ?? DEFAULT_WAIT_TIMEOUT_MS).unref();
      const waiter = {
        weight,
        start() {
          clearTimeout(timer);
          resolve();
        },
      };
      queue.waiters.push(waiter);
      this.startWaiters();
    });
  }

  private requeueKey(key: string, queue: Queue): void {
    this.queues.delete(key);
    if (queue.runningWeight > 0 || queue.waiters.length > 0) {
      this.queues.set(key, queue);
    }
    this.startWaiters();
  }

  private startWaiters(): void {
    const readyQueues = [...this.queues.values()].filter((queue) => this.canStartWaiter(queue));
    const queue = minBy(readyQueues, ({ runningWeight }) => runningWeight);
    const waiter = queue?.waiters.shift();
    if (queue !== undefined && waiter !== undefined) {
      this.addRunningWeight(queue, waiter.weight);
      waiter.start();
      this.startWaiters();
    }
  }

  private canStartWaiter({ runningWeight, waiters }: Queue): boolean {
    const { keyConcurrency, concurrency = Infinity } = this.options;
    return waiters.length > 0 && runningWeight < keyConcurrency && this.runningWeight < concurrency;
  }

  private addRunningWeight(queue: Queue, weight: number): void {
    queue.runningWeight += weight;
    this.runningWeight += weight;
  }

  private createRefusal(): ApiError {
    const message = `${this.options.fullQueueMessage} Try again in a moment.`;
    return createApiError('unavailable', { message });
  }
}
