import * as fc from "fast-check"
import {
  MAX_CLIP_BYTES,
  parsePeerMessage,
  PEER_MESSAGE_TYPES,
} from "../peerMessages"

const OPTIONS = { seed: 20260314, numRuns: 100 }

/** Describes a field by its valid values, and by invalid values of the same JSON type. */
const createField = (valid, nearMisses = []) => ({ valid, nearMisses })
const allowNull = ({ valid, nearMisses }) => ({
  ...createField(fc.option(valid), nearMisses),
  isNullable: true,
})
const createEnumField = (...values) =>
  createField(fc.constantFrom(...values), ["", "constructor"])

const id = createField(fc.stringMatching(/^[\w-]{1,64}$/), [
  "",
  "../a",
  "a\0",
  "a\n",
  "\ud800",
  "a".repeat(65),
])
const base64 = createField(fc.base64String({ minLength: 4 }), [
  "",
  "a b",
  "=",
  "AAAA\0",
])
const count = createField(fc.nat(), [-1, 0.5])
const flag = createField(fc.boolean())

const FIELDS_BY_TYPE = {
  watch: {
    sessionId: allowNull(createField(fc.string({ unit: "binary" }))),
    isDataSaverActive: flag,
    isVideoOnly: { ...flag, isOptional: true },
  },
  picture_request: {},
  thumbnail_request: { eventId: id },
  uplink: { pressId: allowNull(id), isFaceCamActive: flag },
  clip_play: {
    requestId: id,
    clipId: id,
    format: createEnumField("wav", "m4a"),
    byteLength: createField(fc.integer({ min: 1, max: MAX_CLIP_BYTES }), [
      0,
      1.5,
      MAX_CLIP_BYTES + 1,
      1e308,
    ]),
  },
  clip_chunk: { requestId: id, base64 },
  clip_stop: { requestId: id },
  picture: { jpegBase64: base64 },
  thumbnail: { eventId: id, jpegBase64: allowNull(base64) },
  sound_level: {
    level: createField(fc.double({ min: 0, max: 1, noNaN: true }), [-0.1, 1.1]),
  },
  talk_status: {
    pressId: id,
    status: createEnumField("playing", "busy", "exhausted", "interrupted"),
    remainingSec: allowNull(count),
  },
  clip_ack: { requestId: id, receivedBytes: count },
  clip_status: {
    requestId: id,
    status: createEnumField("playing", "finished", "failed"),
  },
}

function generateMessage(type) {
  const fields = Object.entries(FIELDS_BY_TYPE[type]).map(
    ([name, { valid }]) => [name, valid],
  )
  return fc.record({ type: fc.constant(type), ...Object.fromEntries(fields) })
}

function generateInvalidValue({ nearMisses, isNullable, isOptional }) {
  const values = [
    ...nearMisses,
    ...(isNullable ? [] : [null]),
    ...(isOptional ? [] : [undefined]),
  ]
  return fc.oneof(
    fc.constantFrom(...values),
    fc.array(fc.jsonValue()),
    fc.dictionary(fc.string(), fc.jsonValue()),
  )
}

const parseAsJson = (message) => parsePeerMessage(JSON.stringify(message))

test("FIELDS_BY_TYPE describes every message type", () => {
  expect(Object.keys(FIELDS_BY_TYPE)).toEqual(PEER_MESSAGE_TYPES)
})

test.each(PEER_MESSAGE_TYPES)("accepts every valid %s message", (type) => {
  fc.assert(
    fc.property(generateMessage(type), (message) => {
      expect(parseAsJson(message)).toEqual(message)
    }),
    OPTIONS,
  )
})

test.each(
  Object.entries(FIELDS_BY_TYPE).flatMap(([type, fields]) =>
    Object.entries(fields).map(([name, field]) => [type, name, field]),
  ),
)("rejects %s with an invalid %s", (type, name, field) => {
  fc.assert(
    fc.property(
      generateMessage(type),
      generateInvalidValue(field),
      (message, value) => {
        expect(parseAsJson({ ...message, [name]: value })).toBeNull()
      },
    ),
    OPTIONS,
  )
})
