const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles per failure up to a cap. Jitter keeps devices from retrying together after an outage. */
export function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
