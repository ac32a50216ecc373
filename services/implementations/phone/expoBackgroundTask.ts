import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../../phone/system';

const TASK_NAME = 'crewdocket.sync';
/** The shortest interval that the systems accept. They decide when the task really runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call while the entry module loads: the system can run the task without rendering the app. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const expoBackgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
