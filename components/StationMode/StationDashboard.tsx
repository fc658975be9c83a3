import type { Station } from "@/api/schema"
import { StationRecordingStatus } from "@/components/Recordings/StationRecordingStatus"
import { useCloudRecorder } from "@/components/Recordings/useCloudRecorder"
import { BatteryChip } from "@/components/Station/BatteryChip"
import { MonitoringSwitch } from "@/components/Station/MonitoringSwitch"
import { Banner } from "@/components/Ui/Banner"
import { Card } from "@/components/Ui/Card"
import { useWakeLock } from "@/media/useWakeLock"
import { VideoView } from "@/media/VideoView"
import {
  CONTENT_WIDTH,
  MEDIA_COLORS,
  SPACING,
  useIsPhoneLandscape,
} from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { HoldToExitButton } from "./HoldToExitButton"
import { OwnerPresence } from "./OwnerPresence"
import { StationBadge } from "./StationBadge"
import { StationBlockedScreen } from "./StationBlockedScreen"
import { StationClock } from "./StationClock"
import { useStationRuntime } from "./useStationRuntime"

interface StationDashboardProps {
  token: string
  station: Station
  onExit(): void
}

export function StationDashboard({
  token,
  station,
  onExit,
}: StationDashboardProps): ReactElement {
  const { t } = useTranslation()
  const { socket, scheduleRunner, runtime } = useStationRuntime(token, station)
  const recorderState = useCloudRecorder(token, station, { socket, runtime })
  const socketStatus = useStore(socket.statusStore)
  const { status: cameraStatus, capture } = useStore(runtime.camera.store)
  const battery = useStore(runtime.batteryStore)
  const watcherNames = useStore(runtime.host.watcherStore)
  const { talkerStream, faceCamStream } = useStore(runtime.uplink.store)
  const isClipPlaying = useStore(runtime.clips.isPlayingStore)
  const soundStatus = useStore(runtime.monitor.sound.statusStore)
  const isPhoneLandscape = useIsPhoneLandscape()
  useWakeLock()

  if (socketStatus === "replaced") {
    return (
      <StationBlockedScreen
        reason="replaced"
        onRetry={() => socket.verifyConnection()}
        onExit={onExit}
      />
    )
  }
  if (cameraStatus === "denied" || cameraStatus === "insecure_context") {
    return (
      <StationBlockedScreen
        reason={cameraStatus}
        onRetry={() => runtime.camera.start()}
        onExit={onExit}
      />
    )
  }

  return (
    <View style={styles.screen}>
      {/* Android does not order two video surfaces, so the preview yields to Face Cam. */}
      {capture && !faceCamStream && (
        <VideoView stream={capture.stream} fit="cover" />
      )}
      <SafeAreaView style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.chips}>
            <StationBadge
              socketStatus={socketStatus}
              cameraStatus={cameraStatus}
              isLocked={station.locked}
            />
            {battery && <BatteryChip battery={battery} />}
          </View>
          <View style={[styles.body, isPhoneLandscape && styles.landscapeBody]}>
            <StationClock
              stationName={station.name}
              watcherNames={watcherNames}
            />
            <View
              style={[
                styles.controls,
                isPhoneLandscape && styles.landscapeControls,
              ]}
            >
              <StationRecordingStatus station={station} {...recorderState} />
              {talkerStream && (
                <Banner
                  tone="success"
                  icon="mic"
                  title={t("stationMode.talking")}
                />
              )}
              {isClipPlaying && (
                <Banner
                  tone="success"
                  icon="music"
                  title={t("stationMode.clipPlaying")}
                />
              )}
              {station.locked && (
                <Banner
                  tone="info"
                  icon="lock"
                  title={t("station.lockedDescription")}
                />
              )}
              {cameraStatus === "unavailable" && (
                <Banner
                  tone="warning"
                  icon="video-off"
                  title={t("stationMode.cameraUnavailable")}
                />
              )}
              {capture?.audioTrack === null && (
                <Banner
                  tone="warning"
                  icon="mic-off"
                  title={t("stationMode.noMicrophone")}
                />
              )}
              {soundStatus === "unavailable" && (
                <Banner
                  tone="warning"
                  icon="mic-off"
                  title={t("stationMode.cannotHear")}
                />
              )}
              {battery?.batteryPct != null && !battery.charging && (
                <Banner
                  tone="primary"
                  icon="plug-zap"
                  title={t("stationMode.unplugged")}
                />
              )}
              <Card>
                <MonitoringSwitch
                  isOn={station.monitoring}
                  onChange={(isOn) => scheduleRunner.setMonitoring(isOn)}
                />
              </Card>
              <HoldToExitButton onExit={onExit} />
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
      <OwnerPresence
        talkerStream={talkerStream}
        faceCamStream={faceCamStream}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MEDIA_COLORS.backdrop },
  scrim: { flex: 1, backgroundColor: MEDIA_COLORS.scrim },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen },
  chips: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  body: { flexGrow: 1, gap: SPACING.lg },
  landscapeBody: { flexDirection: "row" },
  landscapeControls: { width: "50%" },
  controls: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: "center",
    gap: SPACING.md,
  },
})
