import {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from "expo/config-plugins"

import { WIDGET_NAME } from "../widgets/surfaceTypes"
import {
  ICON_FONT_PATH,
  readTranslations,
  TEXT_FONT_PATHS,
  writeStringResource,
} from "./resources"

/** The resource that react-native-android-widget generates and refers to. */
const DESCRIPTION_RESOURCE = `widget_${WIDGET_NAME.toLowerCase()}_description`
/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000

const descriptions = readTranslations("widget.description")

/** The library marks its description as not translatable. */
const withoutLibraryDescription: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    mod.modResults = AndroidConfig.Strings.removeStringItem(
      DESCRIPTION_RESOURCE,
      mod.modResults,
    )
    return mod
  })

const withTranslatedDescription: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const directory = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      )
      await writeStringResource(directory, DESCRIPTION_RESOURCE, descriptions)
      return mod
    },
  ])

export const withAndroidWidget: ConfigPlugin = (config) =>
  // Mods run in reverse order, so the library's description is removed after it is added.
  withPlugins(config, [
    withoutLibraryDescription,
    withTranslatedDescription,
    [
      "react-native-android-widget",
      {
        fonts: [...TEXT_FONT_PATHS, ICON_FONT_PATH],
        widgets: [
          {
            name: WIDGET_NAME,
            label: config.name,
            description: descriptions.en,
            previewImage: "./widgets/android/preview.xml",
            minWidth: "140dp",
            minHeight: "120dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            updatePeriodMillis: UPDATE_PERIOD_MS,
          },
        ],
      },
    ],
  ])
