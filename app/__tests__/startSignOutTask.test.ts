import { addUnrevokedToken } from "@/stores/unrevokedTokens"
import { FakeServer } from "@/test/fakes/FakeServer"
import { OWNER_TOKEN } from "@/test/fakes/routes"
import { resetState } from "@/test/resetState"
import * as BackgroundTask from "expo-background-task"
import { defineTask } from "expo-task-manager"
import { startSignOutTask } from "../startSignOutTask"

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}))

let server
let taskName
let executeTask

async function runTask() {
  const result = executeTask()
  await jest.advanceTimersByTimeAsync(100)
  return result
}

beforeAll(() => {
  startSignOutTask()
  ;[taskName, executeTask] = defineTask.mock.calls[0]
})

beforeEach(() => {
  resetState()
  server = FakeServer.install()
  addUnrevokedToken(OWNER_TOKEN)
})

test("is registered by an unconfirmed sign-out", () => {
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  })
})

test("revokes the token and unregisters itself", async () => {
  await runTask()
  expect(server.getRequests("POST /auth/sign-out")).toMatchObject([
    { token: OWNER_TOKEN },
  ])
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName)
})

test("stays registered while the server is unreachable", async () => {
  server.isReachable = false
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed)
  expect(BackgroundTask.unregisterTaskAsync).not.toHaveBeenCalled()
})
