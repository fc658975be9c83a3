// Regenerates assets/images, assets/sounds and public/icon.png: npx tsx scripts/generate-assets.ts
import { chromium } from "@playwright/test"
import fs from "node:fs"
import path from "node:path"

type ImageSpecification = {
  fileName: string
  /** Defaults to assets/images. */
  directory?: string
  sizePx: number
  /** The side of the paw's view box as a fraction of `sizePx`. */
  pawScale: number
  /** The amber tile's corner radius as a fraction of `sizePx`; null draws no tile. */
  tileRadius: number | null
}

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets")
const IMAGES_DIRECTORY = path.join(ASSETS_DIRECTORY, "images")
const PUBLIC_DIRECTORY = path.join(__dirname, "..", "public")
const TILE_COLOR = "#FFB43C"
const PAW_COLOR = "#2A1B00"

// Android masks an adaptive icon to a circle of 66/108 of its side, and iOS
// rounds the corners of the opaque icon itself.
const IMAGES: ImageSpecification[] = [
  { fileName: "icon.png", sizePx: 1024, pawScale: 0.62, tileRadius: 0 },
  {
    fileName: "adaptive-icon.png",
    sizePx: 1024,
    pawScale: 0.42,
    tileRadius: null,
  },
  {
    fileName: "monochrome-icon.png",
    sizePx: 1024,
    pawScale: 0.42,
    tileRadius: null,
  },
  {
    fileName: "splash-icon.png",
    sizePx: 512,
    pawScale: 0.62,
    tileRadius: 0.28,
  },
  // Android's status bar uses only its alpha channel.
  {
    fileName: "notification-icon.png",
    sizePx: 96,
    pawScale: 0.92,
    tileRadius: null,
  },
  { fileName: "favicon.png", sizePx: 96, pawScale: 0.72, tileRadius: 0.24 },
  // An installed web app's icon, which may be masked to a circle of 80% of its side.
  {
    fileName: "icon.png",
    directory: PUBLIC_DIRECTORY,
    sizePx: 512,
    pawScale: 0.56,
    tileRadius: 0,
  },
]

const SAMPLE_RATE_HZ = 44_100
const CHIME_DURATION_SEC = 0.7
const CHIME_AMPLITUDE = 0.3
const ATTACK_SEC = 0.012
const DECAY_TIME_CONSTANT_SEC = 0.11
const FADE_OUT_SEC = 0.08
// E5, then C5: a falling major third.
const CHIME_NOTES = [
  { frequencyHz: 659.25, startSec: 0 },
  { frequencyHz: 523.25, startSec: 0.18 },
]

function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? ""
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, "chromium"))
    .find((candidate) => fs.existsSync(candidate))
}

function createImageHtml(image: ImageSpecification): string {
  const pawSvg = fs.readFileSync(
    require.resolve("lucide-static/icons/paw-print.svg"),
    "utf8",
  )
  const tileStyle =
    image.tileRadius === null ?
      ""
    : `background: ${TILE_COLOR}; border-radius: ${image.tileRadius * 100}%`
  return `<!doctype html>
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${tileStyle} }
      svg { width: ${image.pawScale * 100}vw; height: auto; color: ${PAW_COLOR} }
    </style>
    <div>${pawSvg}</div>`
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  try {
    const page = await browser.newPage()
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx })
      await page.setContent(createImageHtml(image))
      await page.screenshot({
        path: path.join(image.directory ?? IMAGES_DIRECTORY, image.fileName),
        omitBackground: image.tileRadius !== 0,
      })
    }
  } finally {
    await browser.close()
  }
}

function computeNoteSample(frequencyHz: number, elapsedSec: number): number {
  if (elapsedSec < 0) return 0
  const envelope =
    Math.min(1, elapsedSec / ATTACK_SEC) *
    Math.exp(-elapsedSec / DECAY_TIME_CONSTANT_SEC)
  const phase = 2 * Math.PI * frequencyHz * elapsedSec
  return envelope * (Math.sin(phase) + 0.15 * Math.sin(2 * phase))
}

function computeChimeSample(timeSec: number): number {
  const fadeOut = Math.min(1, (CHIME_DURATION_SEC - timeSec) / FADE_OUT_SEC)
  const mixedSample = CHIME_NOTES.reduce(
    (sum, note) =>
      sum + computeNoteSample(note.frequencyHz, timeSec - note.startSec),
    0,
  )
  return CHIME_AMPLITUDE * fadeOut * mixedSample
}

/** Encodes `samples`, each from -1 to 1, as a 16-bit mono PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const headerBytes = 44
  const sampleBytes = 2
  const wav = Buffer.alloc(headerBytes + samples.length * sampleBytes)
  wav.write("RIFF", 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write("WAVEfmt ", 8)
  wav.writeUInt32LE(16, 16) // Format chunk size
  wav.writeUInt16LE(1, 20) // PCM
  wav.writeUInt16LE(1, 22) // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  wav.writeUInt32LE(SAMPLE_RATE_HZ * sampleBytes, 28)
  wav.writeUInt16LE(sampleBytes, 32)
  wav.writeUInt16LE(sampleBytes * 8, 34)
  wav.write("data", 36)
  wav.writeUInt32LE(wav.length - headerBytes, 40)
  samples.forEach((sample, index) => {
    wav.writeInt16LE(
      Math.round(sample * 0x7fff),
      headerBytes + index * sampleBytes,
    )
  })
  return wav
}

function writeChime(): void {
  const samples = Array.from(
    { length: Math.round(CHIME_DURATION_SEC * SAMPLE_RATE_HZ) },
    (_, index) => computeChimeSample(index / SAMPLE_RATE_HZ),
  )
  fs.writeFileSync(
    path.join(ASSETS_DIRECTORY, "sounds", "connection-lost.wav"),
    encodeWav(samples),
  )
}

writeChime()
void writeImages()
