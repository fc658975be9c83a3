import { getRetryDelayMs } from "../retryPolicy"

test("backs off by 1, 2, 4, 8 and 15 s", () => {
  expect([0, 1, 2, 3, 4].map(getRetryDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 15_000,
  ])
})

test("stays at 15 s for any later retry", () => {
  expect(getRetryDelayMs(1_000_000)).toBe(15_000)
})
