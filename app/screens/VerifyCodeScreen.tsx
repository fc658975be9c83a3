import { useVerifyCode } from "@/api/auth"
import { CodeForm } from "@/components/Auth/CodeForm"
import { ResendButton } from "@/components/Auth/ResendButton"
import { Footnote } from "@/components/Ui/Footnote"
import { StackHeader } from "@/components/Ui/Header"
import { Row } from "@/components/Ui/Row"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { Text } from "@/components/Ui/Text"
import { useSentCode } from "@/stores/signIn"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { RedirectToStart } from "../navigation/RedirectToStart"

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation()
  const sentCode = useSentCode()
  const verifyCode = useVerifyCode()
  if (sentCode === null) return <RedirectToStart />

  const { email } = sentCode
  return (
    <Screen header={<StackHeader title={t("verify.title")} />}>
      <Text color="onSurfaceVariant">{t("verify.description")}</Text>
      <Section>
        <Row icon="mail" iconTone="primary" title={email} />
      </Section>
      <CodeForm
        key={sentCode.resendAtMs}
        label={t("verify.codeLabel")}
        submitLabel={t("verify.submit")}
        autoFocus
        request={verifyCode}
        onSubmit={(code) => verifyCode.mutate({ email, code })}
      />
      <ResendButton sentCode={sentCode} onResent={verifyCode.reset} />
      <Footnote icon="info" text={t("verify.spamHint")} isCentered />
    </Screen>
  )
}
