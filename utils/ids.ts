import { getRandomValues } from "expo-crypto"
import { v4 } from "uuid"

/** Returns a UUID. crypto.randomUUID is not used, because pages on plain HTTP lack it. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) })
}
