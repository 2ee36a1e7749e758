import { isErrorBody } from '../api/apiError';
import { Emitter } from '../emitter';
import { logFailure } from '../logging';
import { computeRetryDelayMs } from './backoff';

export interface SyncSource {
  /** Does the oldest pending work. Resolves to false when there is none, and rejects to be retried. */
  syncNext(): Promise<boolean>;
}

interface FlushState {
  isFlushing: boolean;
  /** A flush was requested while a send was in progress. */
  isRequested: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Flushes each source independently, and retries a failed one with backoff and no expiry. */
export class SyncScheduler {
  private readonly states = new Map<SyncSource, FlushState>();
  private readonly attempts = new Emitter();
  private isEnabled = false;

  /** Calls a listener after every attempt. */
  readonly subscribe = this.attempts.subscribe;

  isFailing(source: SyncSource): boolean {
    return (this.states.get(source)?.failureCount ?? 0) > 0;
  }

  addSource(source: SyncSource): void {
    this.states.set(source, { isFlushing: false, isRequested: false, failureCount: 0 });
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.flushAll();
  }

  flushAll(): void {
    this.states.forEach((_state, source) => this.flushSource(source));
  }

  flushSource(source: SyncSource): void {
    const state = this.states.get(source);
    if (!state) {
      throw new Error('flushSource was called before addSource');
    }
    clearTimeout(state.retryTimer);
    state.isRequested = true;
    if (!state.isFlushing) {
      void this.drainSource(source, state);
    }
  }

  private async drainSource(source: SyncSource, state: FlushState): Promise<void> {
    state.isFlushing = true;
    while (this.isEnabled && state.isRequested) {
      state.isRequested = false;
      try {
        const hasSent = await source.syncNext();
        state.isRequested ||= hasSent;
        state.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(source, state, error);
      }
      this.attempts.emit();
    }
    state.isFlushing = false;
  }

  private scheduleRetry(source: SyncSource, state: FlushState, error: unknown): void {
    if (!isErrorBody(error)) {
      logFailure('sync', error);
    }
    state.failureCount += 1;
    if (this.isEnabled && !state.isRequested) {
      state.retryTimer = setTimeout(
        () => this.flushSource(source),
        computeRetryDelayMs(state.failureCount),
      );
    }
  }
}
