import { CaptureError } from "@/media/captureTypes"
import { FakeMediaStream } from "./FakeMediaStream"

export class FakeCamera {
  /** The reason with which open() rejects, or null. */
  failureReason = null
  hasFrames = true
  captures = []

  open = jest.fn(async () => {
    if (this.failureReason) throw new CaptureError(this.failureReason)
    const stream = new FakeMediaStream(["video", "audio"])
    const capture = {
      stream,
      videoTrack: stream.getVideoTracks()[0],
      audioTrack: stream.getAudioTracks()[0],
      checkFrames: async () => this.hasFrames,
      close: jest.fn(),
    }
    this.captures.push(capture)
    return capture
  })

  checkPermission = async () => this.failureReason !== "denied"
}
