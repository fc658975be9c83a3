import { getRetryDelayMs } from "@/streaming/retryPolicy"
import {
  MAX_QUEUE_BYTES,
  sumByteLengths,
  type QueuedSegment,
  type SegmentQueue,
} from "./SegmentQueue"

/** Twice live video's maximum bitrate. On a slower uplink, an upload can freeze the picture. */
const FAST_UPLINK_KBPS = 4000
/** Live video has a fast uplink to itself until this many segments wait. */
export const MAX_DEFERRED_SEGMENT_COUNT = 10
/** Live video has a slow uplink to itself until the queue is about to evict segments. */
export const MAX_DEFERRED_BYTES = 0.9 * MAX_QUEUE_BYTES
/** The server's own limit for one body. */
const UPLOAD_TIMEOUT_MS = 600_000

/** Resolves once the server has stored the segment or refused it for good. Rejects for a retry. */
export type UploadSegment = (
  segment: QueuedSegment,
  signal: AbortSignal,
) => Promise<void>

export interface UploadConditions {
  isPremium: boolean
  isWatched: boolean
}

/** Empties the queue one segment at a time. A repeated upload is harmless, because its id is the same. */
export class SegmentUploader {
  /** Null until the first `setConditions`. */
  private conditions: UploadConditions | null = null
  private activeUpload: AbortController | null = null
  private isDraining = false
  private isDrainRequested = false
  private isRetryEnabled = true
  private failureCount = 0
  /** The rate of the last completed upload. An unmeasured uplink counts as fast. */
  private uplinkKbps = Infinity
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly queue: SegmentQueue,
    private readonly uploadSegment: UploadSegment,
  ) {}

  setConditions(conditions: UploadConditions): void {
    const previous = this.conditions
    this.conditions = conditions
    if (!conditions.isPremium || (conditions.isWatched && !previous?.isWatched))
      this.activeUpload?.abort()
    this.requestDrain()
  }

  /** Without retries, the uploader still empties the queue until an upload fails. */
  setRetryEnabled(isRetryEnabled: boolean): void {
    this.isRetryEnabled = isRetryEnabled
    if (!isRetryEnabled) clearTimeout(this.retryTimer)
  }

  /** A request on a connection that has silently died would otherwise wait for its timeout. */
  restartUpload(): void {
    this.failureCount = 0
    this.activeUpload?.abort()
    this.requestDrain()
  }

  requestDrain(): void {
    this.isDrainRequested = true
    if (!this.isDraining) void this.drainQueue()
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true
    while (this.isDrainRequested) {
      this.isDrainRequested = false
      clearTimeout(this.retryTimer)
      try {
        if (await this.processOldestSegment()) this.isDrainRequested = true
        this.failureCount = 0
      } catch {
        this.scheduleRetry()
      }
    }
    this.isDraining = false
  }

  /** Resolves to whether a segment left the queue. */
  private async processOldestSegment(): Promise<boolean> {
    const segments = await this.queue.listSegments()
    const [segment] = segments
    if (!segment || !this.conditions) return false
    const { isPremium, isWatched } = this.conditions
    if (isPremium) {
      if (isWatched && this.canDefer(segments)) return false
      await this.uploadWithTimeout(segment)
    }
    await this.queue.removeSegment(segment)
    return true
  }

  private canDefer(segments: QueuedSegment[]): boolean {
    return this.uplinkKbps >= FAST_UPLINK_KBPS ?
        segments.length <= MAX_DEFERRED_SEGMENT_COUNT
      : sumByteLengths(segments) <= MAX_DEFERRED_BYTES
  }

  private async uploadWithTimeout(segment: QueuedSegment): Promise<void> {
    const upload = new AbortController()
    const timer = setTimeout(() => upload.abort(), UPLOAD_TIMEOUT_MS)
    const startedAtMs = Date.now()
    this.activeUpload = upload
    try {
      await this.uploadSegment(segment, upload.signal)
      const elapsedMs = Math.max(1, Date.now() - startedAtMs)
      this.uplinkKbps = (8 * segment.byteLength) / elapsedMs
    } finally {
      clearTimeout(timer)
      this.activeUpload = null
    }
  }

  private scheduleRetry(): void {
    if (!this.isRetryEnabled) return
    const delayMs = getRetryDelayMs(this.failureCount++)
    this.retryTimer = setTimeout(() => this.requestDrain(), delayMs)
  }
}
