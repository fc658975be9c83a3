import assert from "node:assert/strict"
import fs from "node:fs"
import path from "node:path"
import { before, describe, test } from "node:test"

import {
  createTemporaryDirectory,
  findFiles,
  PROJECT_ROOT,
  readText,
  runBinary,
} from "./project"

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "build", "phone-check")
const SERVER_URL = "https://sunpatch.example.com"
const PHONE_PLATFORMS = ["ios", "android"]
const PLATFORMS = [...PHONE_PLATFORMS, "web"]
// The Hermes compiler has no binary for Linux on Arm.
const CAN_COMPILE_BYTECODE =
  process.platform !== "linux" || process.arch === "x64"

function exportBundles(): void {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  runBinary(
    "expo",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      OUTPUT_DIRECTORY,
      ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
    ],
    {
      env: {
        EXPO_PUBLIC_SERVER_URL: SERVER_URL,
        // Metro caches inlined variables under TMPDIR; a later export must not reuse SERVER_URL.
        TMPDIR: createTemporaryDirectory(),
      },
    },
  )
}

function findSourceMaps(platform: string): string[] {
  return findFiles(
    path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform),
    ".map",
  )
}

/** Returns the bundled source files, relative to the project root. */
function readSourcePaths(platform: string): string[] {
  return findSourceMaps(platform)
    .flatMap((mapPath): string[] => JSON.parse(readText(mapPath)).sources)
    .map((source) => source.replace(PROJECT_ROOT, "").replace(/^\//, ""))
}

describe("production export", () => {
  before(exportBundles)

  for (const platform of PLATFORMS) {
    test(`${platform} contains the production entry point`, () => {
      assert.ok(readSourcePaths(platform).includes("index.ts"))
    })

    test(`${platform} contains no source from dev/`, () => {
      const devSources = readSourcePaths(platform).filter((source) =>
        source.startsWith("dev/"),
      )
      assert.deepEqual(devSources, [])
    })
  }

  for (const platform of PHONE_PLATFORMS) {
    test(`${platform} contains the sound model`, () => {
      const { fileMetadata } = JSON.parse(
        readText(OUTPUT_DIRECTORY, "metadata.json"),
      )
      const assets: { ext: string }[] = fileMetadata[platform].assets
      assert.ok(assets.some(({ ext }) => ext === "tflite"))
    })
  }

  test("web contains no widget or watch code", () => {
    const widgetSources = readSourcePaths("web").filter((source) =>
      /^widgets\/|glance|-widgets?\/|watch-connectivity|expo-(background-task|task-manager)/.test(
        source,
      ),
    )
    assert.deepEqual(widgetSources, [])
  })

  for (const platform of PHONE_PLATFORMS) {
    test(`${platform} contains only its own widget`, () => {
      const platforms = readSourcePaths(platform).flatMap(
        (source) => /^widgets\/(ios|android)\//.exec(source)?.[1] ?? [],
      )
      assert.deepEqual([...new Set(platforms)], [platform])
    })
  }

  // The web build takes the server's address from its own origin.
  for (const platform of PHONE_PLATFORMS) {
    test(`${platform} contains EXPO_PUBLIC_SERVER_URL`, () => {
      const bundles = findSourceMaps(platform).map((mapPath) =>
        readText(mapPath.replace(/\.map$/, "")),
      )
      assert.ok(bundles.some((bundle) => bundle.includes(SERVER_URL)))
    })
  }
})
