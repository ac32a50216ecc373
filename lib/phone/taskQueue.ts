import { noop } from 'es-toolkit/function/noop';

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejection affects only its own caller. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}

/** Never runs `task` concurrently. All calls made during one run share the next run. */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueue = createTaskQueue();
  let nextRun: Promise<Result> | undefined;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = undefined;
      return task();
    });
    return nextRun;
  };
}
