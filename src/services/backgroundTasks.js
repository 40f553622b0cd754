import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The system chooses the moment, and never runs a task more often than this.
const MIN_INTERVAL_MINUTES = 720;

/** Call it at the entry file's top level: the system can run a task without mounting the app. */
export function registerPeriodicTask(taskName, runTask) {
  defineTask(taskName, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(taskName, { minimumInterval: MIN_INTERVAL_MINUTES });
}
