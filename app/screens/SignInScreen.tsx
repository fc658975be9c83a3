import { Brand } from "@/components/Auth/Brand"
import { EmailForm } from "@/components/Auth/EmailForm"
import { Hero } from "@/components/Illustrations/Hero"
import { RoomScene } from "@/components/Illustrations/RoomScene"
import { Button } from "@/components/Ui/Button"
import { IconButton } from "@/components/Ui/IconButton"
import { Screen } from "@/components/Ui/Screen"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, useIsWideLayout } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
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
    <Screen header={header} width={isWide ? "wide" : "narrow"}>
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.scene}>
            <RoomScene />
          </View>
        )}
        <View style={[styles.form, isWide && styles.wideForm]}>
          {!isWide && <Hero />}
          <View style={styles.introduction}>
            <Text role="heading" variant="title">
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
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  columns: { flexGrow: 1, flexDirection: "row", gap: 2 * SPACING.xl },
  scene: {
    flex: 3,
    aspectRatio: 7 / 6,
    alignSelf: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  form: { flex: 2, gap: SPACING.lg },
  wideForm: { alignSelf: "center" },
  introduction: { gap: SPACING.sm },
})
