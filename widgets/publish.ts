import { sendRequest } from "@/api/client"
import { ApiError } from "@/api/errors"
import type { Station } from "@/api/schema"
import { getPreference } from "@/stores/preferences"
import { getToken } from "@/stores/tokens"
import { getDeviceLocale, i18n, loadLocale } from "@/utils/i18n/i18n"
import { isLocale, type Locale } from "@/utils/i18n/locales"
import { getFormatters } from "@/utils/i18n/useFormatters"
import { buildSummary } from "./buildSummary"
import { getReading, storeReading } from "./reading"
import { SURFACES } from "./surfaces"

let latestPublication = Promise.resolve()

/** A background task renders no screen, so no locale may have been applied. */
function getSummaryLocale(): Locale {
  if (isLocale(i18n.language)) return i18n.language
  return getPreference("localeOverride") ?? getDeviceLocale()
}

function logFailure(error: unknown): void {
  console.warn("Publishing the glance summary failed", error)
}

async function sendSummary(): Promise<void> {
  const locale = getSummaryLocale()
  await loadLocale(locale)
  const summary = buildSummary({
    isSignedIn: getToken("owner") !== null,
    reading: getReading(),
    nowMs: Date.now(),
    locale,
    t: i18n.getFixedT(locale),
    formatters: getFormatters(locale),
  })
  await Promise.all(
    SURFACES.map((surface) => surface.showSummary(summary).catch(logFailure)),
  )
}

/** Sends the stored reading to every surface. Calls run in order, so the newest state is sent last. */
export function publishGlance(): Promise<void> {
  latestPublication = latestPublication.then(sendSummary).catch(logFailure)
  return latestPublication
}

/**
 * Fetches and stores a reading, and waits until it is published. Resolves with
 * false if there is no token or the request fails; the old reading then expires.
 */
export async function refreshGlance(): Promise<boolean> {
  const token = getToken("owner")
  if (token === null) return false
  const requestedAtMs = Date.now()
  const previousUpdatedAtMs = getReading()?.updatedAtMs
  try {
    const stations = await sendRequest<Station[]>("owner", { url: "/stations" })
    // A reading that was stored during the request may be newer than the response.
    if (getReading()?.updatedAtMs === previousUpdatedAtMs)
      storeReading(token, stations, requestedAtMs)
    return true
  } catch (error) {
    if (error instanceof ApiError) return false
    throw error
  } finally {
    // The system may suspend a background task as soon as it returns.
    await latestPublication
  }
}
