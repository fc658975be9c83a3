import plist from "@expo/plist"
import { AndroidConfig, IOSConfig } from "expo/config-plugins"
import assert from "node:assert/strict"
import fs from "node:fs"
import path from "node:path"
import { before, describe, test } from "node:test"

import { copyRoot, prebuildCopy } from "./prebuildCopy"
import { findFiles, PROJECT_ROOT, readText, runBinary } from "./project"

const APP_GROUP = "group.app.sunpatch"
const WIDGET_TARGET = "ExpoWidgetsTarget"
const TEXT_FONTS = ["Manrope_600SemiBold.ttf", "Manrope_800ExtraBold.ttf"]
const IOS_ONLY_PACKAGES = [
  "@expo/ui",
  "expo-widgets",
  "react-native-watch-connectivity",
]

const widgetDirectory = path.join(copyRoot, "ios", WIDGET_TARGET)
const watchDirectory = path.join(copyRoot, "targets", "watch")
const appDirectory = path.join(copyRoot, "android/app/src/main")
const wearDirectory = path.join(copyRoot, "android/wear/src/main")

/** Returns `widget.<name>` of each common.json that has it, by locale. */
function readCatalogStrings(name: string): Record<string, string> {
  const entries = findFiles(path.join(PROJECT_ROOT, "locales"), "common.json")
    .map((filePath) => [
      path.basename(path.dirname(filePath)),
      JSON.parse(readText(filePath)).widget?.[name],
    ])
    .filter(([, text]) => text !== undefined)
  return Object.fromEntries(entries)
}

function readStringCatalog(
  directory: string,
  key: string | undefined,
): Record<string, string> {
  const { strings } = JSON.parse(readText(directory, "Localizable.xcstrings"))
  const localizations = Object.entries<{ stringUnit: { value: string } }>(
    strings[key ?? ""].localizations,
  )
  return Object.fromEntries(
    localizations.map(([locale, { stringUnit }]) => [locale, stringUnit.value]),
  )
}

async function assertStringResource(
  sourceDirectory: string,
  resourceName: string,
  expectedStrings: Record<string, string>,
): Promise<void> {
  for (const [locale, expected] of Object.entries(expectedStrings)) {
    const qualifier = locale === "en" ? "" : `-b+${locale.replace("-", "+")}`
    const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: `${sourceDirectory}/res/values${qualifier}/${resourceName}.xml`,
    })
    assert.deepEqual(resources.string, [
      { $: { name: resourceName }, _: expected },
    ])
  }
}

function listLinkedPackages(platform: "ios" | "android"): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runBinary("expo-modules-autolinking", [
        command,
        "--platform",
        platform,
        "--json",
      ]),
    )
  const { modules } = runAutolinking("resolve")
  return [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(runAutolinking("react-native-config").dependencies),
  ]
}

describe("widgets and watches", () => {
  before(prebuildCopy)

  describe("iOS", () => {
    const readProject = () => IOSConfig.XcodeUtils.getPbxproj(copyRoot)

    test("the app depends on the widget and watch targets", async () => {
      const { dependencies } =
        await IOSConfig.Target.findApplicationTargetWithDependenciesAsync(
          copyRoot,
          "Sunpatch",
        )
      assert.deepEqual(dependencies?.map(({ name }) => name).sort(), [
        WIDGET_TARGET,
        "SunpatchWatch",
      ])
    })

    for (const target of ["Sunpatch", WIDGET_TARGET]) {
      test(`${target} is in the app group`, () => {
        const entitlements = plist.parse(
          readText(copyRoot, "ios", target, `${target}.entitlements`),
        )
        assert.deepEqual(
          entitlements["com.apple.security.application-groups"],
          [APP_GROUP],
        )
      })
    }

    test("the widget has the small, medium and lock screen families", () => {
      assert.match(
        readText(widgetDirectory, "StationWidget.swift"),
        /\[\.systemSmall, \.systemMedium, \.accessoryRectangular\]/,
      )
    })

    test("the widget bundles its strings and fonts", () => {
      const project = readProject()
      const [uuid] = IOSConfig.Target.findNativeTargetByName(
        project,
        WIDGET_TARGET,
      )
      const files: { comment: string }[] =
        project.pbxResourcesBuildPhaseObj(uuid).files
      const names = files.map(({ comment }) => comment.split(" ")[0] ?? "")
      assert.deepEqual(names, ["Localizable.xcstrings", ...TEXT_FONTS])
      for (const name of names)
        assert.ok(fs.existsSync(path.join(widgetDirectory, name)), name)
    })

    test("the widget's description is translated", () => {
      const [, key] =
        /\.description\("(.+)"\)/.exec(
          readText(widgetDirectory, "StationWidget.swift"),
        ) ?? []
      assert.deepEqual(
        readStringCatalog(widgetDirectory, key),
        readCatalogStrings("description"),
      )
    })

    test("the watch target builds targets/watch for watchOS", () => {
      const [, { buildSettings }] =
        IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
          readProject(),
          {
            configurationListId: IOSConfig.Target.findNativeTargetByName(
              readProject(),
              "SunpatchWatch",
            )[1].buildConfigurationList,
            buildConfiguration: "Release",
          },
        )
      assert.equal(buildSettings.SDKROOT, "watchos")
      assert.equal(buildSettings.INFOPLIST_FILE, "../targets/watch/Info.plist")
    })

    test("the watch's first prompt is translated", () => {
      const [, key] =
        /String\(localized: "(.+?)"\)/.exec(
          readText(watchDirectory, "SummaryView.swift"),
        ) ?? []
      assert.deepEqual(
        readStringCatalog(watchDirectory, key),
        readCatalogStrings("openApp"),
      )
    })

    test("links the widget and watch packages", () => {
      const packages = listLinkedPackages("ios")
      for (const name of IOS_ONLY_PACKAGES)
        assert.ok(packages.includes(name), name)
    })
  })

  describe("Android", () => {
    test("declares the receiver that GlanceModule's alarm names", () => {
      assert.match(
        readText(appDirectory, "AndroidManifest.xml"),
        /<receiver android:name="\.widget\.StationWidget"/,
      )
    })

    test("the widget is resizable", () => {
      assert.match(
        readText(appDirectory, "res/xml/widgetprovider_stationwidget.xml"),
        /android:resizeMode="horizontal\|vertical"/,
      )
    })

    test("the widget's description is translated", () =>
      assertStringResource(
        appDirectory,
        "widget_stationwidget_description",
        readCatalogStrings("description"),
      ))

    test("the widget's description is defined once", () => {
      assert.doesNotMatch(
        readText(appDirectory, "res/values/strings.xml"),
        /widget_stationwidget_description/,
      )
    })

    test("the widget and Wear OS have their fonts", () => {
      for (const directory of [
        `${appDirectory}/assets/fonts`,
        `${wearDirectory}/assets`,
      ]) {
        assert.deepEqual(fs.readdirSync(directory).sort(), [
          ...TEXT_FONTS,
          "lucide.ttf",
        ])
      }
    })

    test("links the glance module and no package that only iOS uses", () => {
      const packages = listLinkedPackages("android")
      assert.ok(packages.includes("glance"))
      for (const name of IOS_ONLY_PACKAGES)
        assert.ok(!packages.includes(name), name)
    })
  })

  describe("Wear OS", () => {
    test("the module declares its activity", () => {
      assert.match(
        readText(wearDirectory, "AndroidManifest.xml"),
        /android:name="\.GlanceActivity"/,
      )
      assert.equal(findFiles(wearDirectory, "GlanceActivity.kt").length, 1)
    })

    test("Gradle includes the module only on request", () => {
      const lines = readText(copyRoot, "android", "settings.gradle").split("\n")
      assert.deepEqual(
        lines.filter((line) => line.includes(":wear")),
        [
          "if (providers.gradleProperty('sunpatch.wearOs').present) include ':wear'",
        ],
      )
    })

    test("the first prompt is translated", () =>
      assertStringResource(
        wearDirectory,
        "widget_open_app",
        readCatalogStrings("openApp"),
      ))
  })
})
