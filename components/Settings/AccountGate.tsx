import { useAccount } from "@/api/account"
import type { Account } from "@/api/schema"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

interface AccountGateProps {
  title: string
  children(account: Account): ReactElement
}

/** Shows a screen's loading or error state until the account is known. */
export function AccountGate({
  title,
  children,
}: AccountGateProps): ReactElement {
  const { t } = useTranslation()
  const { data: account, error, refetch } = useAccount()
  if (account) return children(account)
  return (
    <Screen header={<StackHeader title={title} />}>
      {error ?
        <ErrorNotice
          title={t("account.errorTitle")}
          error={error}
          onRetry={() => void refetch()}
        />
      : <Skeleton style={styles.skeleton} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 120, borderRadius: RADIUS.card },
})
