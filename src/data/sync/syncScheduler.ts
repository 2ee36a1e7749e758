import { isErrorBody } from '../api/apiError';
import { Emitter } from '../emitter';
import { logFailure } from '../logging';
import { computeRetryDelayMs } from './backoff';

const SCHEDULED_FLUSH_DELAY_MS = 150;

export interface SyncSource {
  /** Does the oldest pending work. Resolves to false when there is none, and rejects to be retried. */
  syncNext(): Promise<boolean>;
}

interface FlushState {
  isFlushing: boolean;
  /** A flush was requested while a send was in progress. */
  isRequested: boolean;
  failureCount: number;
  flushTimer?: ReturnType<typeof setTimeout>;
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

  /** Flushes after a short delay, so that the tap that caused the work is drawn first. */
  scheduleFlush(source: SyncSource): void {
    const state = this.getState(source);
    clearTimeout(state.flushTimer);
    state.flushTimer = setTimeout(() => this.flushSource(source), SCHEDULED_FLUSH_DELAY_MS);
  }

  flushSource(source: SyncSource): void {
    const state = this.getState(source);
    clearTimeout(state.flushTimer);
    state.isRequested = true;
    if (!state.isFlushing) {
      void this.drainSource(source, state);
    }
  }

  private getState(source: SyncSource): FlushState {
    const state = this.states.get(source);
    if (!state) {
      throw new Error('source was not passed to addSource');
    }
    return state;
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
      state.flushTimer = setTimeout(
        () => this.flushSource(source),
        computeRetryDelayMs(state.failureCount),
      );
    }
  }
}
