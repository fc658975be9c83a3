import { create } from "zustand"

export interface SentCode {
  email: string
  resendAtMs: number
}

/** Held here rather than in route parameters, which would put the address in a browser's URL. */
const useSignInStore = create<{ sentCode: SentCode | null }>(() => ({
  sentCode: null,
}))

export const useSentCode = (): SentCode | null =>
  useSignInStore(({ sentCode }) => sentCode)

export const signInActions = {
  recordSentCode(email: string, resendAfterSec: number): void {
    useSignInStore.setState({
      sentCode: { email, resendAtMs: Date.now() + resendAfterSec * 1000 },
    })
  },

  clearSentCode(): void {
    useSignInStore.setState({ sentCode: null })
  },
}
