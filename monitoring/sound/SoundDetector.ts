import type { SoundModel } from "@/media/monitoringTypes"
import type { Detection } from "../events/EventDebouncer"
import { measureBlockLevels, NoiseFloor } from "./NoiseFloor"
import { SoundLabeller } from "./SoundLabeller"
import { HOP_SEC } from "./WindowBuffer"

/** Below this level a window is not scored. */
const SILENCE_LEVEL_DB = -70
const MIN_GENERIC_LEVEL_DB = -50
const GENERIC_MARGIN_DB = 12
/** Windows overlap, so a bark's first window can be loud without a label. It waits for the next. */
const GENERIC_DELAY_SEC = 1.5
/** The echo of a labelled sound, or a less clear repeat of it, is not a sound of its own. */
const GENERIC_SUPPRESSION_SEC = 5
/** Covers the two windows that hold the end of the playback, and the room's echo. */
const PLAYBACK_SUPPRESSION_SEC = 2

/** Turns consecutive windows into labelled and generic sounds. Its clock is the audio's. */
export class SoundDetector {
  private readonly noiseFloor = new NoiseFloor()
  private readonly labeller: SoundLabeller
  private timeSec = 0
  private lastLabelAtSec = -Infinity
  private lastPlaybackAtSec = -Infinity
  /** The times of loud windows with no label, oldest first. */
  private pendingTimesSec: number[] = []

  constructor(model: SoundModel) {
    this.labeller = new SoundLabeller(model)
  }

  /** `isPlaybackActive` is true while the Station's own loudspeaker plays. */
  async detectSounds(
    window: Float32Array,
    isPlaybackActive: boolean,
  ): Promise<Detection[]> {
    this.timeSec += HOP_SEC
    if (isPlaybackActive) this.lastPlaybackAtSec = this.timeSec
    if (this.timeSec - this.lastPlaybackAtSec <= PLAYBACK_SUPPRESSION_SEC) {
      this.labeller.skipWindow(window)
      this.pendingTimesSec = []
      return []
    }

    const levels = measureBlockLevels(window)
    const newLevels = levels.slice(levels.length / 2)
    this.noiseFloor.addLevels(newLevels)
    const label = await this.findLabel(window, Math.max(...levels))
    if (label) {
      this.lastLabelAtSec = this.timeSec
      this.pendingTimesSec = []
      return [label]
    }
    if (this.isGenericSound(Math.max(...newLevels))) {
      this.pendingTimesSec.push(this.timeSec)
    }
    return this.takeDueGenericSound()
  }

  private async findLabel(
    window: Float32Array,
    levelDb: number,
  ): Promise<Detection | null> {
    if (levelDb >= SILENCE_LEVEL_DB) return this.labeller.findLabel(window)
    this.labeller.skipWindow(window)
    return null
  }

  private isGenericSound(levelDb: number): boolean {
    return (
      levelDb >= MIN_GENERIC_LEVEL_DB &&
      levelDb >= this.noiseFloor.levelDb + GENERIC_MARGIN_DB &&
      this.timeSec - this.lastLabelAtSec > GENERIC_SUPPRESSION_SEC
    )
  }

  private takeDueGenericSound(): Detection[] {
    const [oldestTimeSec = Infinity] = this.pendingTimesSec
    if (this.timeSec - oldestTimeSec < GENERIC_DELAY_SEC) return []
    this.pendingTimesSec.shift()
    return [{ type: "sound", confidence: null, durationSec: HOP_SEC }]
  }
}
