import { boolean, number, object, string, type InferType } from "yup"

/** Below the 256 KiB that every supported WebRTC stack accepts as one message. */
export const MAX_PEER_MESSAGE_LENGTH = 200_000

export const CLIP_FORMATS = ["wav", "m4a"] as const
export type ClipFormat = (typeof CLIP_FORMATS)[number]
/** A 30 s clip is at most 1.4 MB, as the WAV that a browser records. */
export const MAX_CLIP_BYTES = 2_000_000

/** Restricted, because a clip's id becomes part of a file name on the Station. */
const id = string().matches(/^[\w-]{1,64}$/)
const base64 = string()
  .matches(/^[A-Za-z0-9+/]+={0,2}$/)
  .required()
const count = number().integer().min(0)

const MESSAGE_SCHEMAS = {
  // Viewer to Station.
  /** A null sessionId stops the media. */
  watch: object({
    sessionId: string().nullable().defined(),
    isDataSaverActive: boolean().required(),
    /** Stops the audio, for a tile of Fleet View. */
    isVideoOnly: boolean().optional(),
  }),
  picture_request: object({}),
  thumbnail_request: object({ eventId: id.required() }),
  /** Repeated while talk or Face Cam is active; the Station stops both when it ceases. */
  uplink: object({
    pressId: id.nullable().defined(),
    isFaceCamActive: boolean().required(),
  }),
  clip_play: object({
    requestId: id.required(),
    clipId: id.required(),
    format: string().oneOf(CLIP_FORMATS).required(),
    byteLength: count.min(1).max(MAX_CLIP_BYTES).required(),
  }),
  clip_chunk: object({ requestId: id.required(), base64 }),
  clip_stop: object({ requestId: id.required() }),

  // Station to Viewer.
  picture: object({ jpegBase64: base64 }),
  thumbnail: object({ eventId: id.required(), jpegBase64: base64.nullable() }),
  sound_level: object({ level: number().min(0).max(1).required() }),
  talk_status: object({
    pressId: id.required(),
    status: string()
      .oneOf(["playing", "busy", "exhausted", "interrupted"] as const)
      .required(),
    remainingSec: count.nullable().defined(),
  }),
  /** Requests the bytes of a clip that is not cached, and acknowledges each chunk. */
  clip_ack: object({
    requestId: id.required(),
    receivedBytes: count.required(),
  }),
  clip_status: object({
    requestId: id.required(),
    status: string()
      .oneOf(["playing", "finished", "failed"] as const)
      .required(),
  }),
}

export const PEER_MESSAGE_TYPES = Object.keys(MESSAGE_SCHEMAS)

type Schemas = typeof MESSAGE_SCHEMAS

export type PeerMessage<Type extends keyof Schemas = keyof Schemas> = {
  [Key in Type]: { type: Key } & InferType<Schemas[Key]>
}[Type]

export type WatchRequest = InferType<Schemas["watch"]>

/** Returns null for data that is oversized, malformed or of an unknown type. */
export function parsePeerMessage(data: unknown): PeerMessage | null {
  if (typeof data !== "string" || data.length > MAX_PEER_MESSAGE_LENGTH) {
    return null
  }
  try {
    const message: PeerMessage = JSON.parse(data)
    const isValid =
      PEER_MESSAGE_TYPES.includes(message.type) &&
      MESSAGE_SCHEMAS[message.type].isValidSync(message, { strict: true })
    return isValid ? message : null
  } catch {
    return null
  }
}
