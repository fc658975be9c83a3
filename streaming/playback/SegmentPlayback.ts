import type { Segment } from "@/api/schema"
import type { FilePlayer } from "@/media/filePlayerTypes"
import mitt from "mitt"
import { createStore } from "zustand/vanilla"
import {
  containsTime,
  findPlayableSegment,
  findSegment,
  type TimeRange,
} from "./coverage"
import { PlayerSlot, type GetSegmentUrl } from "./PlayerSlot"

const PROGRESS_INTERVAL_MS = 100

export interface PlaybackState {
  /** The playhead. */
  timeMs: number
  /** The time of the visible frame, which trails the playhead during a seek. */
  frameTimeMs: number | null
  status: "loading" | "ready" | "gap" | "error"
  isPlaying: boolean
  /** Playback is suspended while a drag moves the playhead. */
  isScrubbing: boolean
  isMuted: boolean
  visiblePlayerIndex: 0 | 1
}

type PlaybackEvents = {
  /** Playback stopped because no segment follows the playhead. */
  end: undefined
}

/** Plays segments as one video. The hidden player loads the next segment or the target of a seek. */
export class SegmentPlayback {
  readonly events = mitt<PlaybackEvents>()
  readonly store = createStore<PlaybackState>(() => ({
    timeMs: 0,
    frameTimeMs: null,
    status: "gap",
    isPlaying: false,
    isScrubbing: false,
    isMuted: false,
    visiblePlayerIndex: 0,
  }))
  private readonly slots: [PlayerSlot, PlayerSlot]
  private segments: Segment[] = []
  private playbackRange: TimeRange | null = null
  private isStarted = false
  private isSynchronizing = false
  private isSynchronizationRequested = false
  private hasRecoveredFromError = false
  private progressTimer: ReturnType<typeof setInterval> | undefined

  constructor(players: [FilePlayer, FilePlayer], getSegmentUrl: GetSegmentUrl) {
    this.slots = [
      new PlayerSlot(players[0], getSegmentUrl),
      new PlayerSlot(players[1], getSegmentUrl),
    ]
    for (const slot of this.slots) {
      slot.player.events.on("end", () => this.handleEnd(slot))
      slot.player.events.on("error", () => this.handleError(slot))
    }
  }

  start(): void {
    this.isStarted = true
    this.requestSynchronization()
  }

  /** Calls no player, because the platform may have released them. */
  stop(): void {
    this.isStarted = false
    clearInterval(this.progressTimer)
  }

  /** `segments` is sorted by start. */
  setSegments(segments: Segment[]): void {
    this.segments = segments
    if (this.store.getState().status === "gap") this.requestSynchronization()
    else if (this.isAdvancing) this.preloadNextSegment()
  }

  /** Playback stops at the end of `range`, and `play` starts inside it. */
  setPlaybackRange(range: TimeRange | null): void {
    this.playbackRange = range
  }

  seek(timeMs: number): void {
    this.update({ timeMs, isScrubbing: false })
  }

  scrub(timeMs: number): void {
    this.update({ timeMs, isScrubbing: true })
  }

  endScrub(): void {
    this.update({ isScrubbing: false })
  }

  /** After the last segment, plays that segment again. */
  play(): void {
    const { playbackRange: range, segments } = this
    let { timeMs } = this.store.getState()
    if (range) {
      const endMs = range.endMs - PROGRESS_INTERVAL_MS
      if (!containsTime({ ...range, endMs }, timeMs)) timeMs = range.startMs
    }
    if (!findPlayableSegment(segments, timeMs))
      timeMs = segments.at(-1)?.startMs ?? timeMs
    this.update({ timeMs, isPlaying: true, isScrubbing: false })
  }

  /** Plays from the playhead. Unlike `play`, it never rewinds. */
  resume(): void {
    this.update({ isPlaying: true })
  }

  pause(): void {
    if (this.isAdvancing) this.readPosition()
    this.update({ isPlaying: false })
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted })
    for (const { player } of this.slots) player.setMuted(isMuted)
  }

  private get visibleSlot(): PlayerSlot {
    return this.slots[this.store.getState().visiblePlayerIndex]
  }

  private get hiddenSlot(): PlayerSlot {
    return this.slots[this.visibleSlot === this.slots[0] ? 1 : 0]
  }

  private get isAdvancing(): boolean {
    const { isPlaying, isScrubbing } = this.store.getState()
    return this.isStarted && isPlaying && !isScrubbing && !this.isSynchronizing
  }

  private update(state: Partial<PlaybackState>): void {
    this.store.setState(state)
    this.hasRecoveredFromError = false
    this.requestSynchronization()
  }

  private requestSynchronization(): void {
    this.isSynchronizationRequested = true
    if (this.isStarted && !this.isSynchronizing) void this.synchronizePlayers()
  }

  /** Runs one seek at a time and skips to the newest request, so that a drag never queues up. */
  private async synchronizePlayers(): Promise<void> {
    this.isSynchronizing = true
    clearInterval(this.progressTimer)
    this.visibleSlot.player.pause()
    while (this.isStarted && this.isSynchronizationRequested) {
      this.isSynchronizationRequested = false
      try {
        await this.showPlayheadFrame()
      } catch {
        if (!this.isSynchronizationRequested) this.showError()
      }
    }
    this.isSynchronizing = false
    if (this.isAdvancing) this.startVisiblePlayer()
  }

  private async showPlayheadFrame(): Promise<void> {
    const { isPlaying, isScrubbing } = this.store.getState()
    const skipsGaps = isPlaying && !isScrubbing
    let { timeMs } = this.store.getState()
    const find = skipsGaps ? findPlayableSegment : findSegment
    const segment = find(this.segments, timeMs)
    if (!segment) return this.showGap(timeMs, skipsGaps)
    if (skipsGaps) timeMs = Math.max(timeMs, segment.startMs)

    this.store.setState({ timeMs, status: "loading" })
    const isVisible = this.visibleSlot.segment?.id === segment.id
    const slot = isVisible ? this.visibleSlot : this.hiddenSlot
    // The second attempt has a new URL, in case the first had expired.
    await slot.prepareFrame(segment, timeMs).catch((error) => {
      if (!this.isStarted) throw error
      return slot.prepareFrame(segment, timeMs, true)
    })
    this.store.setState({
      status: "ready",
      frameTimeMs: timeMs,
      visiblePlayerIndex: slot === this.slots[0] ? 0 : 1,
    })
  }

  private showGap(timeMs: number, stopsPlayback: boolean): void {
    if (stopsPlayback) this.store.setState({ isPlaying: false })
    // At the very end of a segment, its last frame is still the right picture.
    const isAtEnd = this.visibleSlot.segment?.endMs === timeMs
    const isLastFrameVisible = this.store.getState().frameTimeMs === timeMs
    if (!isAtEnd || !isLastFrameVisible)
      this.store.setState({ status: "gap", frameTimeMs: null })
    if (stopsPlayback) this.events.emit("end")
  }

  private showError(): void {
    this.store.setState({
      status: "error",
      frameTimeMs: null,
      isPlaying: false,
    })
  }

  private startVisiblePlayer(): void {
    this.visibleSlot.player.play().catch(() => this.pause())
    this.progressTimer = setInterval(
      () => this.handleProgress(),
      PROGRESS_INTERVAL_MS,
    )
    this.preloadNextSegment()
  }

  private preloadNextSegment(): void {
    const { segment } = this.visibleSlot
    const next = segment && findPlayableSegment(this.segments, segment.endMs)
    // A failure is handled when playback reaches the segment and loads it again.
    if (next) this.hiddenSlot.prepareFrame(next, segment.endMs).catch(() => {})
  }

  private readPosition(): void {
    const { segment, player } = this.visibleSlot
    if (!segment) return
    const timeMs = Math.min(
      segment.startMs + Math.round(player.getPositionMs()),
      segment.endMs,
    )
    this.store.setState({ timeMs, frameTimeMs: timeMs })
  }

  private handleProgress(): void {
    this.readPosition()
    const endMs = this.playbackRange?.endMs ?? Infinity
    if (this.store.getState().timeMs >= endMs)
      this.update({ timeMs: endMs, isPlaying: false })
  }

  private handleEnd(slot: PlayerSlot): void {
    if (slot !== this.visibleSlot || !slot.segment || !this.isAdvancing) return
    const { endMs } = slot.segment
    const isPlaying = endMs < (this.playbackRange?.endMs ?? Infinity)
    this.update({ timeMs: endMs, frameTimeMs: endMs, isPlaying })
  }

  /** A URL can expire while its file plays, so the first error loads the segment again. */
  private handleError(slot: PlayerSlot): void {
    if (slot !== this.visibleSlot || !this.isAdvancing) return
    if (this.hasRecoveredFromError) {
      clearInterval(this.progressTimer)
      return this.showError()
    }
    this.hasRecoveredFromError = true
    this.requestSynchronization()
  }
}
