import { FakeCamera } from "@/test/fakes/FakeCamera"
import { CameraSupervisor } from "../CameraSupervisor"

let camera
let checkEncoderProgress
let supervisor

const getStatus = () => supervisor.store.getState().status
const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs)

async function startCamera(facing = "back") {
  supervisor.start(facing)
  await advanceTime()
}

beforeEach(() => {
  jest.useFakeTimers()
  camera = new FakeCamera()
  checkEncoderProgress = jest.fn(async () => false)
  supervisor = new CameraSupervisor(camera, checkEncoderProgress)
})

afterEach(() => supervisor.stop())

test("keeps a working camera open", async () => {
  await startCamera()
  await advanceTime(60_000)
  expect(getStatus()).toBe("running")
  expect(camera.open).toHaveBeenCalledTimes(1)
})

test("closes the camera when it switches to the other", async () => {
  await startCamera("back")
  await startCamera("front")
  expect(camera.captures[0].close).toHaveBeenCalled()
  expect(camera.open).toHaveBeenLastCalledWith("front")
})

test("closes a camera that opens after stop", async () => {
  supervisor.start("back")
  supervisor.stop()
  await advanceTime()
  expect(camera.captures[0].close).toHaveBeenCalled()
  expect(supervisor.store.getState().capture).toBeNull()
})

test("reopens the same camera when its frames stop", async () => {
  await startCamera("front")
  camera.hasFrames = false
  await advanceTime(2000)
  expect(camera.open.mock.calls).toEqual([["front"], ["front"]])
})

test("stays unavailable until a reopened camera delivers a frame", async () => {
  await startCamera()
  camera.hasFrames = false
  await advanceTime(2000)
  expect(getStatus()).toBe("unavailable")
  camera.hasFrames = true
  await advanceTime(1000)
  expect(getStatus()).toBe("running")
})

test("does not restart a camera whose frames are being encoded", async () => {
  await startCamera()
  camera.hasFrames = false
  checkEncoderProgress.mockResolvedValue(true)
  await advanceTime(10_000)
  expect(camera.open).toHaveBeenCalledTimes(1)
})

test("retries until another app releases the camera", async () => {
  camera.failureReason = "unavailable"
  await startCamera()
  await advanceTime(60_000)
  camera.failureReason = null
  await advanceTime(3000)
  expect(getStatus()).toBe("running")
})

test.each(["denied", "insecure_context"])(
  "does not open the camera again while the status is %s",
  async (reason) => {
    camera.failureReason = reason
    await startCamera()
    await advanceTime(60_000)
    expect(getStatus()).toBe(reason)
    expect(camera.open).toHaveBeenCalledTimes(1)
  },
)

test("starts once the permission is granted", async () => {
  camera.failureReason = "denied"
  await startCamera()
  camera.failureReason = null
  await advanceTime(2000)
  expect(getStatus()).toBe("running")
})
