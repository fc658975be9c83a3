import { boolean, object, string, type InferType } from "yup"

/** Below the 256 KiB that every supported WebRTC stack accepts as one message. */
export const MAX_PEER_MESSAGE_LENGTH = 200_000

function createMessageSchema<Type extends string>(type: Type) {
  return object({ type: string().oneOf([type]).required() })
}

const MESSAGE_SCHEMAS = [
  // Viewer to Station. A null sessionId stops the media.
  createMessageSchema("watch").shape({
    sessionId: string().nullable().defined(),
    isDataSaverActive: boolean().required(),
  }),
  createMessageSchema("picture_request"),

  // Station to Viewer.
  createMessageSchema("picture").shape({
    jpegBase64: string()
      .matches(/^[A-Za-z0-9+/=]+$/)
      .required(),
  }),
]

export type PeerMessage = InferType<(typeof MESSAGE_SCHEMAS)[number]>
export type WatchRequest = Omit<Extract<PeerMessage, { type: "watch" }>, "type">

/** Returns null for data that is oversized, malformed or of an unknown type. */
export function parsePeerMessage(data: unknown): PeerMessage | null {
  if (typeof data !== "string" || data.length > MAX_PEER_MESSAGE_LENGTH) {
    return null
  }
  try {
    const value: unknown = JSON.parse(data)
    const isValid = MESSAGE_SCHEMAS.some((schema) =>
      schema.isValidSync(value, { strict: true }),
    )
    return isValid ? (value as PeerMessage) : null
  } catch {
    return null
  }
}
