import {
  createFrame,
  createFrameWithObject,
  createRandom,
  getRoomLuma,
} from "@/test/signals"
import { measureChangedRatio } from "../frameDifference"

const HIGH_SENSITIVITY_RATIO = 0.02
const room = createFrame(getRoomLuma)
const createLitRoom = (getGain) =>
  createFrame((x, y) => getRoomLuma(x, y) * getGain(x, y))

test("measures the share of the frame that an object covers", () => {
  expect(measureChangedRatio(room, createFrameWithObject(0.1))).toBeCloseTo(0.1)
})

test.each([
  ["a light that switches on", () => 2],
  ["a light that switches off", () => 0.1],
  ["an exposure step", () => 1.2],
  [
    "a lamp in one corner",
    (x, y) => 1 + 0.6 * Math.exp(-(x ** 2 + y ** 2) / 500),
  ],
])("ignores %s", (_, getGain) => {
  expect(measureChangedRatio(room, createLitRoom(getGain))).toBeLessThan(
    HIGH_SENSITIVITY_RATIO,
  )
})

test("ignores strong sensor noise in a dark room", () => {
  const random = createRandom(7)
  const createDarkFrame = () =>
    createFrame(
      (x, y) => getRoomLuma(x, y) / 5 + 20 * (random() + random() - 1),
    )
  expect(
    measureChangedRatio(createDarkFrame(), createDarkFrame()),
  ).toBeLessThan(HIGH_SENSITIVITY_RATIO)
})

test("ignores a rotation of the device", () => {
  const rotated = {
    ...createFrameWithObject(0.2),
    width: room.height,
    height: room.width,
  }
  expect(measureChangedRatio(room, rotated)).toBe(0)
})
