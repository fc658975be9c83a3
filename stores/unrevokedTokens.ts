import { secureStorage } from "@/services/secureStorage"
import mitt from "mitt"

const STORAGE_KEY = "unrevokedTokens"

const events = mitt<{ change: undefined }>()

/** The tokens of sign-outs that the server has not confirmed. They are used only to revoke them. */
export function getUnrevokedTokens(): string[] {
  return JSON.parse(secureStorage.getItem(STORAGE_KEY) ?? "[]")
}

export function subscribeToUnrevokedTokens(listener: () => void): () => void {
  events.on("change", listener)
  return () => events.off("change", listener)
}

function storeTokens(tokens: string[]): void {
  secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens))
  events.emit("change")
}

export function addUnrevokedToken(token: string): void {
  storeTokens([...getUnrevokedTokens(), token])
}

export function removeUnrevokedToken(token: string): void {
  storeTokens(getUnrevokedTokens().filter((other) => other !== token))
}
