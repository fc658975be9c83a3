import { applyLocale } from "@/utils/i18n/i18n"
import { renderHook } from "@testing-library/react-native"
import { ApiError } from "../errors"
import { useErrorMessage } from "../useErrorMessage"

test("the clip limit's message says to delete a clip", async () => {
  await applyLocale("en")
  const { result } = renderHook(useErrorMessage)
  expect(result.current(new ApiError("clip_limit_reached"))).toBe(
    "This account has no room for another clip. Delete one first.",
  )
})
