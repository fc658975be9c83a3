import {
  appendLevel,
  LevelMeter,
  SILENT_LEVELS,
} from "@/components/Ui/LevelMeter"
import type { PeerMessage } from "@/streaming/peerMessages"
import type { StationLink } from "@/streaming/viewer/StationLink"
import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** The room's sound level. It is flat while not connected, so that old sound never looks live. */
export function SoundMeter({
  link,
  isConnected,
}: {
  link: StationLink
  isConnected: boolean
}): ReactElement {
  const { t } = useTranslation()
  const [levels, setLevels] = useState(SILENT_LEVELS)

  useEffect(() => {
    if (!isConnected) return
    function handleMessage(message: PeerMessage): void {
      if (message.type !== "sound_level") return
      setLevels((previousLevels) =>
        appendLevel(previousLevels, 20 * Math.log10(message.level)),
      )
    }
    link.events.on("message", handleMessage)
    return () => {
      link.events.off("message", handleMessage)
      setLevels(SILENT_LEVELS)
    }
  }, [link, isConnected])

  return <LevelMeter levels={levels} label={t("live.soundLevel")} />
}
