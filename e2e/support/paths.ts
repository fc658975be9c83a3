import path from "node:path"

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..")

/** The web export under test. Set WEB_ROOT to test another build. */
export const WEB_ROOT = path.resolve(
  REPOSITORY_ROOT,
  process.env.WEB_ROOT ?? "dist",
)

/** The web export of the dev entry point, which has the fake store. */
export const DEV_WEB_ROOT = path.join(REPOSITORY_ROOT, "build", "dev-web")
