import { act, render, renderHook, screen } from "@testing-library/react-native"
import { Trans } from "react-i18next"
import { Text } from "react-native"
import { loadCatalog } from "../catalogs"
import { applyLocale, getDeviceLocale, i18n, useLocale } from "../i18n"
import { LOCALES } from "../locales"
import { useFormatters } from "../useFormatters"

jest.mock("../catalogs")
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-AT" }, { languageTag: "ar-EG" }],
  getCalendars: () => [{ uses24hourClock: true }],
}))

const CATALOG = {
  offline: "{{name, isolate}} is offline",
  joined: "<strong>{{name, isolate}}</strong> joined",
  total: "{{count, number}}",
}
const translateKey = i18n.t as unknown as (
  key: keyof typeof CATALOG,
  values: object,
) => string

beforeEach(async () => {
  LOCALES.forEach((locale) => i18n.removeResourceBundle(locale, "common"))
  jest.mocked(loadCatalog).mockReset().mockResolvedValue(CATALOG)
  await applyLocale("fr")
})

test("getDeviceLocale matches the device's first language", () => {
  expect(getDeviceLocale()).toBe("de")
})

test("applyLocale loads only the requested locale", () => {
  expect(jest.mocked(loadCatalog).mock.calls).toEqual([["fr"]])
})

test("a failed load rejects and keeps the active locale", async () => {
  jest.mocked(loadCatalog).mockRejectedValueOnce(new Error("network error"))
  await expect(applyLocale("ja")).rejects.toThrow("network error")
  expect(i18n.language).toBe("fr")
})

test("the latest of overlapping calls wins", async () => {
  await Promise.all([applyLocale("ja"), applyLocale("fr")])
  expect(i18n.language).toBe("fr")
})

test("useLocale follows applyLocale", async () => {
  const { result } = renderHook(useLocale)
  await act(() => applyLocale("pt-PT"))
  expect(result.current).toBe("pt-PT")
})

test("useFormatters follows the locale and the device's region", async () => {
  const { result } = renderHook(useFormatters)
  await act(() => applyLocale("ar"))
  expect(result.current.formatNumber(12)).toBe("١٢")
})

test("the number format follows the device's region", async () => {
  await applyLocale("ar")
  expect(translateKey("total", { count: 12 })).toBe("١٢")
})

test("the isolate format wraps a value in a right-to-left locale", async () => {
  await applyLocale("he")
  expect(translateKey("offline", { name: "Room\u2069 2" })).toBe(
    "\u2068Room 2\u2069 is offline",
  )
})

describe.each([
  "$t(total)",
  "{{name}}",
  "<b>",
  "</strong>",
  "Tom & Jerry's",
  "&lt;",
  "$&",
])("the name %s", (name) => {
  test("stays text in t()", () => {
    expect(translateKey("offline", { name })).toBe(`${name} is offline`)
  })

  test("stays text in <Trans>", () => {
    render(
      <Text>
        <Trans
          i18nKey={"joined" as never}
          values={{ name }}
          components={{ strong: <Text /> }}
        />
      </Text>,
    )
    expect(screen.getByText(`${name} joined`)).toBeTruthy()
  })
})
