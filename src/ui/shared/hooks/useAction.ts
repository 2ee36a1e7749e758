import { useState } from 'react';

import { describeError } from '../i18n/describeError';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier call is in progress. */
  run: (...args: Args) => void;
  isRunning: boolean;
  errorText?: string;
  clearError: () => void;
}

/** Tracks an asynchronous action that the user started, and turns its failure into text. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const clearError = (): void => setErrorText(undefined);
  const run = (...args: Args): void => {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    clearError();
    perform(...args)
      .catch((error: unknown) => setErrorText(describeError(error)))
      .finally(() => setIsRunning(false));
  };
  return { run, isRunning, errorText, clearError };
}
