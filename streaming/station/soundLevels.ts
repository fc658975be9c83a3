import type { StationHost } from "./StationHost"

export const SOUND_LEVEL_INTERVAL_MS = 125

async function sendLevel({ watchingConnections }: StationHost): Promise<void> {
  const audioConnections = watchingConnections.filter(
    ({ watchRequest }) => !watchRequest.isVideoOnly,
  )
  const level = await audioConnections[0]
    ?.readMicrophoneLevel()
    .catch(() => null)
  if (level === null || level === undefined) return
  for (const { transport } of audioConnections) {
    transport.send({ type: "sound_level", level })
  }
}

/**
 * Sends the microphone's level whenever `host` has watchers. It is measured on the Station
 * because a muted Viewer measures silence, and the meter matters most while muted.
 */
export function sendSoundLevels(host: StationHost): void {
  let timer: ReturnType<typeof setInterval> | undefined
  host.watcherStore.subscribe((watcherNames) => {
    clearInterval(timer)
    if (watcherNames.length === 0) return
    timer = setInterval(() => void sendLevel(host), SOUND_LEVEL_INTERVAL_MS)
  })
}
