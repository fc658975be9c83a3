import { defineConfig } from "@playwright/test"
import { createLaunchOptions, PHONE_VIEWPORT } from "./e2e/support/chromium"

export default defineConfig({
  testDir: "e2e",
  testMatch: /[\\/]e2e[\\/][^\\/]+\.spec\.ts$/,
  outputDir: "test-results/e2e",
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: PHONE_VIEWPORT,
    launchOptions: createLaunchOptions(),
    screenshot: "only-on-failure",
  },
})
