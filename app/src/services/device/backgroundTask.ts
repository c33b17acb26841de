import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'tikir-catch-up';
const SHORTEST_INTERVAL_MIN = 15;

/** Has the system run `work` now and then with the app closed. Call it as the bundle loads. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(NAME, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(NAME, { minimumInterval: SHORTEST_INTERVAL_MIN });
}
