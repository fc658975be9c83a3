import type { Station } from "@/api/schema"
import { createSegmentUpload } from "@/api/segmentUpload"
import type { RunningStation } from "@/components/StationMode/useStationRuntime"
import { startSegmentRecorder } from "@/media/segmentRecorder"
import {
  CloudRecorder,
  type CloudRecorderState,
} from "@/monitoring/recording/CloudRecorder"
import { SegmentQueue } from "@/monitoring/recording/SegmentQueue"
import { fileStore } from "@/services/fileStore"
import { STATION_SEGMENT_DIRECTORY } from "@/stores/pairing"
import { getToken } from "@/stores/tokens"
import { createId } from "@/utils/ids"
import { useEffect, useState } from "react"
import { useStore } from "zustand"

function createCloudRecorder(stationId: string, token: string): CloudRecorder {
  return new CloudRecorder({
    startSegmentRecorder,
    uploadSegment: createSegmentUpload(stationId, token),
    queue: new SegmentQueue({
      fileStore,
      directory: STATION_SEGMENT_DIRECTORY,
      createId,
      isPaired: () => getToken("station") === token,
    }),
  })
}

/** Records and uploads while the component is mounted. Key the component by `token`. */
export function useCloudRecorder(
  token: string,
  { id, premium, recording, monitoring, locked }: Station,
  { socket, runtime }: Pick<RunningStation, "socket" | "runtime">,
): CloudRecorderState {
  const [recorder] = useState(() => createCloudRecorder(id, token))

  useEffect(() => {
    function updateRecorder(): void {
      // A tab that another has replaced would record the same minutes twice.
      const isReplaced = socket.statusStore.getState() === "replaced"
      recorder.update({
        station: { premium, recording, monitoring, locked },
        capture: isReplaced ? null : runtime.camera.store.getState().capture,
        isWatched: runtime.host.watcherStore.getState().length > 0,
      })
    }
    updateRecorder()
    // Not through a render, because the recorder must stop before the camera closes.
    const unsubscribers = [
      runtime.camera.store.subscribe(updateRecorder),
      runtime.host.watcherStore.subscribe(updateRecorder),
      socket.statusStore.subscribe(updateRecorder),
    ]
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
  }, [recorder, socket, runtime, premium, recording, monitoring, locked])

  useEffect(() => {
    const restartUpload = (): void => recorder.uploader.restartUpload()
    socket.events.on("open", restartUpload)
    return () => {
      socket.events.off("open", restartUpload)
      recorder.stop()
    }
  }, [recorder, socket])

  return useStore(recorder.store)
}
