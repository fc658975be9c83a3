import { useAccount } from "@/api/account"
import { useNow } from "@/utils/useNow"

/** Returns the free seconds left this week, or null for a plan without a limit. */
export function useRemainingTalkSec(): number | null {
  const talkback = useAccount().data?.talkback
  const nowMs = useNow(60_000)
  if (talkback?.remainingSec == null) return null
  // The server does not announce the reset. The Station enforces the real figure.
  const isReset =
    talkback.remainingSec === 0 && nowMs >= Date.parse(talkback.resetsAt)
  return isReset ? talkback.weeklySec : talkback.remainingSec
}
