// Runs in the Viewer page, and records badge changes and presented frames.
// Times are on the wall clock, which the page shares with the test process.

export interface ViewerRecording {
  badges: { atMs: number; text: string }[]
  frames: { atMs: number; height: number }[]
  tapAtMs?: number
}

declare global {
  interface Window {
    viewerRecording: ViewerRecording
  }
}

// Chromium presents a 2x2 black frame when a track ends.
const MIN_FRAME_HEIGHT = 16

const recording: ViewerRecording = { badges: [], frames: [] }
const observedVideos = new WeakSet<HTMLVideoElement>()
window.viewerRecording = recording

window.addEventListener(
  "pointerup",
  ({ timeStamp }) => (recording.tapAtMs = toWallClockMs(timeStamp)),
  { capture: true },
)
new MutationObserver(inspectDocument).observe(document, {
  childList: true,
  characterData: true,
  subtree: true,
})
inspectDocument()

function toWallClockMs(pageTimeMs: number): number {
  return Date.now() + pageTimeMs - performance.now()
}

function inspectDocument(): void {
  const text = document.querySelector("[role=status], output")?.textContent
  if (text && text !== recording.badges.at(-1)?.text) {
    recording.badges.push({ atMs: Date.now(), text })
  }
  for (const video of document.querySelectorAll("video")) {
    if (!observedVideos.has(video)) recordFrames(video)
    observedVideos.add(video)
  }
}

function recordFrames(video: HTMLVideoElement): void {
  video.requestVideoFrameCallback((_, { height, presentationTime }) => {
    if (height >= MIN_FRAME_HEIGHT) {
      recording.frames.push({ atMs: toWallClockMs(presentationTime), height })
    }
    recordFrames(video)
  })
}
