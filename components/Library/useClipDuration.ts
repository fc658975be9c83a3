import { useFormatters } from "@/utils/i18n/useFormatters"

/** Returns a function that formats a clip's length, rounded and never as zero. */
export function useClipDuration(): (clip: { durationSec: number }) => string {
  const { formatTimer } = useFormatters()
  return ({ durationSec }) =>
    formatTimer(Math.max(1, Math.round(durationSec)) * 1000)
}
