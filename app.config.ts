// Lets the config plugins in plugins/ import other TypeScript files.
import "tsx/cjs"

import type { ExpoConfig } from "expo/config"
import fs from "node:fs"
import path from "node:path"

type UsageDescriptions = Record<string, string>

const APPLICATION_ID = "app.sunpatch"
const DEFAULT_LOCALE = "en"
const PRIMARY_COLOR = "#FFB43C"
const LIGHT_BACKGROUND_COLOR = "#FAF6F0"
const DARK_BACKGROUND_COLOR = "#13100D"

// Paths are absolute because dev/ is a second project root for this config.
const LOCALES_DIRECTORY = path.join(__dirname, "locales")

function getImagePath(fileName: string): string {
  return path.join(__dirname, "assets", "images", fileName)
}

function getUsageDescriptionsPath(locale: string): string {
  return path.join(LOCALES_DIRECTORY, locale, "native.json")
}

function readUsageDescriptions(locale: string): UsageDescriptions {
  return JSON.parse(fs.readFileSync(getUsageDescriptionsPath(locale), "utf8"))
}

/** Expo writes values between double quotes in InfoPlist.strings, unescaped. */
function escapeStringsValues(values: UsageDescriptions): UsageDescriptions {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      value.replace(/["\\]/g, "\\$&"),
    ]),
  )
}

const supportedLocales = fs
  .readdirSync(LOCALES_DIRECTORY)
  .filter((locale) => fs.existsSync(getUsageDescriptionsPath(locale)))
  .sort()

const config: ExpoConfig = {
  name: "Sunpatch",
  slug: "sunpatch",
  scheme: "sunpatch",
  version: "1.1.1",
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: getImagePath("icon.png"),
  // Keys outside `ios` would also become Android string resources, which fail
  // the ExtraTranslation lint check of a release build.
  locales: Object.fromEntries(
    supportedLocales.map((locale) => [
      locale,
      { ios: escapeStringsValues(readUsageDescriptions(locale)) },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      ...readUsageDescriptions(DEFAULT_LOCALE),
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // The operator's Firebase project. Without it the app builds, but gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: getImagePath("adaptive-icon.png"),
      monochromeImage: getImagePath("monochrome-icon.png"),
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.BLUETOOTH",
      "android.permission.READ_EXTERNAL_STORAGE",
      // Implied by LiteRT archives that declare no target SDK.
      "android.permission.READ_PHONE_STATE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: {
    output: "single",
    favicon: getImagePath("favicon.png"),
  },
  plugins: [
    "@config-plugins/react-native-webrtc",
    "expo-asset",
    ["expo-audio", { enableBackgroundPlayback: false }],
    [
      "expo-build-properties",
      {
        // The debug manifest overrides this, so development builds reach plain HTTP.
        android: { usesCleartextTraffic: false },
        // Without the scene life cycle, a build from Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    "expo-camera",
    "expo-font",
    ["expo-localization", { supportedLocales }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    "expo-mail-composer",
    [
      "expo-notifications",
      {
        icon: getImagePath("notification-icon.png"),
        color: PRIMARY_COLOR,
        defaultChannel: "alerts",
      },
    ],
    ["expo-screen-orientation", { initialOrientation: "ALL" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: getImagePath("splash-icon.png"),
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: {
          image: getImagePath("splash-icon.png"),
          backgroundColor: DARK_BACKGROUND_COLOR,
        },
      },
    ],
    path.join(__dirname, "plugins", "withGlance.ts"),
  ],
  experiments: { reactCompiler: true },
}

export default config
