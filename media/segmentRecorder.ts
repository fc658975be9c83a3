import { fileStore } from "@/services/fileStore"
import type { CameraCapture } from "./captureTypes"
import type {
  SegmentRecorderOptions,
  StartSegmentRecorder,
} from "./segmentTypes"

/** A new encoder takes a moment to start, and a stopped one drops the frames that it holds. */
const OVERLAP_MS = 400
/** A shorter segment may have no frame. */
const MIN_SEGMENT_DURATION_MS = 1000
/** H.264 first, because the server copies it. WebM first, because Chromium's MP4 may lack audio. */
const ENCODINGS = [
  { format: "webm", video: "h264", audio: "opus" },
  { format: "mp4", video: "avc1", audio: "mp4a.40.2" },
  { format: "webm", video: "vp8", audio: "opus" },
] as const

interface ActiveSegment {
  /** Resolves after the segment has gone to `onSegment`. */
  finish(): Promise<void>
}

/** Returns a copy of the camera's track, so that its limits leave live video unchanged. */
async function createScaledTrack(
  source: MediaStreamTrack,
  { maxDimension, maxFrameRate }: SegmentRecorderOptions,
): Promise<MediaStreamTrack> {
  const track = source.clone()
  const { width = maxDimension, height = maxDimension } = source.getSettings()
  const scale = Math.min(1, maxDimension / Math.max(width, height))
  const constraints = {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    frameRate: maxFrameRate,
    resizeMode: "crop-and-scale",
  }
  // A browser that cannot scale records the full frame at the same bitrate.
  await track.applyConstraints(constraints).catch(() => undefined)
  return track
}

/** MediaRecorder cannot split its output into files that play alone, so each segment has its own. */
function startSegment(
  stream: MediaStream,
  options: SegmentRecorderOptions,
  onError: (error: unknown) => void,
): ActiveSegment {
  const hasAudio = stream.getAudioTracks().length > 0
  const encoding = ENCODINGS.map(({ format, video, audio }) => ({
    format,
    mimeType: `video/${format};codecs=${hasAudio ? `${video},${audio}` : video}`,
  })).find(({ mimeType }) => MediaRecorder.isTypeSupported(mimeType))
  if (!encoding) throw new Error("MediaRecorder supports neither H.264 nor VP8")

  const recorderOptions = {
    mimeType: encoding.mimeType,
    videoBitsPerSecond: options.videoBitsPerSec,
    audioBitsPerSecond: options.audioBitsPerSec,
    videoKeyFrameIntervalDuration: options.keyFrameIntervalMs,
  }
  const recorder = new MediaRecorder(stream, recorderOptions)
  const startedAtMs = Date.now()
  const startTimestampMs = performance.now()
  recorder.onerror = onError
  recorder.ondataavailable = ({ data }) => {
    const durationMs = performance.now() - startTimestampMs
    if (data.size === 0 || durationMs < MIN_SEGMENT_DURATION_MS) return
    options.onSegment({
      format: encoding.format,
      startedAtMs,
      byteLength: data.size,
      moveTo: async (path) =>
        fileStore.writeFile(path, new Uint8Array(await data.arrayBuffer())),
    })
  }
  const stopped = new Promise<void>((resolve) => {
    recorder.onstop = () => resolve()
  })
  recorder.start()
  return {
    finish() {
      if (recorder.state !== "inactive") recorder.stop()
      return stopped
    },
  }
}

class BrowserSegmentRecorder {
  private readonly segments = new Set<ActiveSegment>()
  private videoTrack: MediaStreamTrack | undefined
  private timer: ReturnType<typeof setTimeout> | undefined
  private isStopped = false

  constructor(private readonly options: SegmentRecorderOptions) {}

  async start({ videoTrack, audioTrack }: CameraCapture): Promise<void> {
    this.videoTrack = await createScaledTrack(videoTrack, this.options)
    if (this.isStopped) return this.videoTrack.stop()
    const tracks = [this.videoTrack, ...(audioTrack ? [audioTrack] : [])]
    this.startNextSegment(new MediaStream(tracks))
  }

  async stop(): Promise<void> {
    this.isStopped = true
    clearTimeout(this.timer)
    const finished = [...this.segments].map((segment) => segment.finish())
    this.videoTrack?.stop()
    await Promise.all(finished)
  }

  handleError(error: unknown): void {
    if (this.isStopped) return
    void this.stop()
    this.options.onError(error)
  }

  private startNextSegment(stream: MediaStream): void {
    for (const segment of this.segments) {
      setTimeout(
        () => void segment.finish().then(() => this.segments.delete(segment)),
        OVERLAP_MS,
      )
    }
    try {
      this.segments.add(
        startSegment(stream, this.options, (error) => this.handleError(error)),
      )
    } catch (error) {
      return this.handleError(error)
    }
    this.timer = setTimeout(
      () => this.startNextSegment(stream),
      this.options.segmentDurationMs,
    )
  }
}

export const startSegmentRecorder: StartSegmentRecorder = (
  capture,
  options,
) => {
  const recorder = new BrowserSegmentRecorder(options)
  recorder.start(capture).catch((error) => recorder.handleError(error))
  return recorder
}
