import { logFailure } from './logging';

/** Lets `task` finish unawaited, for work whose failure the user cannot act on. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logFailure(operation, error));
}
