import { execFileSync } from "node:child_process"

/** Decodes an image to `width` x `height` luma values from 0 to 255. */
export function decodeLuma(bytes: Buffer, width = 64, height = 36): number[] {
  const filter = `scale=${width}:${height}:flags=area,format=gray`
  return [
    ...execFileSync(
      "ffmpeg",
      ["-v", "error", "-i", "-", "-vf", filter, "-f", "rawvideo", "-"],
      { input: bytes },
    ),
  ]
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

export function computeMeanDifference(
  first: number[],
  second: number[],
): number {
  return computeMean(
    first.map((value, index) => Math.abs(value - (second[index] ?? NaN))),
  )
}
