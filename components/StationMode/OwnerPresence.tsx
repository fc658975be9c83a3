import { AudioOutput } from "@/media/AudioOutput"
import { VideoView } from "@/media/VideoView"
import type { UplinkReceiverState } from "@/streaming/station/UplinkReceiver"
import { MEDIA_COLORS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

/** Plays the owner's voice, and covers the screen with their Face Cam. */
export function OwnerPresence({
  talkerStream,
  faceCamStream,
}: UplinkReceiverState): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {talkerStream && <AudioOutput stream={talkerStream} isMuted={false} />}
      {faceCamStream && (
        <View
          accessible
          role="img"
          aria-label={t("faceCam.title")}
          style={styles.faceCam}
        >
          <VideoView stream={faceCamStream} fit="cover" />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  faceCam: {
    ...StyleSheet.absoluteFill,
    backgroundColor: MEDIA_COLORS.backdrop,
  },
})
