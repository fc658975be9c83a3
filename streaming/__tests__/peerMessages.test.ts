import * as fc from "fast-check"
import {
  MAX_CLIP_BYTES,
  MAX_PEER_MESSAGE_LENGTH,
  parsePeerMessage,
} from "../peerMessages"

const SEED = 20260314

test.each([
  { type: "watch", sessionId: "session-1", isDataSaverActive: true },
  { type: "watch", sessionId: null, isDataSaverActive: false },
  { type: "picture_request" },
  { type: "picture", jpegBase64: "anBlZw==" },
])("accepts %j", (message) => {
  expect(parsePeerMessage(JSON.stringify(message))).toEqual(message)
})

test.each([
  ["invalid JSON", "{"],
  ["null", "null"],
  ["an unknown type", '{"type":"unknown"}'],
  ["a missing field", '{"type":"watch","isDataSaverActive":true}'],
  ["a field that is not base64", '{"type":"picture","jpegBase64":"a b"}'],
  [
    "a field of another type",
    '{"type":"watch","sessionId":1,"isDataSaverActive":"true"}',
  ],
  ["binary data", new ArrayBuffer(8)],
])("rejects %s", (_, data) => {
  expect(parsePeerMessage(data)).toBeNull()
})

test("rejects an oversized message", () => {
  const jpegBase64 = "A".repeat(MAX_PEER_MESSAGE_LENGTH)
  const data = JSON.stringify({ type: "picture", jpegBase64 })
  expect(parsePeerMessage(data)).toBeNull()
})

test("returns null for arbitrary text and JSON", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (data) => {
      expect(parsePeerMessage(data)).toBeNull()
    }),
    { seed: SEED, numRuns: 300 },
  )
})

test("accepts a watch message exactly when its fields have the declared types", () => {
  const value = fc.oneof(fc.string(), fc.boolean(), fc.jsonValue())
  const fields = fc.record(
    { sessionId: value, isDataSaverActive: value },
    { requiredKeys: [] },
  )
  fc.assert(
    fc.property(fields, (message) => {
      const isValid =
        (message.sessionId === null || typeof message.sessionId === "string") &&
        typeof message.isDataSaverActive === "boolean"
      const data = JSON.stringify({ type: "watch", ...message })
      expect(parsePeerMessage(data) !== null).toBe(isValid)
    }),
    { seed: SEED, numRuns: 300 },
  )
})

describe("talk and clip messages", () => {
  const clipPlay = {
    type: "clip_play",
    requestId: "request-1",
    clipId: "clip-1",
    format: "wav",
    byteLength: MAX_CLIP_BYTES,
  }
  const talkStatus = {
    type: "talk_status",
    pressId: "press-1",
    status: "playing",
    remainingSec: null,
  }

  test.each([
    clipPlay,
    talkStatus,
    { type: "uplink", pressId: null, isFaceCamActive: true },
    { type: "clip_chunk", requestId: "request-1", base64: "AQID" },
    { type: "clip_stop", requestId: "request-1" },
    { type: "clip_ack", requestId: "request-1", receivedBytes: 0 },
    { type: "clip_status", requestId: "request-1", status: "failed" },
    { type: "sound_level", level: 0 },
  ])("accepts $type", (message) => {
    expect(parsePeerMessage(JSON.stringify(message))).toEqual(message)
  })

  test.each([
    ["a clipId with a path separator", { ...clipPlay, clipId: "../clip" }],
    ["an unknown format", { ...clipPlay, format: "json" }],
    ["an empty clip", { ...clipPlay, byteLength: 0 }],
    ["an oversized clip", { ...clipPlay, byteLength: MAX_CLIP_BYTES + 1 }],
    ["a fractional byteLength", { ...clipPlay, byteLength: 1.5 }],
    ["a negative remainingSec", { ...talkStatus, remainingSec: -1 }],
    ["a missing pressId", { type: "uplink", isFaceCamActive: true }],
    ["a level above 1", { type: "sound_level", level: 2 }],
    ["an inherited property as the type", { type: "constructor" }],
  ])("rejects %s", (_, message) => {
    expect(parsePeerMessage(JSON.stringify(message))).toBeNull()
  })
})
