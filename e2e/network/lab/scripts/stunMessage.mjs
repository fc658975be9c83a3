// The part of STUN (RFC 8489) and TURN (RFC 8656) encoding that turnClient.mjs uses.
import { createHmac, randomBytes } from "node:crypto"

export const HEADER_BYTES = 20
export const MessageType = {
  allocate: 0x03,
  refresh: 0x04,
  createPermission: 0x08,
  send: 0x16,
}
export const Attribute = {
  username: 0x06,
  messageIntegrity: 0x08,
  errorCode: 0x09,
  xorPeerAddress: 0x12,
  data: 0x13,
  realm: 0x14,
  nonce: 0x15,
  requestedTransport: 0x19,
}

const MAGIC_COOKIE = Buffer.from([0x21, 0x12, 0xa4, 0x42])
const INTEGRITY_ATTRIBUTE_BYTES = 24

/** Encodes `[type, value]` attributes, and signs the message if `key` is given. */
export function encodeMessage(type, attributes, key) {
  const body = Buffer.concat(attributes.map(encodeAttribute))
  const length = body.length + (key ? INTEGRITY_ATTRIBUTE_BYTES : 0)
  const message = Buffer.concat([
    encodeUint16(type),
    encodeUint16(length),
    MAGIC_COOKIE,
    randomBytes(12),
    body,
  ])
  if (!key) return message
  const signature = createHmac("sha1", key).update(message).digest()
  return Buffer.concat([
    message,
    encodeAttribute([Attribute.messageIntegrity, signature]),
  ])
}

/** Returns the attribute values of `message` by type. */
export function decodeAttributes(message) {
  const attributes = new Map()
  let offset = HEADER_BYTES
  while (offset < message.length) {
    const length = message.readUInt16BE(offset + 2)
    attributes.set(
      message.readUInt16BE(offset),
      message.subarray(offset + 4, offset + 4 + length),
    )
    offset += 4 + length + getPaddingLength(length)
  }
  return attributes
}

export function encodeXorAddress(ipv4Address, port) {
  const octets = ipv4Address
    .split(".")
    .map((octet, index) => Number(octet) ^ MAGIC_COOKIE[index])
  return Buffer.concat([
    encodeUint16(1),
    encodeUint16(port ^ MAGIC_COOKIE.readUInt16BE()),
    Buffer.from(octets),
  ])
}

function encodeAttribute([type, value]) {
  const bytes = Buffer.from(value)
  return Buffer.concat([
    encodeUint16(type),
    encodeUint16(bytes.length),
    bytes,
    Buffer.alloc(getPaddingLength(bytes.length)),
  ])
}

function encodeUint16(value) {
  return Buffer.from([value >> 8, value & 0xff])
}

function getPaddingLength(length) {
  return (4 - (length % 4)) % 4
}
