import type { LaunchOptions } from "@playwright/test"
import { existsSync } from "node:fs"
import path from "node:path"
import { prepareFakeAudio, prepareFakeVideo } from "./fakeMedia"

export const PHONE_VIEWPORT = { width: 390, height: 844 }
export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 }

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"]
const LOOPBACK_ARGS = ["--allow-loopback-in-peer-connection"]
const MEDIA_PERMISSION_ARGS = {
  granted: ["--use-fake-ui-for-media-stream"],
  denied: ["--use-fake-ui-for-media-stream=deny"],
  prompt: [],
}
const DISABLED_FEATURES = [
  // Each context would load the address bar's popups, at over 1 s of CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
  // Playwright's own list, which a second --disable-features replaces.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
]

export interface ChromiumOptions {
  /** With "prompt", a page has no camera or microphone until its context grants them. */
  mediaPermission?: keyof typeof MEDIA_PERMISSION_ARGS
  /** The number of fake cameras. Above 1 they show Chromium's test pattern, not the footage. */
  cameraCount?: number
  /** A Y4M file that the camera shows in place of the footage. */
  videoPath?: string
  /** A WAV file that the microphone plays in place of the bark. */
  audioPath?: string
  /** Replaces the default, which lets peers connect on a host with only loopback. */
  networkArgs?: string[]
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      )
      .find(existsSync)
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.")
  }
  return executablePath
}

/** Launch options with real footage and sound as the camera and microphone. */
export function createLaunchOptions({
  mediaPermission = "granted",
  cameraCount = 1,
  videoPath,
  audioPath,
  networkArgs = LOOPBACK_ARGS,
}: ChromiumOptions = {}): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-domain-reliability",
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
      "--no-pings",
      "--no-proxy-server",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1, EXCLUDE 203.0.113.*",
      ...(cameraCount === 1 ?
        [
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-video-capture=${videoPath ?? prepareFakeVideo()}`,
        ]
      : [`--use-fake-device-for-media-stream=device-count=${cameraCount}`]),
      `--use-file-for-fake-audio-capture=${audioPath ?? prepareFakeAudio()}`,
      ...MEDIA_PERMISSION_ARGS[mediaPermission],
      ...networkArgs,
    ],
  }
}
