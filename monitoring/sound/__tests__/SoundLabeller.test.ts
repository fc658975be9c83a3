import { SoundLabeller } from "../SoundLabeller"
import { HOP_LENGTH, WINDOW_LENGTH } from "../WindowBuffer"

const STEP_LENGTH = 1000
const HOP_COUNT = 5
/** By step. Only the first five average 0.80 or more. */
const MEOW_SCORES = [0.85, 0.8, 0.95, 0.85, 0.8, 0.7, 0.7, 0.6, 0.6]

/** Each sample's value is its index in the stream, so a window's first sample is its start. */
const createWindow = (start) =>
  Float32Array.from({ length: WINDOW_LENGTH }, (_, index) => start + index)

/** Returns a model whose meow score is `stepScores` from `firstStep` on, and otherwise 0. */
function createModel(stepScores, firstStep) {
  const score = jest.fn(async ([start]) =>
    Float32Array.of(0, stepScores[start / STEP_LENGTH - firstStep] ?? 0, 0),
  )
  return { score }
}

async function listLabels(model) {
  const labeller = new SoundLabeller(model)
  const labels = []
  for (let index = 0; index < HOP_COUNT; index++) {
    labels.push(await labeller.findLabel(createWindow(index * HOP_LENGTH)))
  }
  return labels.filter(Boolean)
}

test.each([8, 9, 10, 11, 12, 13, 14, 15])(
  "labels a meow that starts at step %d with its best average",
  async (firstStep) => {
    expect(
      await listLabels(createModel(MEOW_SCORES, firstStep)),
    ).toContainEqual({
      type: "meow",
      confidence: expect.closeTo(0.85),
      durationSec: 0.5,
    })
  },
)

test("gives no label to a sound that scores high at one offset only", async () => {
  const model = createModel([0.6, 0.6, 0.99, 0.6, 0.6], 14)
  expect(await listLabels(model)).toEqual([])
})

test("scores each window once while the scores are low", async () => {
  const model = createModel(Array(40).fill(0.49), 0)
  await listLabels(model)
  expect(model.score).toHaveBeenCalledTimes(HOP_COUNT)
})

test("joins a skipped window and the next into contiguous samples", async () => {
  const model = createModel([0.7], 8)
  const labeller = new SoundLabeller(model)
  labeller.skipWindow(createWindow(0))
  await labeller.findLabel(createWindow(HOP_LENGTH))
  expect(model.score).toHaveBeenLastCalledWith(createWindow(7 * STEP_LENGTH))
})

test("averages no score from before a skipped window", async () => {
  const labeller = new SoundLabeller(createModel(Array(19).fill(1), 0))
  await labeller.findLabel(createWindow(0))
  labeller.skipWindow(createWindow(2 * HOP_LENGTH))
  expect(await labeller.findLabel(createWindow(3 * HOP_LENGTH))).toBeNull()
})
