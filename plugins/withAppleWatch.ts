import {
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins"
import path from "node:path"

import { readTranslations, writeStringCatalog } from "./resources"

/** The watch shows it until the phone has sent a summary. */
const PROMPT_KEY = "widget.openApp"

const withPrompt: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      writeStringCatalog(
        path.join(mod.modRequest.projectRoot, "targets", "watch"),
        PROMPT_KEY,
        readTranslations(PROMPT_KEY),
      )
      return mod
    },
  ])

/** Adds targets/watch to the Xcode project. */
export const withAppleWatch: ConfigPlugin = (config) =>
  withPlugins(config, [withPrompt, "@bacons/apple-targets"])
