import { getDayRange } from "@/components/Recordings/days"
import { MINUTE_MS } from "@/utils/durations"
import { fireEvent, screen } from "@testing-library/react-native"
import {
  launchSignedIn,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "./app"
import { createAccount, createEvent, createStation, NOW_MS } from "./fixtures"
import { videoState } from "./mocks/video"
import { createSegments } from "./recordings"

export const START_MS = NOW_MS - 10 * MINUTE_MS
export const TIMELINE_ROUTE = "GET /stations/:id/timeline"
export const SAVE_ROUTE = "PUT /stations/:id/clips/:clipId"
export const station = createStation({ premium: true, recording: true })
export const clip = {
  id: "clip",
  stationId: station.id,
  startMs: START_MS,
  endMs: START_MS + 20_000,
  thumbnailUri: "data:image/jpeg;base64,",
}

/** What the server holds. Reset before each test of a file that imports this module. */
export const stored = { segments: [], events: [], clips: [] }

export const getPlayingPlayer = () =>
  videoState.players.find(({ playing }) => playing)
export const getSlider = (name) => screen.getByRole("adjustable", { name })
export const getPlayheadMs = () =>
  getDayRange(NOW_MS).startMs +
  getSlider("Timeline").props["aria-valuenow"] * 1000

export async function runAndLoad(action) {
  await action()
  for (let index = 0; index < 3; index++) await runAndSettle()
}

export const adjustSlider = (name, actionName) =>
  runAndLoad(() =>
    fireEvent(getSlider(name), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  )

export async function openRecordings(stations = [station]) {
  await launchSignedIn(stations)
  await pressControl("tab", "Library")
  await runAndLoad(() => pressControl("tab", "Recordings"))
}

export async function openEvent(timeMs, eventStation = station) {
  const event = createEvent({ occurredAt: new Date(timeMs).toISOString() })
  server.routes["GET /events"] = () => ({ events: [event], nextCursor: null })
  await launchSignedIn([eventStation])
  await pressControl("tab", "Events")
  await runAndLoad(() => pressButton(/^Barking, /))
}

beforeEach(() => {
  videoState.isLoadFailing = false
  // Three minutes, a gap of two, and one more.
  stored.segments = [
    ...createSegments(START_MS, 3),
    ...createSegments(START_MS + 5 * MINUTE_MS, 1, 4),
  ]
  stored.events = [30_000, 90_000].map((offsetMs) => ({
    id: `event-${offsetMs}`,
    type: "bark",
    timeMs: START_MS + offsetMs,
  }))
  stored.clips = []
  server.account = createAccount({ plan: "premium", premium: true })
  const createToken = () => ({ token: "signed", expiresInSec: 600 })
  Object.assign(server.routes, {
    [TIMELINE_ROUTE]: ({ params }) => ({
      segments: stored.segments.filter(
        ({ startMs }) => startMs >= params.startMs && startMs < params.endMs,
      ),
      events: stored.events,
      latestEndMs: stored.segments.at(-1)?.endMs ?? null,
    }),
    [SAVE_ROUTE]: ({ body }) => (stored.clips = [{ ...clip, ...body }])[0],
    "GET /clips": () => stored.clips,
    "DELETE /stations/:id/clips/:clipId": () => void (stored.clips = []),
    "POST /stations/:id/recordings/playback-token": createToken,
    "POST /stations/:id/clips/:clipId/playback-token": createToken,
  })
})
