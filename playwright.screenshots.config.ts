import { defineConfig } from "@playwright/test"
import baseConfig from "./playwright.config"

const locales = (process.env.SCREENSHOT_LOCALES ?? "en").split(",")

export default defineConfig({
  ...baseConfig,
  testDir: "e2e/screenshots",
  testMatch: "*.tour.ts",
  outputDir: "test-results/screenshots",
  timeout: 180_000,
  projects: locales.map((locale) => ({
    name: locale.trim(),
    use: { locale: locale.trim(), actionTimeout: 15_000 },
  })),
})
