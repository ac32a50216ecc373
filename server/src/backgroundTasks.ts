import type { FastifyBaseLogger } from 'fastify';

/** Work that continues after its response is sent. A failure is logged, not thrown. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<void>>();

  constructor(private readonly logger: FastifyBaseLogger) {}

  startTask(work: () => Promise<void>): void {
    const task = work()
      .catch((error: unknown) => this.logger.error({ err: error }, 'background task failed'))
      .finally(() => this.runningTasks.delete(task));
    this.runningTasks.add(task);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.runningTasks);
  }
}
