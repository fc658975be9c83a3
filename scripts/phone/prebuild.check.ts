import plist from "@expo/plist"
import { AndroidConfig } from "expo/config-plugins"
import assert from "node:assert/strict"
import path from "node:path"
import { before, describe, test } from "node:test"

import { copyRoot, prebuildCopy } from "./prebuildCopy"
import { findFiles, PROJECT_ROOT, readText } from "./project"

const USAGE_DESCRIPTION_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
]
const LITERT_IMPLIED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_PHONE_STATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
]

const androidSourceDirectory = path.join(copyRoot, "android", "app", "src")
const iosAppDirectory = path.join(copyRoot, "ios", "Sunpatch")
const locales = findFiles(
  path.join(PROJECT_ROOT, "locales"),
  "native.json",
).map((filePath) => path.basename(path.dirname(filePath)))

function readManifest(
  sourceSet: "main" | "debug",
): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(androidSourceDirectory, sourceSet, "AndroidManifest.xml"),
  )
}

async function readApplication(
  sourceSet: "main" | "debug",
): Promise<AndroidConfig.Manifest.ManifestApplication> {
  const application = (await readManifest(sourceSet)).manifest.application?.[0]
  assert.ok(application, `The ${sourceSet} manifest has no application element`)
  return application
}

function readInfoPlist(): string {
  return readText(iosAppDirectory, "Info.plist")
}

/** Parses InfoPlist.strings, and throws on a line that is not `key = "value";`. */
function readInfoPlistStrings(locale: string): Record<string, string> {
  const lines = readText(
    iosAppDirectory,
    "Supporting",
    `${locale}.lproj`,
    "InfoPlist.strings",
  ).split("\n")
  return Object.fromEntries(
    lines.map((line) => {
      const [, key, quotedValue] = /^(\w+) = (".*");$/.exec(line) ?? []
      assert.ok(
        key && quotedValue,
        `Invalid line in InfoPlist.strings of ${locale}: ${line}`,
      )
      return [key, JSON.parse(quotedValue)]
    }),
  )
}

describe("prebuild", () => {
  before(prebuildCopy)

  describe("Android", () => {
    test("requests only the expected permissions", async () => {
      const { manifest } = await readManifest("main")
      const permissions = (manifest["uses-permission"] ?? [])
        .filter((permission) => permission.$["tools:node"] !== "remove")
        .map((permission) => permission.$["android:name"])
      assert.deepEqual(permissions.sort(), [
        "android.permission.ACCESS_COARSE_LOCATION",
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.CAMERA",
        "android.permission.INTERNET",
        "android.permission.MODIFY_AUDIO_SETTINGS",
        "android.permission.RECORD_AUDIO",
        "android.permission.VIBRATE",
        "android.permission.WAKE_LOCK",
      ])
    })

    test("removes the permissions that LiteRT implies", async () => {
      const { manifest } = await readManifest("main")
      const removedPermissions = (manifest["uses-permission"] ?? [])
        .filter((permission) => permission.$["tools:node"] === "remove")
        .map((permission) => permission.$["android:name"])
      for (const name of LITERT_IMPLIED_PERMISSIONS) {
        assert.ok(removedPermissions.includes(name), name)
      }
    })

    test("declares only the widget library's service", async () => {
      const { service = [] } = await readApplication("main")
      assert.deepEqual(
        service.map(({ $ }) => $["android:name"]),
        ["com.reactnativeandroidwidget.RNWidgetCollectionService"],
      )
    })

    test("disables backup", async () => {
      assert.equal(
        (await readApplication("main")).$["android:allowBackup"],
        "false",
      )
    })

    test("supports right-to-left layout", async () => {
      assert.equal(
        (await readApplication("main")).$["android:supportsRtl"],
        "true",
      )
    })

    test("refuses plain HTTP in release builds", async () => {
      assert.equal(
        (await readApplication("main")).$["android:usesCleartextTraffic"],
        "false",
      )
    })

    test("allows plain HTTP in development builds", async () => {
      assert.equal(
        (await readApplication("debug")).$["android:usesCleartextTraffic"],
        "true",
      )
    })

    test("lists every locale", () => {
      const localesConfig = readText(
        androidSourceDirectory,
        "main/res/xml/locales_config.xml",
      )
      const listedLocales = localesConfig.match(/(?<=android:name=")[^"]+/g)
      assert.deepEqual(listedLocales?.sort(), [...locales].sort())
    })

    test("has no iOS key in its string resources", () => {
      for (const filePath of findFiles(androidSourceDirectory, "strings.xml")) {
        assert.doesNotMatch(readText(filePath), /UsageDescription/, filePath)
      }
    })
  })

  describe("iOS", () => {
    test("describes only the expected permissions", () => {
      const keys = readInfoPlist().match(/(?<=<key>)\w+UsageDescription/g)
      assert.deepEqual(keys?.sort(), USAGE_DESCRIPTION_KEYS)
    })

    test("keeps no default description from a config plugin", () => {
      assert.doesNotMatch(
        readInfoPlist(),
        /Allow \$\(PRODUCT_NAME\)|Expo Dev Launcher/,
      )
    })

    test("declares only the background modes that refresh the widgets", () => {
      const modes = plist.parse(readInfoPlist()).UIBackgroundModes
      assert.deepEqual(modes.sort(), [
        "fetch",
        "processing",
        "remote-notification",
      ])
    })

    test("adopts the scene life cycle, which Xcode 27 requires", () => {
      assert.match(readInfoPlist(), /<string>EXExpoAppSceneDelegate<\/string>/)
      assert.match(
        readText(iosAppDirectory, "AppDelegate.swift"),
        /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
      )
    })

    test("asks for an approximate location", () => {
      assert.match(
        readInfoPlist(),
        /NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/,
      )
    })

    test("allows plain HTTP on the local network", () => {
      assert.match(readInfoPlist(), /NSAllowsLocalNetworking<\/key>\s*<true\/>/)
    })

    test("refuses plain HTTP to other hosts", () => {
      assert.match(readInfoPlist(), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
    })

    // With either key, expo-localization overwrites the chosen direction at start-up.
    test("leaves the layout direction to the app", () => {
      assert.doesNotMatch(
        readInfoPlist(),
        /ExpoLocalization_(supports|forces)RTL/,
      )
    })

    for (const locale of locales) {
      test(`localizes every usage description in ${locale}`, () => {
        const strings = readInfoPlistStrings(locale)
        assert.deepEqual(Object.keys(strings).sort(), USAGE_DESCRIPTION_KEYS)
        assert.deepEqual(
          strings,
          JSON.parse(readText(PROJECT_ROOT, "locales", locale, "native.json")),
        )
      })
    }
  })
})
