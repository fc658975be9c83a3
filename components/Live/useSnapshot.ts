import { useLibraryMutation } from "@/api/library"
import { showErrorMessage } from "@/components/Ui/Toast"
import type { JpegOptions } from "@/media/captureTypes"
import { captureJpeg } from "@/media/frameCapture"
import { StorageFullError } from "@/services/fileStoreTypes"
import { saveSnapshot, type Snapshot } from "@/stores/snapshots"
import { playSuccessHaptic } from "@/utils/haptics"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

/** Above any stream's size, so that the frame keeps its full resolution. */
const SNAPSHOT_OPTIONS: JpegOptions = { maxDimension: 4096, quality: 0.92 }
const CONFIRMATION_DURATION_MS = 4000

export interface SnapshotControl {
  takeSnapshot(): void
  /** The snapshot just taken, for a few seconds. */
  confirmedSnapshot: Snapshot | undefined
}

export function useSnapshot(
  stationId: string,
  videoStream: MediaStream | null,
): SnapshotControl {
  const { t } = useTranslation()
  const { mutate, reset, data, isPending } = useLibraryMutation(
    async (accountId, track: MediaStreamTrack) =>
      saveSnapshot(
        accountId,
        stationId,
        await captureJpeg(track, SNAPSHOT_OPTIONS),
      ),
  )

  useEffect(() => {
    if (!data) return
    const timer = setTimeout(reset, CONFIRMATION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [data, reset])

  function takeSnapshot(): void {
    const track = videoStream?.getVideoTracks()[0]
    if (!track || isPending) return
    mutate(track, {
      onSuccess: playSuccessHaptic,
      onError: (error) => {
        const title =
          error instanceof StorageFullError ?
            t("errors.storageFull")
          : t("snapshots.failed")
        showErrorMessage(title)
      },
    })
  }

  return { takeSnapshot, confirmedSnapshot: data }
}
