import { Brand } from "@/components/Auth/Brand"
import { EmailForm } from "@/components/Auth/EmailForm"
import { Hero } from "@/components/Illustrations/Hero"
import { Button } from "@/components/Ui/Button"
import { IconButton } from "@/components/Ui/IconButton"
import { Screen } from "@/components/Ui/Screen"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation()
  const header = (
    <View style={styles.header}>
      <Brand />
      <IconButton
        icon="languages"
        label={t("language.title")}
        onPress={() => navigation.navigate("Language")}
      />
    </View>
  )
  return (
    <Screen header={header}>
      <Hero />
      <View style={styles.introduction}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {t("signIn.title")}
        </Text>
        <Text color="onSurfaceVariant">{t("signIn.description")}</Text>
      </View>
      <EmailForm onCodeSent={() => navigation.navigate("VerifyCode")} />
      <Button
        variant="secondary"
        icon="video"
        label={t("stationPair.title")}
        onPress={() => navigation.navigate("StationPair")}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  introduction: { gap: SPACING.sm },
})
