export const SERVER_URL = "https://sunpatch.example.com/api"
export const NOW_MS = Date.parse("2026-03-14T09:30:00Z")
export const SESSION_DURATION_SEC = 4 * 60 * 60

export function createStation(overrides = {}) {
  return {
    id: "station-1",
    name: "Kitchen",
    platform: "phone",
    deviceName: "Pixel 4",
    status: "online",
    locked: false,
    batteryPct: 82,
    charging: false,
    microphoneAvailable: true,
    premium: false,
    monitoring: true,
    recording: false,
    recordingFault: null,
    motionSensitivity: "medium",
    timeZone: "UTC",
    schedules: [],
    location: null,
    lastEvent: null,
    quietSince: null,
    cameraFacing: "back",
    lastHeartbeat: "2026-03-14T09:29:50Z",
    createdAt: "2026-03-01T12:00:00Z",
    ...overrides,
  }
}

export function createSchedule(overrides = {}) {
  return {
    id: "schedule-1",
    stationId: "station-1",
    days: [0, 1, 2, 3, 4, 5, 6],
    start: "22:00",
    end: "06:00",
    enabled: true,
    ...overrides,
  }
}

export function createEvent(overrides = {}) {
  return {
    id: "event-1",
    stationId: "station-1",
    type: "bark",
    confidence: 0.95,
    durationSec: 40,
    occurredAt: "2026-03-14T09:10:00Z",
    ...overrides,
  }
}

export function createAllowance(overrides = {}) {
  return {
    remainingSec: 300,
    weeklySec: 300,
    resetsAt: "2026-03-16T00:00:00Z",
    resetsInSec: 138_600,
    ...overrides,
  }
}

export function createRecording(overrides = {}) {
  const bytes = Uint8Array.of(1, 2, 3)
  return { bytes, format: "m4a", durationSec: 4, ...overrides }
}

export function createAccount(overrides = {}) {
  return {
    id: "account-1",
    email: "ada@example.com",
    plan: "free",
    premium: false,
    premiumUntil: null,
    subscriptionRenews: false,
    locale: "en",
    stationLimit: 2,
    talkback: createAllowance(),
    ...overrides,
  }
}

/** Returns an entry of an `access` message, with a Session unless `sessionId` is null. */
export function createAuthorizedViewer({
  deviceId = "viewer-1",
  deviceName = "iPhone 17",
  sessionId = "session-1",
  expiresInSec = SESSION_DURATION_SEC,
} = {}) {
  const session = sessionId === null ? null : { id: sessionId, expiresInSec }
  return { deviceId, deviceName, session }
}

/** Returns a Viewer's offer as the Station receives it. */
export function createOffer(overrides = {}) {
  return {
    type: "offer",
    peerId: "viewer-1",
    connectionId: "connection-1",
    sessionId: "session-1",
    sdp: "offer-sdp",
    ...overrides,
  }
}

export function createErrorMessage(code, overrides = {}) {
  const ids = { sessionId: null, connectionId: null, ...overrides }
  return { type: "error", code, message: code, ...ids }
}
