/** Returns a detached video element from which a browser can read the frames of `track`. */
export function createTrackVideo(track: MediaStreamTrack): HTMLVideoElement {
  const video = document.createElement("video")
  video.muted = true
  video.playsInline = true
  video.srcObject = new MediaStream([track])
  return video
}

export function getScaledSize(
  { videoWidth, videoHeight }: { videoWidth: number; videoHeight: number },
  maxDimension: number,
): { width: number; height: number } {
  const scale = Math.min(1, maxDimension / Math.max(videoWidth, videoHeight))
  return {
    width: Math.round(videoWidth * scale),
    height: Math.round(videoHeight * scale),
  }
}
