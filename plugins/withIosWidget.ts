import plist from "@expo/plist"
import {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from "expo/config-plugins"
import fs from "node:fs"
import path from "node:path"

import { WIDGET_NAME } from "../widgets/surfaceTypes"
import {
  copyFiles,
  readTranslations,
  TEXT_FONT_PATHS,
  writeStringCatalog,
} from "./resources"

/** The Xcode target and directory that expo-widgets generates. */
const TARGET_NAME = "ExpoWidgetsTarget"
const STRING_CATALOG_NAME = "Localizable.xcstrings"
const FONT_NAMES = TEXT_FONT_PATHS.map((fontPath) => path.basename(fontPath))

const descriptions = readTranslations("widget.description")

const withResourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      const directory = path.join(
        mod.modRequest.platformProjectRoot,
        TARGET_NAME,
      )
      // SwiftUI looks the description up by its English text.
      writeStringCatalog(directory, descriptions.en, descriptions)
      copyFiles(TEXT_FONT_PATHS, directory)

      const infoPath = path.join(directory, "Info.plist")
      const info = plist.parse(fs.readFileSync(infoPath, "utf8"))
      fs.writeFileSync(
        infoPath,
        plist.build({ ...info, UIAppFonts: FONT_NAMES }),
      )
      return mod
    },
  ])

const withResourcesBuildPhase: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
      project,
      TARGET_NAME,
    )
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid)
    for (const filepath of [STRING_CATALOG_NAME, ...FONT_NAMES]) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid,
      })
    }
    // Xcode copies a file of unknown type instead of compiling it.
    project.hasFile(STRING_CATALOG_NAME).lastKnownFileType =
      "text.json.xcstrings"
    return mod
  })

/** Adds the widget extension, with the app's typeface and a translated description. */
export const withIosWidget: ConfigPlugin = (config) =>
  // Mods run in reverse order, so the first two run after expo-widgets has created its target.
  withPlugins(config, [
    withResourceFiles,
    withResourcesBuildPhase,
    [
      "expo-widgets",
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widget`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: config.name,
            description: descriptions.en,
            ios: {
              supportedFamilies: [
                "systemSmall",
                "systemMedium",
                "accessoryRectangular",
              ],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
  ])
