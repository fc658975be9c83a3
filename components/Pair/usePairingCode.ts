import {
  cancelPairingCode,
  issuePairingCode,
  type IssuedPairingCode,
} from "@/api/pairing"
import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useEffect, useRef } from "react"

/**
 * Issues a code on mount, on each `mutate()`, when the limit rises before there is a code, and when a
 * Station is removed, which frees a slot or discards the device that used the code. Cancels it when
 * the screen closes.
 */
export function usePairingCode(
  stationCount: number,
  stationLimit = Infinity,
): UseMutationResult<IssuedPairingCode, Error, void> {
  const requestRef = useRef<Promise<IssuedPairingCode>>(null)
  const mutation = useMutation({
    mutationFn: () => {
      requestRef.current = issuePairingCode()
      return requestRef.current
    },
  })
  const { mutate, isSuccess } = mutation

  useEffect(() => {
    mutate()
    // Waits for the request, so that a code that arrives after the screen closed is cancelled too.
    return () =>
      void requestRef.current?.then(
        ({ id }) => cancelPairingCode(id),
        () => undefined,
      )
  }, [mutate])

  const previousRef = useRef({ stationCount, stationLimit })
  useEffect(() => {
    const previous = previousRef.current
    if (
      stationCount < previous.stationCount ||
      (stationLimit > previous.stationLimit && !isSuccess)
    )
      mutate()
    previousRef.current = { stationCount, stationLimit }
  }, [stationCount, stationLimit, isSuccess, mutate])

  return mutation
}
