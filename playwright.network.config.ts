import { defineConfig } from "@playwright/test"

export default defineConfig({
  testDir: "e2e/network",
  outputDir: "test-results/network",
  // The tests assert on timing, which a second lab's video encoder would distort.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { screenshot: "only-on-failure" },
})
