import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"
import { applyDirection, requiresReload } from "../direction"

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }))
jest.spyOn(I18nManager, "allowRTL")
jest.spyOn(I18nManager, "forceRTL")

function setNativeDirection(isRTL: boolean): void {
  Object.assign(I18nManager, { isRTL })
}

beforeEach(async () => {
  setNativeDirection(false)
  await applyDirection("en")
  jest.clearAllMocks()
})

test("does not reload for the same direction", async () => {
  await applyDirection("de")
  expect(reloadAppAsync).not.toHaveBeenCalled()
})

test("requires a reload only for the other direction", () => {
  expect([requiresReload("de"), requiresReload("ar")]).toEqual([false, true])
})

test("forces right-to-left and reloads", async () => {
  await applyDirection("ar")
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true)
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

test("disallows right-to-left for a left-to-right locale on a right-to-left device", async () => {
  setNativeDirection(true)
  await applyDirection("en")
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false)
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

test("does not repeat a reload that had no effect", async () => {
  await applyDirection("ar")
  await applyDirection("ar")
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

test("requires a reload to change back", async () => {
  await applyDirection("ar")
  setNativeDirection(true)
  await applyDirection("ar")
  expect(requiresReload("en")).toBe(true)
})
