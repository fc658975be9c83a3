import assert from "node:assert/strict"
import path from "node:path"
import { describe, test } from "node:test"

import { PROJECT_ROOT, readText, runBinary } from "./project"

type AppleModule = {
  pods: { podName: string }[]
  modules: { class: string }[]
  appDelegateSubscribers: string[]
}

type AndroidModule = {
  projects: { modules: { classifier: string }[]; packages: string[] }[]
}

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, "modules", "media-capture")

function runAutolinking<Output>(...args: string[]): Output {
  return JSON.parse(runBinary("expo-modules-autolinking", [...args, "--json"]))
}

function resolveMediaCapture<Module>(platform: "apple" | "android"): Module {
  const { modules } = runAutolinking<{
    modules: (Module & { packageName: string })[]
  }>("resolve", "--platform", platform)
  const module = modules.find(
    ({ packageName }) => packageName === "media-capture",
  )
  assert.ok(module, `Autolinking did not resolve media-capture for ${platform}`)
  return module
}

describe("autolinking", () => {
  test("no native module is installed twice", () => {
    const { duplicates } = runAutolinking<{ duplicates: unknown[] }>("verify")
    assert.deepEqual(duplicates, [])
  })

  test("iOS links the media-capture pod", () => {
    const { pods } = resolveMediaCapture<AppleModule>("apple")
    assert.deepEqual(
      pods.map((pod) => pod.podName),
      ["MediaCapture"],
    )
  })

  test("iOS registers Swift classes that exist", () => {
    const { modules, appDelegateSubscribers } =
      resolveMediaCapture<AppleModule>("apple")
    const classNames = [
      ...modules.map((module) => module.class),
      ...appDelegateSubscribers,
    ]
    assert.deepEqual(classNames, [
      "MediaCaptureModule",
      "AudioSessionSubscriber",
    ])
    for (const className of classNames) {
      assert.match(
        readText(MODULE_DIRECTORY, "ios", `${className}.swift`),
        new RegExp(`public class ${className}\\b`),
      )
    }
  })

  test("Android registers the module and the audio setup package", () => {
    const { projects } = resolveMediaCapture<AndroidModule>("android")
    const classNames = projects.flatMap((project) => [
      ...project.modules.map((module) => module.classifier),
      ...project.packages,
    ])
    assert.deepEqual(classNames, [
      "app.sunpatch.mediacapture.MediaCaptureModule",
      "app.sunpatch.mediacapture.MediaCapturePackage",
    ])
  })

  for (const platform of ["ios", "android"]) {
    test(`${platform} links the WebRTC and TensorFlow Lite libraries`, () => {
      const { dependencies } = runAutolinking<{ dependencies: object }>(
        "react-native-config",
        "--platform",
        platform,
      )
      assert.ok("react-native-webrtc" in dependencies)
      assert.ok("react-native-fast-tflite" in dependencies)
      assert.ok("react-native-nitro-modules" in dependencies)
    })
  }
})
