import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import path from "node:path"
import { FIXTURE_DIRECTORY, runCachedFfmpeg } from "./fakeMedia"

export const FOOTAGE_PATH = path.join(FIXTURE_DIRECTORY, "dog_hallway_loop.mp4")
const FRAME_COUNT = 100
/** A digit is a grey patch with this many levels per unit, far more than compression changes. */
const LEVEL_STEP = 20
const BLACK_LEVEL = 30

function convertFootage(ffmpegArgs: string[], extension: string): string {
  return runCachedFfmpeg(
    ["-stream_loop", "-1", "-i", FOOTAGE_PATH, ...ffmpegArgs],
    extension,
    readFileSync(FOOTAGE_PATH),
  )
}

/** Returns the path of camera footage whose top left quarter shows each frame's index as two patches. */
export function prepareNumberedVideo(
  height: number,
  frameRate: number,
): string {
  const digit = "if(lt(X,W/2),floor(N/10),mod(N,10))"
  const filter = [
    `[0]scale=-2:${height},fps=${frameRate}[footage]`,
    `color=s=${(height * 4) / 9}x${height / 4}:r=${frameRate},format=yuv420p,geq=lum='${BLACK_LEVEL}+${LEVEL_STEP}*${digit}':cb=128:cr=128[index]`,
    "[footage][index]overlay,format=yuv420p",
  ].join(";")
  return convertFootage(
    ["-filter_complex", filter, "-frames:v", String(FRAME_COUNT)],
    "y4m",
  )
}

/** Returns the path of a 60 s segment as a phone records it. Sensor noise fills the bitrate. */
export function prepareSegmentFile(): string {
  return convertFootage(
    [
      ...["-f", "lavfi", "-i", "anoisesrc=a=0.01:r=16000", "-t", "60"],
      ...["-map", "0:v", "-map", "1:a"],
      ...["-vf", "fps=15,scale=960:540,noise=alls=4:allf=t"],
      ...["-c:v", "libx264", "-preset", "superfast", "-bf", "0", "-g", "30"],
      ...["-b:v", "600k", "-c:a", "aac", "-b:a", "48k"],
    ],
    "mp4",
  )
}

function decodeVideo(filePath: string, filter: string): Buffer {
  return execFileSync(
    "ffmpeg",
    [
      ...["-v", "fatal", "-xerror", "-i", filePath, "-an", "-vf", filter],
      ...["-fps_mode", "passthrough", "-f", "rawvideo", "-"],
    ],
    { maxBuffer: 100_000_000 },
  )
}

/** Decodes a recording of `prepareNumberedVideo`, and returns the camera's index of each frame. */
export function readFrameIndices(filePath: string): number[] {
  const filter =
    "crop=iw/4:ih/8:0:ih/16,scale=16:2:flags=area,format=yuv420p,extractplanes=y"
  const pixels = decodeVideo(filePath, filter)
  const readDigit = (offset: number): number =>
    Math.round((pixels[offset]! - BLACK_LEVEL) / LEVEL_STEP)
  return Array.from(
    { length: pixels.length / 32 },
    (_, index) => 10 * readDigit(32 * index + 3) + readDigit(32 * index + 12),
  )
}

/** Returns how many camera frames pass from one index to another. Negative if `to` is earlier. */
export function getFrameDistance(from: number, to: number): number {
  const halfCount = FRAME_COUNT / 2
  return ((to - from + FRAME_COUNT + halfCount) % FRAME_COUNT) - halfCount
}

/** Returns the mean difference, 0 to 255, between the right halves of a video and of the footage. */
export function compareWithFootage(filePath: string): number {
  const filter =
    "trim=end_frame=1,crop=iw/2:ih:iw/2:0,scale=4:4:flags=area,format=rgb24"
  const actual = decodeVideo(filePath, filter)
  const expected = decodeVideo(FOOTAGE_PATH, filter)
  const differences = [...expected].map((level, index) =>
    Math.abs(level - actual[index]!),
  )
  return differences.reduce((sum, each) => sum + each) / differences.length
}

export function probeVideo(filePath: string): {
  durationSec: number
  codecs: string[]
} {
  const entries = "format=duration:stream=codec_name"
  const { format, streams } = JSON.parse(
    execFileSync(
      "ffprobe",
      ["-v", "error", "-show_entries", entries, "-of", "json", filePath],
      { encoding: "utf8" },
    ),
  )
  return {
    durationSec: Number(format.duration),
    codecs: streams.map((stream: { codec_name: string }) => stream.codec_name),
  }
}
