import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readFileSync, renameSync } from "node:fs"
import path from "node:path"
import { REPOSITORY_ROOT } from "./paths"

export const TONE_DURATION_SEC = 3

export const FIXTURE_DIRECTORY = path.join(REPOSITORY_ROOT, "e2e/fixtures")
const FOOTAGE_FIXTURE = "dog_hallway_loop.mp4"
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "build/fake-media")

/** Returns the path of 1280x720, 30 fps footage that Chromium loops as its camera. */
export function prepareFakeVideo(fixture = FOOTAGE_FIXTURE): string {
  return convertFixture(fixture, "y4m", [
    "-vf",
    "scale=1280:720,fps=30,format=yuv420p",
  ])
}

/** Returns the path of the footage at 640x360 and 15 fps, which has an eighth of the pixel rate. */
export function prepareSmallFakeVideo(): string {
  return convertFixture(FOOTAGE_FIXTURE, "y4m", [
    "-vf",
    "scale=640:360,fps=15,format=yuv420p",
  ])
}

/** Returns the path of the small footage at a sixth of its brightness. */
export function prepareDimFakeVideo(): string {
  return convertFixture(FOOTAGE_FIXTURE, "y4m", [
    "-vf",
    "scale=640:360,fps=15,lutrgb=r=val/6:g=val/6:b=val/6,format=yuv420p",
  ])
}

/** Returns the path of a continuous tone. Its pitch sweeps, because noise suppression removes a steady one. */
export function prepareTone(extension: "wav" | "m4a" = "wav"): string {
  const source = `aevalsrc=0.5*sin(2*PI*900*t+250*sin(2*PI*2*t)):s=48000:d=${TONE_DURATION_SEC}`
  return runCachedFfmpeg(["-f", "lavfi", "-i", source], extension)
}

/** Returns the path of a JPEG of the footage's first frame. */
export function prepareStillFrame(): string {
  return convertFixture(FOOTAGE_FIXTURE, "jpg", [
    "-vf",
    "scale=640:360",
    "-frames:v",
    "1",
  ])
}

/** Returns the path of a sound, padded to 1 s, that Chromium loops as its microphone. */
export function prepareFakeAudio(fixture = "bark.wav"): string {
  return convertFixture(fixture, "wav", [
    "-af",
    "apad=whole_dur=1,aresample=48000",
  ])
}

/** Returns the path of a video, written beside `imagePath`, that shows the image on white. */
export function convertImageToVideo(imagePath: string): string {
  const outputPath = `${imagePath}.y4m`
  const filter = "scale=-2:360,pad=640:480:-1:-1:white,format=yuv420p"
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-i",
    imagePath,
    "-vf",
    filter,
    outputPath,
  ])
  return outputPath
}

function convertFixture(
  fixture: string,
  extension: string,
  ffmpegArgs: string[],
): string {
  const inputPath = path.resolve(FIXTURE_DIRECTORY, fixture)
  return runCachedFfmpeg(
    ["-i", inputPath, ...ffmpegArgs],
    extension,
    readFileSync(inputPath),
  )
}

/** Returns the output's path. ffmpeg runs again only if `ffmpegArgs` or `inputBytes` change. */
export function runCachedFfmpeg(
  ffmpegArgs: string[],
  extension: string,
  inputBytes = new Uint8Array(),
): string {
  const cacheKey = createHash("sha256")
    .update(inputBytes)
    .update(ffmpegArgs.join(" "))
    .digest("hex")
    .slice(0, 12)
  const outputPath = path.join(OUTPUT_DIRECTORY, `${cacheKey}.${extension}`)
  if (existsSync(outputPath)) return outputPath

  // The rename is atomic, so a parallel worker never reads a partial file.
  const temporaryPath = `${outputPath}.${process.pid}.${extension}`
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-y",
    ...ffmpegArgs,
    "-bitexact",
    temporaryPath,
  ])
  renameSync(temporaryPath, outputPath)
  return outputPath
}
