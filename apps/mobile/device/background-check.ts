import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundCheck } from './alert-types';

const TASK = 'check-notifications';
/** The least that Android allows. iOS treats it as a hint. */
const EVERY_MINUTES = 15;

export const backgroundCheck: BackgroundCheck = {
  define: (check) =>
    defineTask(TASK, () =>
      check().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),
  start: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK),
};
