const INITIAL_RETRY_DELAYS_MS = [1000, 2000, 4000, 8000]
const MAX_RETRY_DELAY_MS = 15_000

/** Returns the delay before the next attempt. `retryIndex` starts at 0 and has no upper bound. */
export function getRetryDelayMs(retryIndex: number): number {
  return INITIAL_RETRY_DELAYS_MS[retryIndex] ?? MAX_RETRY_DELAY_MS
}
