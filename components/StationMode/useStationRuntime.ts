import { reportTimeZone } from "@/api/pairing"
import type { Station } from "@/api/schema"
import {
  createSocket,
  createStreamingDependencies,
  runSocket,
} from "@/api/socket"
import type { SocketClient } from "@/api/SocketClient"
import { playAudioFile } from "@/media/audioFilePlayer"
import { readBatteryStatus } from "@/media/battery"
import { camera } from "@/media/camera"
import { captureJpeg } from "@/media/frameCapture"
import { openLumaReader } from "@/media/lumaReader"
import { startPcmCapture } from "@/media/pcmCapture"
import { loadSoundModel } from "@/media/soundModel"
import { ThumbnailStore } from "@/monitoring/events/ThumbnailStore"
import { ScheduleRunner } from "@/monitoring/schedules/ScheduleRunner"
import { StationRuntime } from "@/monitoring/StationRuntime"
import { fileStore } from "@/services/fileStore"
import {
  getPairedStation,
  pairingActions,
  STATION_CLIP_DIRECTORY,
  STATION_THUMBNAIL_DIRECTORY,
} from "@/stores/pairing"
import { createTokenStorage } from "@/stores/tokens"
import { ClipCache } from "@/streaming/station/ClipCache"
import { useEffect, useState } from "react"
import { useStore } from "zustand"

export interface RunningStation {
  socket: SocketClient
  runtime: StationRuntime
  scheduleRunner: ScheduleRunner
}

function createStation(token: string): RunningStation {
  const socket = createSocket("station", token)
  const storage = createTokenStorage("station", token)
  socket.events.on("open", reportTimeZone)
  const scheduleRunner = new ScheduleRunner({
    ...createStreamingDependencies(socket),
    storage,
    getStation: getPairedStation,
    storeStation: pairingActions.updateStation,
  })
  const runtime = new StationRuntime({
    ...createStreamingDependencies(socket),
    camera,
    readBatteryStatus,
    captureJpeg,
    playAudioFile,
    clipCache: new ClipCache(fileStore, STATION_CLIP_DIRECTORY),
    thumbnails: new ThumbnailStore(fileStore, STATION_THUMBNAIL_DIRECTORY),
    startPcmCapture,
    loadSoundModel,
    openLumaReader,
    storage,
  })
  return { socket, scheduleRunner, runtime }
}

/** Runs this device as a Station while the component is mounted. Key the component by `token`. */
export function useStationRuntime(
  token: string,
  { cameraFacing, monitoring, locked, motionSensitivity }: Station,
): RunningStation {
  const [station] = useState(() => createStation(token))
  const { socket, scheduleRunner, runtime } = station

  useEffect(() => {
    pairingActions.setStationModeActive(true)
    scheduleRunner.start()
    runtime.start()
    const stopSocket = runSocket(socket)
    return () => {
      scheduleRunner.stop()
      runtime.stop()
      // A reload or a crash does not run this, so the Station then reads Reconnecting.
      socket.send({ type: "station_stop" })
      stopSocket()
    }
  }, [socket, scheduleRunner, runtime])

  useEffect(() => runtime.camera.start(cameraFacing), [runtime, cameraFacing])

  // A tab that another has replaced would report the same Events again.
  const isReplaced = useStore(socket.statusStore) === "replaced"
  useEffect(() => {
    const isEnabled = monitoring && !locked && !isReplaced
    runtime.monitor.applySettings({ isEnabled, motionSensitivity })
  }, [runtime, monitoring, locked, isReplaced, motionSensitivity])

  return station
}
