import {
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins"

import { withAndroidWidget } from "./withAndroidWidget"
import { withAppleWatch } from "./withAppleWatch"
import { withIosWidget } from "./withIosWidget"
import { withWearOs } from "./withWearOs"

/** Lets an alert's push launch the app in the background, to refresh the widgets. */
const withPushBackgroundMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? []
    mod.modResults.UIBackgroundModes = [
      ...new Set([...modes, "remote-notification"]),
    ]
    return mod
  })

/** Adds the widgets, the watch apps and their background refresh. */
const withGlance: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosWidget,
    withAndroidWidget,
    withAppleWatch,
    withWearOs,
    "expo-background-task",
    withPushBackgroundMode,
  ])

export default withGlance
