import type { Segment } from "@/api/schema"
import type { FilePlayer } from "@/media/filePlayerTypes"

const OPERATION_TIMEOUT_MS = 10_000
/** Less than a frame, so that a player that is already in position does not seek again. */
const POSITION_TOLERANCE_MS = 30

/** Returns a signed URL. With `isRenewed`, its token is new. */
export type GetSegmentUrl = (
  segmentId: string,
  isRenewed: boolean,
) => Promise<string>

function rejectOnTimeout(operation: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No frame within ${OPERATION_TIMEOUT_MS} ms`)),
      OPERATION_TIMEOUT_MS,
    )
    operation.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

/** A player and the segment that it holds. */
export class PlayerSlot {
  segment: Segment | null = null
  private loading: Promise<void> = Promise.resolve()
  private hasFrame = false

  constructor(
    readonly player: FilePlayer,
    private readonly getSegmentUrl: GetSegmentUrl,
  ) {
    player.events.on("error", () => (this.segment = null))
  }

  /** Resolves when the player is paused on the frame of `segment` nearest to `timeMs`. */
  async prepareFrame(
    segment: Segment,
    timeMs: number,
    isUrlRenewed = false,
  ): Promise<void> {
    if (this.segment?.id !== segment.id) {
      this.segment = segment
      this.hasFrame = false
      this.loading = this.loadSegment(segment, isUrlRenewed)
    }
    const { loading } = this
    try {
      await rejectOnTimeout(loading)
      if (loading === this.loading) await this.seek(timeMs - segment.startMs)
    } catch (error) {
      if (loading === this.loading) this.segment = null
      throw error
    }
  }

  private async loadSegment(
    segment: Segment,
    isUrlRenewed: boolean,
  ): Promise<void> {
    const url = await this.getSegmentUrl(segment.id, isUrlRenewed)
    if (this.segment === segment) await this.player.load(url)
  }

  private async seek(offsetMs: number): Promise<void> {
    const { loading } = this
    const positionMs = Math.max(0, offsetMs)
    const distanceMs = Math.abs(this.player.getPositionMs() - positionMs)
    if (this.hasFrame && distanceMs < POSITION_TOLERANCE_MS) return
    this.hasFrame = false
    await rejectOnTimeout(this.player.seek(positionMs))
    if (loading === this.loading) this.hasFrame = true
  }
}
