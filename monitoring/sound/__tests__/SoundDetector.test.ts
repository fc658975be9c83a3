import { createSamples } from "@/test/signals"
import { SoundDetector } from "../SoundDetector"
import { WindowBuffer } from "../WindowBuffer"

const ROOM_DB = -60
const LOUD_DB = -20
const NO_SCORES = [0, 0, 0]
const BARK_SCORES = [0.95, 0, 0]

let buffer
let detector
let model
let detections

const getTypes = () => detections.map(({ type }) => type)

async function feedWindows(
  durationSec,
  levelDb,
  { scores = NO_SCORES, isPlaybackActive = false } = {},
) {
  model.score = async () => Float32Array.from(scores)
  for (const window of buffer.addSamples(createSamples(durationSec, levelDb))) {
    detections.push(...(await detector.detectSounds(window, isPlaybackActive)))
  }
}

beforeEach(async () => {
  buffer = new WindowBuffer()
  model = {}
  detector = new SoundDetector(model)
  detections = []
  await feedWindows(5, ROOM_DB)
})

test.each([
  ["bark", [0.8, 0, 0]],
  ["meow", [0, 0.8, 0]],
  ["crash", [0.85, 0, 0.9]],
])("labels a %s by the highest score of 0.80 or more", async (type, scores) => {
  await feedWindows(0.5, LOUD_DB, { scores })
  expect(detections).toEqual([
    { type, confidence: expect.closeTo(Math.max(...scores)), durationSec: 0.5 },
  ])
})

test("reports a loud sound that scores 0.79 as generic", async () => {
  await feedWindows(0.5, LOUD_DB, { scores: [0.79, 0, 0] })
  await feedWindows(2, ROOM_DB)
  expect(detections).toEqual([
    { type: "sound", confidence: null, durationSec: 0.5 },
  ])
})

test("ignores a sound that is close to the noise floor", async () => {
  await feedWindows(1, ROOM_DB + 11)
  await feedWindows(2, ROOM_DB)
  expect(detections).toEqual([])
})

test("does not label silence, whatever the model scores", async () => {
  await feedWindows(1, -100)
  await feedWindows(2, -100, { scores: BARK_SCORES })
  expect(detections).toEqual([])
})

test("reports no generic sound for the unlabelled edges of a bark", async () => {
  await feedWindows(0.5, LOUD_DB)
  await feedWindows(0.5, LOUD_DB, { scores: BARK_SCORES })
  await feedWindows(1, LOUD_DB)
  await feedWindows(3, ROOM_DB)
  expect(getTypes()).toEqual(["bark"])
})

test("stops reporting a fan within its first Event", async () => {
  await feedWindows(30, LOUD_DB)
  expect(getTypes()).toContain("sound")
  detections = []
  await feedWindows(120, LOUD_DB)
  expect(detections).toEqual([])
})

test("labels a bark that is no louder than a fan", async () => {
  await feedWindows(40, LOUD_DB)
  await feedWindows(0.5, LOUD_DB, { scores: BARK_SCORES })
  expect(getTypes().at(-1)).toBe("bark")
})

test("ignores the Station's loudspeaker and its echo", async () => {
  await feedWindows(3, LOUD_DB, { scores: BARK_SCORES, isPlaybackActive: true })
  await feedWindows(1, LOUD_DB, { scores: BARK_SCORES })
  await feedWindows(4, ROOM_DB)
  expect(detections).toEqual([])
})
