import { defineConfig } from "@playwright/test"
import endToEndConfig from "./playwright.config"

export default defineConfig(endToEndConfig, {
  testDir: "e2e/deployment",
  testMatch: "*.spec.ts",
  outputDir: "test-results/deployment",
  workers: 1,
  // Caddy signs the certificate with its own authority.
  use: { ignoreHTTPSErrors: true },
})
