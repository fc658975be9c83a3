import { VideoView } from "@/media/VideoView"
import { MEDIA_COLORS, RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

/** What Face Cam is showing on the Station. */
export function SelfView({ stream }: { stream: MediaStream }): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  return (
    <View
      accessible
      role="img"
      aria-label={t("faceCam.selfView")}
      style={[styles.frame, { borderColor: theme.primary }]}
    >
      <VideoView stream={stream} fit="cover" isSelfView />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: 78,
    height: 104,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.backdrop,
  },
})
