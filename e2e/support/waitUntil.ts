import { setTimeout as delay } from "node:timers/promises"

const POLL_INTERVAL_MS = 50

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs: number = 10_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs
  for (;;) {
    const value = await getValue()
    if (value) return value
    if (performance.now() > deadline) {
      throw new Error(
        `Timeout after ${timeoutMs} ms waiting for ${description}`,
      )
    }
    await delay(POLL_INTERVAL_MS)
  }
}
