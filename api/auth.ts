import { signInActions } from "@/stores/signIn"
import { tokenActions } from "@/stores/tokens"
import { describeDevice, getTimeZone } from "@/utils/device"
import { getActiveLocale } from "@/utils/i18n/i18n"
import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { sendRequest } from "./client"
import type {
  CodeRequest,
  CodeResponse,
  SignInResponse,
  VerifyRequest,
} from "./schema"

type Credentials = Pick<VerifyRequest, "email" | "code">

export function useRequestCode(): UseMutationResult<
  CodeResponse,
  Error,
  string
> {
  return useMutation({
    mutationFn: (email) =>
      sendRequest<CodeResponse>("anonymous", {
        method: "POST",
        url: "/auth/code",
        data: { email, locale: getActiveLocale() } satisfies CodeRequest,
      }),
    onSuccess: ({ resendAfterSec }, email) =>
      signInActions.recordSentCode(email, resendAfterSec),
  })
}

export function useVerifyCode(): UseMutationResult<
  SignInResponse,
  Error,
  Credentials
> {
  return useMutation({
    mutationFn: (credentials) =>
      sendRequest<SignInResponse>("anonymous", {
        method: "POST",
        url: "/auth/verify",
        data: {
          ...credentials,
          ...describeDevice(),
          locale: getActiveLocale(),
          timeZone: getTimeZone(),
        } satisfies VerifyRequest,
      }),
    onSuccess: ({ token }) => {
      tokenActions.storeToken("owner", token)
      signInActions.clearSentCode()
    },
  })
}
