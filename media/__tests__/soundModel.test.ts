import { loadTensorflowModel } from "react-native-fast-tflite"
import { loadSoundModel } from "../soundModel"

const MODEL_URI = "file:///cache/model.tflite"

jest.mock("@/assets/models/sound-classifier.tflite", () => 1)
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: MODEL_URI }),
    }),
  },
}))

/** Like the library, it has one input and one output tensor. It outputs the first three samples. */
function createInterpreter() {
  const inputTensor = new Float32Array(16_000)
  const outputTensor = new Float32Array(3)
  return {
    run: jest.fn(async ([input]) => {
      if (input.byteLength === inputTensor.byteLength) {
        inputTensor.set(new Float32Array(input))
      }
      await Promise.resolve()
      outputTensor.set(inputTensor.subarray(0, 3))
      return [outputTensor.buffer]
    }),
  }
}

function createWindow(value) {
  return new Float32Array(16_000).fill(value)
}

let interpreter

beforeEach(() => {
  interpreter = createInterpreter()
  jest.mocked(loadTensorflowModel).mockResolvedValue(interpreter)
})

test("loads the asset from a file URL, with no delegate", async () => {
  await loadSoundModel()

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: MODEL_URI }, [])
})

test("scores a window that is a view of a larger buffer", async () => {
  const model = await loadSoundModel()
  const samples = new Float32Array(24_000).fill(0.5, 8000)

  expect(await model.score(samples.subarray(8000))).toEqual(
    Float32Array.of(0.5, 0.5, 0.5),
  )
})

test("returns each window's own scores when calls overlap", async () => {
  const model = await loadSoundModel()
  const scores = await Promise.all([
    model.score(createWindow(0.25)),
    model.score(createWindow(0.5)),
  ])

  expect(scores.map(([bark]) => bark)).toEqual([0.25, 0.5])
})

test("rejects a window of another length", async () => {
  const model = await loadSoundModel()

  await expect(model.score(new Float32Array(8000))).rejects.toThrow("got 8000")
})

test("scores the next window after a failed run", async () => {
  const model = await loadSoundModel()
  interpreter.run.mockRejectedValueOnce(new Error("Invoke failed"))

  await expect(model.score(createWindow(0.25))).rejects.toThrow("Invoke failed")
  expect(await model.score(createWindow(1))).toEqual(Float32Array.of(1, 1, 1))
})
