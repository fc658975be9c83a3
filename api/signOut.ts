import { getToken, tokenActions } from "@/stores/tokens"
import {
  addUnrevokedToken,
  getUnrevokedTokens,
  removeUnrevokedToken,
  subscribeToUnrevokedTokens,
} from "@/stores/unrevokedTokens"
import { getRetryDelayMs } from "@/streaming/retryPolicy"
import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useEffect, useSyncExternalStore } from "react"
import { sendRequest } from "./client"
import { hasErrorCode } from "./errors"

/** Resolves to whether the server now refuses `token`, and so has removed its push registration. */
function revokeToken(token: string): Promise<boolean> {
  return sendRequest("anonymous", {
    method: "POST",
    url: "/auth/sign-out",
    headers: { Authorization: `Bearer ${token}` },
  }).then(
    () => true,
    (error) => hasErrorCode(error, "unauthorized"),
  )
}

/** Signs out even without a connection: the token is then revoked later. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const token = getToken("owner")
      if (token === null) return
      const isRevoked = await revokeToken(token)
      tokenActions.discardToken("owner", token)
      if (!isRevoked) addUnrevokedToken(token)
    },
  })
}

/** Makes one attempt for each unconfirmed sign-out. Resolves to whether none remains. */
export async function completeSignOuts(): Promise<boolean> {
  for (const token of getUnrevokedTokens()) {
    if (await revokeToken(token)) removeUnrevokedToken(token)
  }
  return getUnrevokedTokens().length === 0
}

/** Repeats the unconfirmed sign-outs while the component is mounted. */
export function useSignOutRetries(): void {
  const tokenCount = useSyncExternalStore(
    subscribeToUnrevokedTokens,
    () => getUnrevokedTokens().length,
  )

  useEffect(() => {
    if (tokenCount === 0) return
    let isStopped = false
    let timer: ReturnType<typeof setTimeout> | undefined

    async function runAttempt(failureCount: number): Promise<void> {
      if ((await completeSignOuts()) || isStopped) return
      timer = setTimeout(
        () => void runAttempt(failureCount + 1),
        getRetryDelayMs(failureCount),
      )
    }

    void runAttempt(0)
    return () => {
      isStopped = true
      clearTimeout(timer)
    }
  }, [tokenCount])
}
