import {
  withDangerousMod,
  withPlugins,
  withSettingsGradle,
  type ConfigPlugin,
} from "expo/config-plugins"
import fs from "node:fs"
import path from "node:path"

import {
  copyFiles,
  ICON_FONT_PATH,
  readTranslations,
  TEXT_FONT_PATHS,
  writeStringResource,
} from "./resources"

const INCLUDE_STATEMENT =
  "if (providers.gradleProperty('sunpatch.wearOs').present) include ':wear'"

const withModuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest
      const moduleDirectory = path.join(platformProjectRoot, "wear")
      const sourceDirectory = path.join(moduleDirectory, "src", "main")
      const resourceDirectory = path.join(sourceDirectory, "res")

      fs.rmSync(moduleDirectory, { recursive: true, force: true })
      fs.cpSync(path.join(projectRoot, "targets", "wear"), moduleDirectory, {
        recursive: true,
      })
      copyFiles(
        [...TEXT_FONT_PATHS, ICON_FONT_PATH],
        path.join(sourceDirectory, "assets"),
      )
      fs.cpSync(
        path.join(projectRoot, "assets", "images", "adaptive-icon.png"),
        path.join(
          resourceDirectory,
          "drawable-nodpi/ic_launcher_foreground.png",
        ),
      )
      await writeStringResource(
        resourceDirectory,
        "widget_open_app",
        readTranslations("widget.openApp"),
      )
      return mod
    },
  ])

const withOptionalInclude: ConfigPlugin = (config) =>
  withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(INCLUDE_STATEMENT))
      mod.modResults.contents += `\n${INCLUDE_STATEMENT}\n`
    return mod
  })

/** Copies targets/wear to android/wear. Gradle ignores it unless it gets -Psunpatch.wearOs. */
export const withWearOs: ConfigPlugin = (config) =>
  withPlugins(config, [withModuleFiles, withOptionalInclude])
